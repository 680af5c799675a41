import { groups } from 'd3-array';
import { chunk } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import {
  getCalendarMonth,
  getWeekday,
  type CalendarDate,
  type CalendarMonth,
} from '~/domain/calendarDate';
import type { Formatter } from '~/i18n/createFormatter';

import type { Markup } from '../markup';

const MAX_ROWS_PER_TABLE = 31;

export interface DatedRow {
  date: CalendarDate;
  row: Markup;
}

/**
 * Splits `rows` into tables of one month that fit on a page. Each gets its own header, because
 * WebKit does not repeat a table's header after a page break.
 */
export function splitByMonth(
  rows: readonly DatedRow[],
): { month: CalendarMonth; rows: Markup[] }[] {
  return groups(rows, ({ date }) => getCalendarMonth(date)).flatMap(([month, monthRows]) =>
    chunk(monthRows, MAX_ROWS_PER_TABLE).map((tableRows) => ({
      month,
      rows: tableRows.map(({ row }) => row),
    })),
  );
}

/** Returns a function that formats a date within a named month, as in `Thu 29`. */
export function createDayFormatter(formatter: Formatter): (date: CalendarDate) => string {
  const formatWeekday = memoize((weekday: number) =>
    formatter.formatWeekday(weekday, 'weekdayShort'),
  );
  return (date) => `${formatWeekday(getWeekday(date))} ${Number(date.slice(8))}`;
}
