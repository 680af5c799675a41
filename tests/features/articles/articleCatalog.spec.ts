import {
  ARTICLE_IDS_BY_TOPIC,
  ARTICLES,
  getNextArticleId,
} from '~/features/articles/articleCatalog';
import { formatReadingTime } from '~/features/articles/formatReadingTime';

it('lists every article under exactly one topic', () => {
  expect(Object.values(ARTICLE_IDS_BY_TOPIC).flat().sort()).toEqual(Object.keys(ARTICLES).sort());
});

it.each(Object.entries(ARTICLES))(
  'cites at least two web sources for %s',
  (_articleId, article) => {
    const webCitations = article.citations.filter(({ url }) => /^https?:\/\/\S+$/.test(url));

    expect(webCitations.length).toBeGreaterThanOrEqual(2);
  },
);

it('continues with the next topic after the last article of a topic', () => {
  expect(getNextArticleId('urgentHelp')).toBe('salt');
});

it('has no article after the last', () => {
  expect(getNextArticleId('clinicians')).toBeUndefined();
});

it('rounds the reading time up to whole minutes', () => {
  const blocks = [{ kind: 'paragraph', text: Array(181).fill('word').join(' ') }];

  expect(formatReadingTime({ ...ARTICLES.salt, keyPoints: [], blocks })).toBe('2 min read');
});
