import { deburr } from 'es-toolkit/string';

import { correctSpelling } from './correctSpelling';
import { DAY, MONTH, MONTH_NAMES, UNIT, YEAR } from './periodPatterns';

type Rewrite = [pattern: RegExp, replace: (match: string, ...groups: string[]) => string];

const EMOJI = /[\u2600-\u27bf\ud800-\udfff\ufe0f\u200d]/g;
const MONTH_PREFIX = `(?:${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')})[a-z]*`;
const LINK = '(to|until|through|and|or|v|vs|versus|with|than|than in|compared to|compared with)';

function spellDate(day: string, month: string, year = ''): string {
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1] ?? month} ${year}`;
}

/** `3/4` stays as typed, and so unmatched: it is a different date in Britain and in America. */
function spellSlashDate(match: string, first: string, second: string, year?: string): string {
  if (Number(first) > 12 || first === second) return spellDate(first, second, year);
  return Number(second) > 12 ? spellDate(second, first, year) : match;
}

/** Gives "January to March 2026" the year on both months, unless the period crosses a year end. */
function shareYear(match: string, ...groups: string[]): string {
  const [start = '', startMonth = '', link, end, endMonth = '', year] = groups;
  const isSameYear = MONTH_NAMES.indexOf(startMonth) <= MONTH_NAMES.indexOf(endMonth);
  return isSameYear ? `${start} ${year} ${link} ${end} ${year}` : match;
}

/** Applied in order to the lowercase text. Other symbols, such as `>`, remain as unknown words. */
const CHARACTER_REWRITES: Rewrite[] = [
  [/[‘’ʼ`´]/g, () => "'"],
  [/\b(\d{4})-(\d\d)-(\d\d)\b/g, (_, year, month, day) => spellDate(day, month, year)],
  [/\b(\d\d?)\/(\d\d?)\/(\d{4})\b/g, spellSlashDate],
  [/ '(\d\d)\b/g, (_, year) => ` 20${year}`],
  [/\b(?!it|that)([a-z]+)'s\b/g, (_, word) => (word === 'what' ? 'whats' : word)],
  [/\b(?!i')([a-z]+)'(?:ve|d)\b/g, (_, word) => word],
  [/'/g, () => ''],
  [
    new RegExp(`(\\b${MONTH_PREFIX}|\\d(?:st|nd|rd|th)?) ?[-–] ?(?=${MONTH_PREFIX}|\\d)`, 'g'),
    (_, start) => `${start} to `,
  ],
  [/\b(\d+)(?!st|nd|rd|th)([a-z]+)/g, (_, digits, letters) => `${digits} ${letters}`],
  [/\bw\//g, () => 'with '],
  [/\//g, () => ' per '],
  [/&/g, () => ' and '],
  [/#/g, () => ' number '],
  [/[-–—.,;:!?…"“”()*_]/g, () => ' '],
  [EMOJI, () => ' '],
];

/** Applied in order to the corrected words. Each spells out an idiom or an ellipsis. */
const PHRASE_REWRITES: Rewrite[] = [
  [/^(?:ok|okay|right|well|and|i forget) /, () => ''],
  [/\bpressure (.+) in my ears?\b/, (_, middle) => `fullness ${middle}`],
  [/\bhow (?:may|man)\b(?! i\b)/, () => 'how many'],
  [/\bthe (week|month|year) just gone\b/, (_, unit) => `last ${unit}`],
  [/\bfor the (week|month|year)(?: so far)?$/, (_, unit) => `this ${unit}`],
  [new RegExp(`\\b${MONTH} per ${MONTH}`), (_, first, second) => `${first} and ${second}`],
  [
    /\b(\d+) (days|weeks|months) (.+) the \1 before\b/,
    (_, count, unit, link) => `${count} ${unit} ${link} ${count} ${unit} before`,
  ],
  [/^i (?:need|want) (?=my|the)/, () => ''],
  [/\b([2-9])0 ([1-9](?:st|nd|rd|th)?)\b/g, (_, tens, ones) => `${tens}${ones}`],
  [/\b(?:a )?2 of\b(?= (?:day|week|month|year))/g, () => '2'],
  [/\b(?:last|past|this) fortnight\b/g, () => 'past 2 weeks'],
  [/\b(?:a )?fortnight\b/g, () => '2 weeks'],
  [/\bhalf (?:a )?year\b/g, () => '6 months'],
  [/\b(since|from|between) (?:the )?(?:start|beginning) of /g, (_, link) => `${link} `],
  [
    /\b(since|from) the (week|month|year)(?: began| started)?\b/g,
    (_, link, unit) => `${link} this ${unit}`,
  ],
  [/\b(to|until|and) the end of /g, (_, link) => `${link} `],
  [/\band now\b/g, () => 'and today'],
  [
    new RegExp(`\\bsince (\\w+) ${UNIT}s? ago\\b`),
    (_, count, unit) => `past ${count === 'a' ? 1 : count} ${unit}`,
  ],
  [/\b(?:this )?(?:ytd|year to date)\b/g, () => 'this year'],
  [/\b(?:this )?(?:mtd|month to date)\b/g, () => 'this month'],
  [/\b(week|month|year) (?:on|over) \1\b/g, (_, unit) => `this ${unit} vs last ${unit}`],
  [
    new RegExp(`\\b(this ${UNIT} (?:\\w+ ){0,3}${LINK} last)$`),
    (_, phrase, unit) => `${phrase} ${unit}`,
  ],
  [new RegExp(`\\b(last ${UNIT} ${LINK} this)$`), (_, phrase, unit) => `${phrase} ${unit}`],
  [
    new RegExp(`\\b${MONTH} ${DAY} (to|until|through|and) (?:the )?${DAY}\\b(?! (?:of )?${MONTH})`),
    (_, month, startDay, link, endDay) => `${month} ${startDay} ${link} ${month} ${endDay}`,
  ],
  [
    new RegExp(`(\\w+) ${DAY} (to|until|through|and) (?:the )?${DAY} (?:of )?${MONTH}`),
    (match, previousWord, startDay, link, endDay, month) =>
      MONTH_NAMES.includes(previousWord)
        ? match
        : `${previousWord} ${startDay} ${month} ${link} ${endDay} ${month}`,
  ],
  [
    new RegExp(
      `\\b(${MONTH}(?: \\d\\d?\\w*)?) ${LINK} ((?:\\d\\d?\\w* )?${MONTH}(?: \\d\\d?)?) ${YEAR}`,
    ),
    (match, start, ...rest) => (/\d{4}/.test(start) ? match : shareYear(match, start, ...rest)),
  ],
  [
    /\b(?:have i (?:been|gone) |am i )?(\w+) free(?: for| now| am i| have i been)?$/,
    (_, subject) => `since ${subject}`,
  ],
  [/\bhave i been sober$/, () => 'since alcohol'],
  [/\bhave i (?:been|gone) (?:without|free of)\b/, () => 'since'],
];

function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, replace]) => result.replace(pattern, replace), text);
}

/** Returns the words of `text` in the spelling of the vocabulary, with numbers as digits. */
export function normalizeText(text: string): string[] {
  const plainText = applyRewrites(deburr(text).toLowerCase(), CHARACTER_REWRITES);
  const correctedText = plainText.trim().split(/\s+/).map(correctSpelling).join(' ');
  return applyRewrites(correctedText, PHRASE_REWRITES).split(' ');
}
