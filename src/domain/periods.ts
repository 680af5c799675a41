import { bisector, mean } from 'd3-array';
import { range as createSequence } from 'es-toolkit/math';

import {
  addCalendarDays,
  addCalendarMonths,
  countDays,
  DAYS_PER_WEEK,
  getCalendarMonth,
  getMonthRange,
  getTrailingRange,
  isDateInRange,
  listDates,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export interface DailyValue {
  date: CalendarDate;
  value: number;
}

const periodBisector = bisector((period: DateRange) => period.to);

/** Returns the dates that both ranges contain. `from` exceeds `to` when there are none. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    from: first.from > second.from ? first.from : second.from,
    to: first.to < second.to ? first.to : second.to,
  };
}

function listWeeks(range: DateRange): DateRange[] {
  return createSequence(0, countDays(range), DAYS_PER_WEEK)
    .map((dayCount) => getTrailingRange(addCalendarDays(range.to, -dayCount), DAYS_PER_WEEK))
    .reverse();
}

function listMonths(range: DateRange): DateRange[] {
  const lastMonth = getCalendarMonth(range.to);
  const months: DateRange[] = [];
  let month = getCalendarMonth(range.from);
  while (month <= lastMonth) {
    months.push(getMonthRange(month));
    month = addCalendarMonths(month, 1);
  }
  return months;
}

function listYears({ from, to }: DateRange): DateRange[] {
  return createSequence(Number(from.slice(0, 4)), Number(to.slice(0, 4)) + 1).map((year) => ({
    from: `${year}-01-01`,
    to: `${year}-12-31`,
  }));
}

/**
 * Splits `range` into consecutive periods, each clipped to it. Months and years follow the
 * calendar. Weeks count back from `range.to`, so only the first can be short.
 */
export function listPeriods(range: DateRange, unit: PeriodUnit): DateRange[] {
  if (unit === 'day') return listDates(range).map((date) => ({ from: date, to: date }));
  const listUnclipped = { week: listWeeks, month: listMonths, year: listYears }[unit];
  return listUnclipped(range).map((period) => intersectRanges(period, range));
}

/** Returns each of the ascending `periods` with its items. Items outside them are omitted. */
export function groupByPeriod<Item>(
  items: readonly Item[],
  periods: readonly DateRange[],
  getDate: (item: Item) => CalendarDate,
): { period: DateRange; items: Item[] }[] {
  const groups = periods.map((period) => ({ period, items: [] as Item[] }));
  for (const item of items) {
    const date = getDate(item);
    const group = groups[periodBisector.left(periods, date)];
    if (group && isDateInRange(date, group.period)) group.items.push(item);
  }
  return groups;
}

/** Returns null, never 0, when `values` is empty. */
export function computeMeanValue(values: readonly DailyValue[]): number | null {
  return mean(values, ({ value }) => value) ?? null;
}
