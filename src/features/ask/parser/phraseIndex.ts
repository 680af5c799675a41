import {
  CONNECTOR_PHRASES,
  CONTEXT_PHRASES,
  CUE_PHRASES,
  FILLER_PHRASES,
  SUBJECT_PHRASES,
  SYMPTOM_PHRASES,
  UNSUPPORTED_PHRASES,
} from './vocabulary';

const PHRASES_BY_TAG = {
  ...SUBJECT_PHRASES,
  ...SYMPTOM_PHRASES,
  ...CUE_PHRASES,
  ...CONNECTOR_PHRASES,
  ...CONTEXT_PHRASES,
  filler: FILLER_PHRASES,
  unsupported: UNSUPPORTED_PHRASES,
};

export type Tag = keyof typeof PHRASES_BY_TAG;

/** Expands `how bad/severe` to `how bad` and `how severe`. */
function expandAlternatives(pattern: string): string[] {
  return pattern
    .split(' ')
    .map((word) => word.split('/'))
    .reduce((prefixes, words) =>
      prefixes.flatMap((prefix) => words.map((word) => `${prefix} ${word}`)),
    );
}

function indexPhrases(): Map<string, Tag[]> {
  const tagsByPhrase = new Map<string, Tag[]>();
  for (const [tag, patterns] of Object.entries(PHRASES_BY_TAG) as [Tag, string][]) {
    for (const phrase of patterns.split(/,\s+/).flatMap(expandAlternatives)) {
      tagsByPhrase.set(phrase, [...(tagsByPhrase.get(phrase) ?? []), tag]);
    }
  }
  return tagsByPhrase;
}

const TAGS_BY_PHRASE = indexPhrases();
const PHRASES = [...TAGS_BY_PHRASE.keys()].map((phrase) => phrase.split(' '));
const MAX_PHRASE_WORD_COUNT = Math.max(...PHRASES.map((words) => words.length));

export const PHRASE_WORDS = PHRASES.flat();

/** The words of the phrases that have a meaning other than filler. */
export const KEYWORDS = [...TAGS_BY_PHRASE]
  .filter(([, tags]) => !tags.includes('filler') && !tags.includes('unsupported'))
  .flatMap(([phrase]) => phrase.split(' '));

/** Returns the longest phrase of the vocabulary with which `words` starts. */
export function matchPhrase(words: readonly string[]): { tags: Tag[]; wordCount: number } | null {
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT); wordCount > 0; wordCount--) {
    const tags = TAGS_BY_PHRASE.get(words.slice(0, wordCount).join(' '));
    if (tags) return { tags, wordCount };
  }
  return null;
}
