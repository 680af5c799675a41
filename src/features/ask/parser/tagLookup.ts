import type { Tag } from './phraseIndex';
import { isPeriod, type Token } from './tokenize';
import { SYMPTOM_PHRASES } from './vocabulary';

/** Returns whether the question has any of `tags`. `period` stands for any date phrase. */
export type HasAny = (...tags: (Tag | 'period')[]) => boolean;

export const COUNT_CUES = ['count', 'frequency', 'days'] as const;
export const UNIT_CUES = ['hours', 'mass', 'liquid'] as const;
export const RATING_CUES = ['severity', 'howBad', 'worse', 'rating'] as const;

/** In "how long do my attacks usually last", "last" follows its subject and is the verb. */
function retagLastAsVerb(tokens: readonly Token[]): Token[] {
  const asksDuration = tokens.includes('howLong') || tokens.includes('hours');
  const subjectIndex = tokens.findIndex(
    (token) => token === 'episode' || (!isPeriod(token) && token in SYMPTOM_PHRASES),
  );
  return tokens.map((token, index) =>
    token === 'last' && asksDuration && subjectIndex >= 0 && index > subjectIndex
      ? 'howLong'
      : token,
  );
}

export function createTagLookup(tokens: readonly Token[]): HasAny {
  const tags = new Set(
    retagLastAsVerb(tokens).map((token) => (isPeriod(token) ? 'period' : token)),
  );
  return (...candidates) => candidates.some((tag) => tags.has(tag));
}
