import { z } from 'zod';

/** `YYYY-MM-DD`. Dates compare correctly as strings. */
export type CalendarDate = string;

/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

export const calendarDateSchema = z.iso.date();

/** Returns the number of days since 1970-01-01. */
export function toDayIndex(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): CalendarDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(weekStartsOn: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (weekStartsOn + index) % DAYS_PER_WEEK,
  );
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function countDays(range: DateRange): number {
  return Math.max(0, toDayIndex(range.to) - toDayIndex(range.from) + 1);
}

export function listDates(range: DateRange): CalendarDate[] {
  const firstDayIndex = toDayIndex(range.from);
  return Array.from({ length: countDays(range) }, (_, index) =>
    fromDayIndex(firstDayIndex + index),
  );
}

/** Returns the range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: CalendarDate, dayCount: number): DateRange {
  return { from: addCalendarDays(lastDate, 1 - dayCount), to: lastDate };
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getCalendarMonth(firstDay.toISOString());
}

export function getMonthRange(month: CalendarMonth): DateRange {
  return { from: `${month}-01`, to: addCalendarDays(`${addCalendarMonths(month, 1)}-01`, -1) };
}
