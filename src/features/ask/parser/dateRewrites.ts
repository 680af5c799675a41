import { DAY, MONTH, UNIT, YEAR } from './periodPatterns';
import { MONTH_NAMES } from './periodResolvers';
import type { Rewrite } from './Rewrite';

const MONTH_PREFIX = `(?:${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')})[a-z]*`;
const SPAN_LINK = '(to|until|through|and)';
const LINK = '(to|until|through|and|or|v|vs|versus|with|than|than in|compared to|compared with)';

function spellDate(day: string, month: string, year: string): string {
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1] ?? month} ${year}`;
}

/** `3/4/2026` stays as typed, and so unmatched: it is a different date in Britain and America. */
function spellSlashDate(match: string, first: string, second: string, year: string): string {
  if (Number(first) > 12 || first === second) return spellDate(first, second, year);
  return Number(second) > 12 ? spellDate(second, first, year) : match;
}

/** Copies the year to the first month, unless the period crosses the end of a year. */
function shareYear(match: string, ...groups: string[]): string {
  const [start, startMonth = '', link, end, endMonth = '', year] = groups;
  const isSameYear = MONTH_NAMES.indexOf(startMonth) <= MONTH_NAMES.indexOf(endMonth);
  return isSameYear ? `${start} ${year} ${link} ${end} ${year}` : match;
}

/** Spell out the dates that are written with punctuation, before it is removed. */
export const DATE_PUNCTUATION_REWRITES: Rewrite[] = [
  [/\b(\d{4})-(\d\d)-(\d\d)\b/g, (_, year, month, day) => spellDate(day, month, year)],
  [/\b(\d\d?)\/(\d\d?)\/(\d{4})\b/g, spellSlashDate],
  // Nov '26
  [/ '(\d\d)\b/g, ' 20$1'],
  // Jan-Mar, 1-10
  [
    new RegExp(`(\\b${MONTH_PREFIX}|\\d(?:st|nd|rd|th)?) ?[-–] ?(?=${MONTH_PREFIX}|\\d)`, 'g'),
    '$1 to ',
  ],
  // Dec/Jan
  [new RegExp(`\\b(${MONTH_PREFIX})/(?=${MONTH_PREFIX})`), '$1 and '],
];

/** Turn date idioms and ellipses into the phrases of `periodPatterns`. */
export const DATE_PHRASE_REWRITES: Rewrite[] = [
  // "Twenty one" and "a couple of weeks", whose number words are digits by now
  [/\b([2-9])0 ([1-9](?:st|nd|rd|th)?)\b/g, '$1$2'],
  [/\b(?:a )?2 of (?=day|week|month|year)/g, '2 '],
  [/\b(?:last|past|this) fortnight\b/g, 'past 2 weeks'],
  [/\b(?:a )?fortnight\b/g, '2 weeks'],
  [/\b(\d+) nights\b/g, '$1 days'],
  [/\bhalf (?:a )?year\b/g, '6 months'],
  [/\b(?:this )?(?:ytd|year to date)\b/g, 'this year'],
  [/\b(?:this )?(?:mtd|month to date)\b/g, 'this month'],
  [/\bthe (week|month|year) just gone\b/, 'last $1'],
  [/\bfor the (week|month|year)(?: so far)?$/, 'this $1'],
  [/\b(since|from|between) (?:the )?(?:start|beginning) of /g, '$1 '],
  [/\b(since|from) the (week|month|year)(?: began| started)?\b/g, '$1 this $2'],
  [/\b(to|until|and) the end of /g, '$1 '],
  [/\band now\b/g, 'and today'],
  [/\bsince a (week|month|year) ago\b/, 'past $1'],
  [/\bsince (\d+ \w+) ago\b/, 'past $1'],
  [/\b(week|month|year) (?:on|over) \1\b/g, 'this $1 vs last $1'],
  // This month than last
  [
    new RegExp(
      `\\bthis ${UNIT} (?:\\w+ ){0,3}${LINK} last\\b(?! (?:\\d|day|night|week|month|quarter|year|time|${MONTH}|\\w+day))`,
    ),
    '$& $1',
  ],
  [new RegExp(`\\blast ${UNIT} ${LINK} this$`), '$& $1'],
  // The past 30 days against the 30 before
  [/\b(\d+) (days|weeks|months) (.+) the \1 before\b/, '$1 $2 $3 $1 $2 before'],
  // March 1 to 10
  [
    new RegExp(`\\b${MONTH} ${DAY} ${SPAN_LINK} (?:the )?${DAY}\\b(?! (?:of )?${MONTH})`),
    '$1 $2 $3 $1 $4',
  ],
  // 1 to 10 March
  [
    new RegExp(`(?<!${MONTH_PREFIX} )\\b${DAY} ${SPAN_LINK} (?:the )?${DAY} (?:of )?${MONTH}`),
    '$1 $4 $2 $3 $4',
  ],
  // January to March 2026
  [
    new RegExp(
      `\\b(${MONTH}(?: \\d\\d?[a-z]*)?) ${LINK} ((?:\\d\\d?[a-z]* )?${MONTH}(?: \\d\\d?)?) ${YEAR}`,
    ),
    shareYear,
  ],
];
