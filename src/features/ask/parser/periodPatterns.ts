import { addCalendarDays } from '~/domain/calendarDate';

import type { DateContext } from '../Query';
import {
  addUnits,
  createPeriod,
  getCalendarPeriod,
  getDatedPeriod,
  getLatestWeekday,
  getPrecedingPeriod,
  getTrailingPeriod,
  type Period,
  type DateUnit,
} from './periods';

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const SATURDAY = 6;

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

interface PatternContext extends DateContext {
  /** The period before this one in the question, to which "the week before" refers. */
  anchor: Period | undefined;
}

/** A group that did not take part in the match is undefined. */
type Groups = (string | undefined)[];
type Resolver = (groups: Groups, context: PatternContext) => Period | null;

const toUnit = (name: string | undefined) => name as DateUnit;
const toMonth = (name = '') => MONTH_NAMES.indexOf(name) + 1;
const toCount = (digits = '1') => (digits === 'a' ? 1 : Number(digits));

function toYear(text: string | undefined, { currentDate }: DateContext): number | undefined {
  if (text === undefined) return undefined;
  if (!text.endsWith('year')) return Number(text);
  return Number(currentDate.slice(0, 4)) - (text === 'last year' ? 1 : 0);
}

function resolveDate(unit: DateUnit, [day = '1', month, year]: Groups, context: DateContext) {
  const date = { day: Number(day), month: toMonth(month), year: toYear(year, context) };
  return getDatedPeriod(unit, date, context.currentDate);
}

const resolvePreceding: Resolver = ([count, unit], { anchor }) =>
  anchor && anchor.unit === unit
    ? getPrecedingPeriod({ ...anchor, unitCount: count ? toCount(count) : anchor.unitCount })
    : null;

const resolveTrailing: Resolver = ([count, unit], { currentDate }) =>
  getTrailingPeriod(currentDate, toUnit(unit), toCount(count));

const resolvePrevious: Resolver = ([count, unit], context) => {
  if (context.anchor) return resolvePreceding([count, unit], context);
  if (count) return resolveTrailing([count, unit], context);
  return getCalendarPeriod(toUnit(unit), -1, context);
};

const resolveSamePeriodLastYear: Resolver = (_, { anchor, currentDate }) => {
  if (!anchor) return null;
  const to = anchor.to < currentDate ? anchor.to : currentDate;
  return { ...anchor, from: addUnits(anchor.from, 'year', -1), to: addUnits(to, 'year', -1) };
};

const resolveWeekday: Resolver = ([modifier, name = '', week], context) => {
  const weekday = WEEKDAY_NAMES.indexOf(name);
  const latestDate = week
    ? getCalendarPeriod('week', week === 'last' ? -1 : 0, context).to
    : addCalendarDays(context.currentDate, modifier === 'last' ? -1 : 0);
  return createPeriod(getLatestWeekday(latestDate, weekday), 'day');
};

const resolveWeekend: Resolver = ([modifier], { currentDate }) => {
  // On Saturday and Sunday, "last weekend" excludes the weekend in progress.
  const latestDate = addCalendarDays(currentDate, modifier === 'last' ? -2 : 0);
  return createPeriod(getLatestWeekday(latestDate, SATURDAY), 'day', 2);
};

const resolveMonth: Resolver = ([modifier, month, year], context) => {
  if (modifier !== 'last' || year) {
    return resolveDate('month', ['1', month, modifier === 'this' ? 'this year' : year], context);
  }
  const lastMonthEnd = getCalendarPeriod('month', -1, context).to;
  return getDatedPeriod('month', { month: toMonth(month) }, lastMonthEnd);
};

const resolveMonthPart: Resolver = ([side, count, unit, month, year], context) => {
  const period = resolveDate('month', ['1', month, year], context);
  if (!period) return null;
  return side === 'last'
    ? getTrailingPeriod(period.to, toUnit(unit), toCount(count))
    : createPeriod(period.from, toUnit(unit), toCount(count));
};

const resolveDayOfMonth: Resolver = ([day], context) => {
  const offset = Number(day) <= Number(context.currentDate.slice(8)) ? 0 : -1;
  const { from } = getCalendarPeriod('month', offset, context);
  return getDatedPeriod(
    'day',
    { month: Number(from.slice(5, 7)), day: Number(day) },
    context.currentDate,
  );
};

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
