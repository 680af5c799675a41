import { deburr } from 'es-toolkit/string';

import { correctSpelling } from './correctSpelling';
import { DATE_PHRASE_REWRITES, DATE_PUNCTUATION_REWRITES } from './dateRewrites';
import { applyRewrites, type Rewrite } from './Rewrite';

const EMOJI = /[\u2600-\u27bf\ud800-\udfff\ufe0f\u200d]/g;

/** Applied to the lowercase text. Other symbols, such as `>`, remain as unknown words. */
const CHARACTER_REWRITES: Rewrite[] = [
  [/[‘’ʼ`´]/g, "'"],
  ...DATE_PUNCTUATION_REWRITES,
  // A contraction or a possessive adds no meaning, but a negation ("didn't") stays unknown.
  [/'(?:s|ve|d(?! like| love))\b/g, ''],
  [/'/g, ''],
  // 30days
  [/\b(\d+)(?!st|nd|rd|th)([a-z]+)/g, '$1 $2'],
  [/\bw\//g, 'with '],
  [/\//g, ' per '],
  [/&/g, ' and '],
  [/#/g, ' number '],
  [/[-–—.,;:!?…"“”()*_]/g, ' '],
  [EMOJI, ' '],
];

/** Applied to the corrected words, for the idioms that a fixed phrase cannot describe. */
const PHRASE_REWRITES: Rewrite[] = [
  // These words mean nothing only at the start: compare "Is my sleep ok?".
  [/^(?:ok|okay|right|well|and|i forget) /, ''],
  [/^(?:i )?(?:need|want) (?=my|the)/, ''],
  [/\bhow (?:may|man)\b(?! i\b)/, 'how many'],
  [/\bhow much (?=attacks|episodes|doses|times|pills|tablets)/, 'how many '],
  [/\bpressure (.+) in my ears?\b/, 'fullness $1'],
  // How long have I been attack free?
  [/\b(?:have i (?:been|gone) |am i )?(\w+) free(?: for| now| am i| have i been)?$/, 'since $1'],
  [/\bhave i (?:been|gone) (?:without|free of)\b/, 'since'],
  [/\bhave i been sober$/, 'since alcohol'],
  ...DATE_PHRASE_REWRITES,
];

/** Returns the words of `text` in the spelling of the vocabulary, with numbers as digits. */
export function normalizeText(text: string): string[] {
  const plainText = applyRewrites(deburr(text).toLowerCase(), CHARACTER_REWRITES);
  const correctedText = plainText.trim().split(/\s+/).map(correctSpelling).join(' ');
  return applyRewrites(correctedText, PHRASE_REWRITES).split(' ');
}
