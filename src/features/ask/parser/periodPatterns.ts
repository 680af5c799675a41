import {
  MONTH_NAMES,
  resolveDate,
  resolveDayOfMonth,
  resolveMonth,
  resolveMonthPart,
  resolvePreceding,
  resolvePrevious,
  resolveSamePeriodLastYear,
  resolveTrailing,
  resolveWeekday,
  resolveWeekend,
  toCount,
  toUnit,
  WEEKDAY_NAMES,
  type PatternContext,
  type Resolver,
} from './periodResolvers';
import { getCalendarPeriod, getPrecedingPeriod } from './periods';

// Each fragment is one capture group.
export const MONTH = `(${MONTH_NAMES.join('|')})`;
export const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
export const UNIT = '(day|week|month|quarter|year)';
/** Excludes 2000, which is a common threshold in milligrams. */
export const YEAR = '(20(?!00)\\d\\d|last year|this year)';
const WEEKDAY = `(${WEEKDAY_NAMES.join('|')})`;
const COUNT = '([1-9]\\d{0,2})';
const OPTIONAL_WEEKDAY = `(?:(?:${WEEKDAY_NAMES.join('|')}) )?`;
const OPTIONAL_YEAR = `(?: (?:of |in )?${YEAR})?`;

/** The first pattern that matches wins, so a longer phrase precedes its prefix. */
const PATTERNS: [pattern: string, resolve: Resolver][] = [
  ['(?:the )?day before yesterday', (_, context) => getCalendarPeriod('day', -2, context)],
  ['yesterdays?', (_, context) => getCalendarPeriod('day', -1, context)],
  ['todays?', (_, context) => getCalendarPeriod('day', 0, context)],
  [
    'last nights?',
    (_, context) => ({ ...getCalendarPeriod('day', -1, context), isLastNight: true }),
  ],
  [
    `(?:the )?${UNIT} before last`,
    ([unit], context) => getCalendarPeriod(toUnit(unit), -2, context),
  ],
  [
    `(?:the )?(?:${COUNT} )?${UNIT}s? (?:before|prior|earlier)(?: to)?(?: that| it)?`,
    resolvePreceding,
  ],
  [
    '(?:the )?(?:1 before|period before|previous period|previous 1$)(?: that)?',
    (_, { anchor }) => (anchor ? getPrecedingPeriod(anchor) : null),
  ],
  [
    '(?:the same|same|this) (?:time|period|week|month) (?:last year|a year ago)',
    resolveSamePeriodLastYear,
  ],
  [`(?:the )?(?:previous|prior|preceding) (?:${COUNT} )?${UNIT}s?`, resolvePrevious],
  [
    `(?:the |these |this )?(?:last|past|most recent) ${COUNT} ${UNIT}s?(?: period)?`,
    resolveTrailing,
  ],
  [
    `(?:the )?(1st|last) (?:${COUNT} )?(day|week)s? (?:of|in) ${MONTH}${OPTIONAL_YEAR}`,
    resolveMonthPart,
  ],
  [
    '(?:the last|the past|this past|this last|past) (week|month|quarter|year)s?',
    ([unit], context) => resolveTrailing(['1', unit], context),
  ],
  [
    '(?:this|the current|current) (?:calendar |whole )?(week|month|quarter|year)s?',
    ([unit], context) => getCalendarPeriod(toUnit(unit), 0, context),
  ],
  [
    '(?:the (?=last (?:calendar|full|whole)))?last (?:calendar |full |whole )?(week|month|quarter|year)s?',
    ([unit], context) => getCalendarPeriod(toUnit(unit), -1, context),
  ],
  [
    `(a|[1-9]\\d{0,2}) ${UNIT}s? ago`,
    ([count, unit], context) => getCalendarPeriod(toUnit(unit), -toCount(count), context),
  ],
  // Only the usual window lengths, since "2 days" is more likely the length of an episode.
  ['(7|14|28|30|60|90) (day)s?', resolveTrailing],
  ['(last|this|this past|over the) weekend', resolveWeekend],
  [
    `${OPTIONAL_WEEKDAY}(?:the )?${DAY} (?:of )?${MONTH}${OPTIONAL_YEAR}`,
    (groups, context) => resolveDate('day', groups, context),
  ],
  [
    `${OPTIONAL_WEEKDAY}${MONTH} (?:the )?${DAY}${OPTIONAL_YEAR}`,
    ([month, day, year], context) => resolveDate('day', [day, month, year], context),
  ],
  [
    `(?:(last|this past|this) )?(?!may (?:i|be|have|happen|occur)\\b)${MONTH}${OPTIONAL_YEAR}`,
    resolveMonth,
  ],
  ['the (\\d\\d?)(?:st|nd|rd|th)$', resolveDayOfMonth],
  [`(?:(last|this) )?${WEEKDAY}(?: (?:of )?(last|this) week)?`, resolveWeekday],
  ['christmas(?: day)?', (_, context) => resolveDate('day', ['25', 'december'], context)],
  ['(?:the )?new years?(?: day)?', (_, context) => resolveDate('day', ['1', 'january'], context)],
  [
    `q([1-4])${OPTIONAL_YEAR}`,
    ([quarter, year], context) =>
      resolveDate('quarter', ['1', MONTH_NAMES[3 * (Number(quarter) - 1)], year], context),
  ],
  [YEAR, ([year], context) => resolveDate('year', ['1', 'january', year], context)],
];

const COMPILED_PATTERNS = PATTERNS.map(
  ([pattern, resolve]) => [new RegExp(`^${pattern}(?= |$)`), resolve] as const,
);

/** The words of the patterns, and of the rewrites that produce them, for spelling correction. */
export const PERIOD_WORDS = [
  ...PATTERNS.flatMap(([pattern]) => pattern.match(/[a-z]{3,}/g) ?? []),
  ...'today yesterday night fortnight half beginning free without'.split(' '),
];

/**
 * Returns the date phrase with which `words` starts, or null when there is none. `period` is null
 * for a phrase that names no real period, such as "30 February".
 */
export function matchPeriod(words: readonly string[], context: PatternContext) {
  const text = words.join(' ');
  for (const [pattern, resolve] of COMPILED_PATTERNS) {
    const [phrase, ...groups] = pattern.exec(text) ?? [];
    if (phrase) return { period: resolve(groups, context), wordCount: phrase.split(' ').length };
  }
  return null;
}
