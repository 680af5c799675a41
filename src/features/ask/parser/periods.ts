import {
  addCalendarDays,
  addCalendarMonths,
  calendarDateSchema,
  DAYS_PER_WEEK,
  getCalendarMonth,
  getMonthRange,
  getWeekday,
  type CalendarDate,
  type DateRange,
} from '~/domain/calendarDate';

import type { DateContext, Interval } from '../Query';

export type DateUnit = Interval | 'quarter';

/** A range of `unitCount` units. It may end after the current date, as "this month" does. */
export interface Period extends DateRange {
  unit: DateUnit;
  unitCount: number;
  /** Set for "last night", which is one date for sleep and another for the evening before. */
  isLastNight?: true;
}

const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };

/** A day that the target month lacks becomes that month's last day. */
export function addUnits(date: CalendarDate, unit: DateUnit, unitCount: number): CalendarDate {
  if (unit === 'day') return addCalendarDays(date, unitCount);
  if (unit === 'week') return addCalendarDays(date, unitCount * DAYS_PER_WEEK);
  const month = addCalendarMonths(getCalendarMonth(date), unitCount * MONTHS_PER_UNIT[unit]);
  const sameDay = `${month}${date.slice(7)}`;
  const lastDay = getMonthRange(month).to;
  return sameDay < lastDay ? sameDay : lastDay;
}

export function createPeriod(from: CalendarDate, unit: DateUnit, unitCount = 1): Period {
  return { from, to: addCalendarDays(addUnits(from, unit, unitCount), -1), unit, unitCount };
}

/** Returns the `unitCount` units that end on `to`. */
export function getTrailingPeriod(to: CalendarDate, unit: DateUnit, unitCount: number): Period {
  return { from: addUnits(addCalendarDays(to, 1), unit, -unitCount), to, unit, unitCount };
}

export function getPrecedingPeriod({ from, unit, unitCount }: Period): Period {
  return getTrailingPeriod(addCalendarDays(from, -1), unit, unitCount);
}

/** Returns the latest date on or before `date` that falls on `weekday`. */
export function getLatestWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(date, -((getWeekday(date) - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

function getUnitStart(unit: DateUnit, { currentDate, weekStartsOn }: DateContext): CalendarDate {
  if (unit === 'day') return currentDate;
  if (unit === 'week') return getLatestWeekday(currentDate, weekStartsOn);
  const elapsedMonthCount = (Number(currentDate.slice(5, 7)) - 1) % MONTHS_PER_UNIT[unit];
  return `${addCalendarMonths(getCalendarMonth(currentDate), -elapsedMonthCount)}-01`;
}

/** Returns the calendar unit that lies `offset` units from the current one. */
export function getCalendarPeriod(unit: DateUnit, offset: number, context: DateContext): Period {
  return createPeriod(addUnits(getUnitStart(unit, context), unit, offset), unit);
}

/**
 * Returns the `unit` that starts on the given day, or null for a date that does not exist. Without
 * `year`, it is the latest occurrence on or before `latestDate`. `month` starts at 1.
 */
export function getDatedPeriod(
  unit: DateUnit,
  { year, month, day = 1 }: { year?: number; month: number; day?: number },
  latestDate: CalendarDate,
): Period | null {
  const monthAndDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const latestYear = Number(latestDate.slice(0, 4)) - (monthAndDay > latestDate.slice(5) ? 1 : 0);
  const date = `${year ?? latestYear}-${monthAndDay}`;
  return calendarDateSchema.safeParse(date).success ? createPeriod(date, unit) : null;
}
