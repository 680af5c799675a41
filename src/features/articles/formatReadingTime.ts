import type { ArticleBlock, ArticleContent } from '~/i18n/ArticleContent';
import { getText } from '~/i18n/getText';

const WORDS_PER_MINUTE = 180;

function listBlockTexts(block: ArticleBlock): string[] {
  switch (block.kind) {
    case 'heading':
    case 'paragraph':
      return [block.text];
    case 'bullets':
    case 'steps':
      return block.items;
    case 'evidence':
    case 'urgent':
      return [block.title, block.text];
    case 'audiogram':
      return [block.title, block.caption];
    case 'table':
      return [block.title, ...block.rows.flat()];
  }
}

/** Rounds up to whole minutes. */
export function formatReadingTime({ keyPoints, blocks }: ArticleContent): string {
  const wordCount = [...keyPoints, ...blocks.flatMap(listBlockTexts)].join(' ').split(' ').length;
  return getText('articles.readingTime', { count: Math.ceil(wordCount / WORDS_PER_MINUTE) });
}
