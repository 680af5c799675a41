import { distance } from 'fastest-levenshtein';

import { PERIOD_WORDS } from './periodPatterns';
import { KEYWORDS, PHRASE_WORDS } from './phraseIndex';
import { HARD_WORDS, PROTECTED_WORDS, WORD_REPLACEMENTS } from './spellings';

const REPLACEMENT_BY_WORD = new Map(
  WORD_REPLACEMENTS.split(/;\s+/).flatMap((line) => {
    const [replacement = '', words = ''] = line.split(': ');
    return words.split(' ').map((word) => [word, replacement] as const);
  }),
);

const NUMBER_WORDS = [...REPLACEMENT_BY_WORD]
  .filter(([, replacement]) => /^\d+$/.test(replacement))
  .map(([word]) => word);

const KNOWN_WORDS = new Set([...PHRASE_WORDS, ...PERIOD_WORDS, ...NUMBER_WORDS]);
const KEYWORD_SET = new Set([...KEYWORDS, ...PERIOD_WORDS, ...NUMBER_WORDS]);
const HARD_WORD_SET = new Set(HARD_WORDS.split(/\s+/));
const PROTECTED_WORD_SET = new Set(PROTECTED_WORDS.split(/\s+/));

/** Two vowels, or two consonants that can sound alike. */
const SIMILAR_LETTERS = /^(?:[aeiouy]{2}|[csk]{2}|[sz]{2})$/;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function findFirstDifference(word: string, candidate: string): number {
  return [...word].findIndex((letter, index) => letter !== candidate[index]);
}

function isTransposition(word: string, candidate: string): boolean {
  if (word.length !== candidate.length) return false;
  const index = findFirstDifference(word, candidate);
  const swappedLetters = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedLetters + word.slice(index + 2) === candidate;
}

function isOmission(word: string, candidate: string): boolean {
  return candidate.length === word.length + 1 && distance(word, candidate) === 1;
}

function isRepetition(word: string, candidate: string): boolean {
  return (
    isOmission(candidate, word) &&
    word.replace(/(.)\1+/g, '$1') === candidate.replace(/(.)\1+/g, '$1')
  );
}

/** A letter at the end makes another word more often than a typo: "Mondays", "sleepy". */
function isInsertion(word: string, candidate: string): boolean {
  return isOmission(candidate, word) && !word.startsWith(candidate);
}

function isSubstitution(word: string, candidate: string): boolean {
  if (word.length !== candidate.length || distance(word, candidate) !== 1) return false;
  const index = findFirstDifference(word, candidate);
  const [typed, intended] = [word.charAt(index), candidate.charAt(index)];
  const keyDistance = Math.abs(KEYBOARD_ROWS.indexOf(typed) - KEYBOARD_ROWS.indexOf(intended));
  return keyDistance === 1 || SIMILAR_LETTERS.test(typed + intended);
}

function isWithinTwoEdits(word: string, candidate: string): boolean {
  return distance(word, candidate) <= 2;
}

/** From the most to the least likely. A looser rule would turn more real words into known ones. */
const TYPO_RULES = [
  { minLength: 4, candidates: KNOWN_WORDS, isTypo: isRepetition },
  { minLength: 3, candidates: KNOWN_WORDS, isTypo: isTransposition },
  { minLength: 4, candidates: KNOWN_WORDS, isTypo: isOmission },
  { minLength: 5, candidates: KEYWORD_SET, isTypo: isInsertion },
  { minLength: 4, candidates: KEYWORD_SET, isTypo: isSubstitution },
  { minLength: 6, candidates: HARD_WORD_SET, isTypo: isWithinTwoEdits },
];

function findIntendedWord(word: string): string | undefined {
  for (const { minLength, candidates, isTypo } of TYPO_RULES) {
    if (word.length < minLength) continue;
    for (const candidate of candidates) {
      const hasSameStart = candidate[0] === word[0] || isTypo === isTransposition;
      if (hasSameStart && isTypo(word, candidate)) return candidate;
    }
  }
  return undefined;
}

/** Restores a missing space after the words that most often lose it, as in "lastweek". */
function splitJoinedWords(word: string): string | undefined {
  const [, first, second = ''] = /^(how|last|this|past)(.{3,})$/.exec(word) ?? [];
  return KEYWORD_SET.has(second) ? `${first} ${second}` : undefined;
}

/** Returns the vocabulary's spelling of `word`, or `word` itself when it has none. */
export function correctSpelling(word: string): string {
  const isFinal =
    KNOWN_WORDS.has(word) ||
    REPLACEMENT_BY_WORD.has(word) ||
    PROTECTED_WORD_SET.has(word) ||
    /\d/.test(word);
  const correctedWord = isFinal ? word : (splitJoinedWords(word) ?? findIntendedWord(word) ?? word);
  return REPLACEMENT_BY_WORD.get(correctedWord) ?? correctedWord;
}
