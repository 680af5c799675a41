import type { DateContext } from '../Query';
import { matchPeriod } from './periodPatterns';
import type { Period } from './periods';
import { matchPhrase, type Tag } from './phraseIndex';

export type Token = Tag | Period;

export function isPeriod(token: Token | undefined): token is Period {
  return typeof token === 'object';
}

/** Tokens that can open "how many days has it been since". */
const ELAPSED_TIME_TOKENS = new Set<Token>([
  ...(['howLong', 'count', 'days', 'hours', 'elapsed'] as const),
  ...(['self', 'present', 'what'] as const),
]);

/** Connectors that mean nothing unless a period follows, as "or" in "more or fewer". */
const WEAK_CONNECTORS = new Set<Token>(['from', 'and', 'or']);

function dropIdleConnectors(tokens: Token[]): Token[] {
  return tokens.filter(
    (token, index) => !WEAK_CONNECTORS.has(token) || isPeriod(tokens[index + 1]),
  );
}

/** Reads "how long since X" as "when was the last X". */
function rewriteElapsedTime(tokens: Token[]): Token[] {
  const index = tokens.indexOf('since');
  const isElapsedTime =
    index >= 0 &&
    !tokens.some(isPeriod) &&
    tokens.slice(0, index).every((token) => ELAPSED_TIME_TOKENS.has(token));
  return isElapsedTime ? ['when', 'last', ...tokens.slice(index + 1)] : tokens;
}

const COMMAND_OR_STATEMENT = /^(please )?(log|record|track|enter|take|start|note|i|im|ive)\b/;
const HABIT_QUESTION = /^(do|did|have|has|was|am|is) .*\b(every|each|daily)\b/;
/** Here "mean" is the verb, not an average. */
const MEANING_QUESTION = /^(what )?(does|do) (?!you).*\bmean\b/;
const QUESTION_WORD =
  /\b(how|what|whats|when|know|see|like|wonder|wondering|curious|average|count|number|total|than)\b/;

/** "Log an episode", "I had an attack" and "Do I drink daily?" use known words, but are no query. */
function isUnsupportedSentence(words: readonly string[]): boolean {
  const text = words.join(' ');
  if (MEANING_QUESTION.test(text)) return true;
  return (
    (COMMAND_OR_STATEMENT.test(text) || HABIT_QUESTION.test(text)) && !QUESTION_WORD.test(text)
  );
}

/** Returns the tags and periods of `words` in order, or null when a word has no known meaning. */
export function tokenize(words: readonly string[], context: DateContext): Token[] | null {
  if (isUnsupportedSentence(words)) return null;
  const tokens: Token[] = [];
  let index = 0;
  while (index < words.length) {
    const remainingWords = words.slice(index);
    const datePhrase = matchPeriod(remainingWords, {
      ...context,
      anchor: tokens.findLast(isPeriod),
    });
    const phrase = matchPhrase(remainingWords);
    if (datePhrase && datePhrase.wordCount >= (phrase?.wordCount ?? 0)) {
      if (!datePhrase.period) return null;
      tokens.push(datePhrase.period);
      index += datePhrase.wordCount;
    } else {
      if (!phrase || phrase.tags.includes('unsupported')) return null;
      tokens.push(...phrase.tags.filter((tag) => tag !== 'filler'));
      index += phrase.wordCount;
    }
  }
  return rewriteElapsedTime(dropIdleConnectors(tokens));
}
