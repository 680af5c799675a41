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
export const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const SATURDAY = 6;

export interface PatternContext extends DateContext {
  /** The period before this one in the question, to which "the week before" refers. */
  anchor: Period | undefined;
}

/** A group that did not take part in the match is undefined. */
type Groups = (string | undefined)[];
export type Resolver = (groups: Groups, context: PatternContext) => Period | null;

export const toUnit = (name: string | undefined) => name as DateUnit;
const toMonth = (name = '') => MONTH_NAMES.indexOf(name) + 1;
export const toCount = (digits = '1') => (digits === 'a' ? 1 : Number(digits));

function toYear(text: string | undefined, { currentDate }: DateContext): number | undefined {
  if (text === undefined) return undefined;
  if (!text.endsWith('year')) return Number(text);
  return Number(currentDate.slice(0, 4)) - (text === 'last year' ? 1 : 0);
}

export function resolveDate(
  unit: DateUnit,
  [day = '1', month, year]: Groups,
  context: DateContext,
) {
  const date = { day: Number(day), month: toMonth(month), year: toYear(year, context) };
  return getDatedPeriod(unit, date, context.currentDate);
}

export const resolvePreceding: Resolver = ([count, unit], { anchor }) =>
  anchor && anchor.unit === unit
    ? getPrecedingPeriod({ ...anchor, unitCount: count ? toCount(count) : anchor.unitCount })
    : null;

export const resolveTrailing: Resolver = ([count, unit], { currentDate }) =>
  getTrailingPeriod(currentDate, toUnit(unit), toCount(count));

export const resolvePrevious: Resolver = ([count, unit], context) => {
  if (context.anchor) return resolvePreceding([count, unit], context);
  if (count) return resolveTrailing([count, unit], context);
  return getCalendarPeriod(toUnit(unit), -1, context);
};

export const resolveSamePeriodLastYear: Resolver = (_, { anchor, currentDate }) => {
  if (!anchor) return null;
  const to = anchor.to < currentDate ? anchor.to : currentDate;
  return { ...anchor, from: addUnits(anchor.from, 'year', -1), to: addUnits(to, 'year', -1) };
};

export const resolveWeekday: Resolver = ([modifier, name = '', week], context) => {
  const weekday = WEEKDAY_NAMES.indexOf(name);
  const latestDate = week
    ? getCalendarPeriod('week', week === 'last' ? -1 : 0, context).to
    : addCalendarDays(context.currentDate, modifier === 'last' ? -1 : 0);
  return createPeriod(getLatestWeekday(latestDate, weekday), 'day');
};

export const resolveWeekend: Resolver = ([modifier], { currentDate }) => {
  // On Saturday and Sunday, "last weekend" excludes the weekend in progress.
  const latestDate = addCalendarDays(currentDate, modifier === 'last' ? -2 : 0);
  return createPeriod(getLatestWeekday(latestDate, SATURDAY), 'day', 2);
};

export const resolveMonth: Resolver = ([modifier, month, year], context) => {
  if (modifier !== 'last' || year) {
    return resolveDate('month', ['1', month, modifier === 'this' ? 'this year' : year], context);
  }
  const lastMonthEnd = getCalendarPeriod('month', -1, context).to;
  return getDatedPeriod('month', { month: toMonth(month) }, lastMonthEnd);
};

export const resolveMonthPart: Resolver = ([side, count, unit, month, year], context) => {
  const period = resolveDate('month', ['1', month, year], context);
  if (!period) return null;
  return side === 'last'
    ? getTrailingPeriod(period.to, toUnit(unit), toCount(count))
    : createPeriod(period.from, toUnit(unit), toCount(count));
};

export const resolveDayOfMonth: Resolver = ([day], context) => {
  const offset = Number(day) <= Number(context.currentDate.slice(8)) ? 0 : -1;
  const { from } = getCalendarPeriod('month', offset, context);
  return getDatedPeriod(
    'day',
    { month: Number(from.slice(5, 7)), day: Number(day) },
    context.currentDate,
  );
};
