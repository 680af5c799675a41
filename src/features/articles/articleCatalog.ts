import type { ArticleContent } from '~/i18n/ArticleContent';
import { attack } from '~/i18n/en/articles/attack';
import { clinicians } from '~/i18n/en/articles/clinicians';
import { disease } from '~/i18n/en/articles/disease';
import { habits } from '~/i18n/en/articles/habits';
import { hearingTest } from '~/i18n/en/articles/hearingTest';
import { salt } from '~/i18n/en/articles/salt';
import { urgentHelp } from '~/i18n/en/articles/urgentHelp';
import { weather } from '~/i18n/en/articles/weather';

export const ARTICLES = {
  disease,
  attack,
  urgentHelp,
  salt,
  habits,
  weather,
  hearingTest,
  clinicians,
} satisfies Record<string, ArticleContent>;

export type ArticleId = keyof typeof ARTICLES;

/** In reading order. */
export const ARTICLE_IDS_BY_TOPIC = {
  basics: ['disease', 'attack', 'urgentHelp'],
  dailyLife: ['salt', 'habits', 'weather'],
  care: ['hearingTest', 'clinicians'],
} satisfies Record<string, ArticleId[]>;

export type ArticleTopic = keyof typeof ARTICLE_IDS_BY_TOPIC;

/** Returns undefined for the last article. */
export function getNextArticleId(articleId: ArticleId): ArticleId | undefined {
  const articleIds = Object.values(ARTICLE_IDS_BY_TOPIC).flat();
  return articleIds[articleIds.indexOf(articleId) + 1];
}
