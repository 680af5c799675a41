import { sortBy } from 'es-toolkit/array';

import {
  addCalendarDays,
  isDateInRange,
  MS_PER_DAY,
  MS_PER_HOUR,
  type CalendarDate,
  type DateRange,
} from '../calendarDate';
import type { TimeZone } from '../instant';
import type { DailyValue } from '../periods';
import { getLocalDate, getRangeInterval, type TimeInterval } from './healthValues';

/** A longer time awake starts another session. */
const MAX_SESSION_GAP_MS = 2 * MS_PER_HOUR;

interface SleepSession {
  endMs: number;
  asleepMs: number;
}

function hasPlausibleDuration({ startMs, endMs }: TimeInterval): boolean {
  return endMs > startMs && endMs - startMs <= MS_PER_DAY;
}

/** Time that several intervals cover counts once. */
function groupIntoSessions(asleepIntervals: readonly TimeInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const { startMs, endMs } of sortBy(asleepIntervals, ['startMs'])) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > MAX_SESSION_GAP_MS) {
      sessions.push({ endMs, asleepMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.asleepMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}

/** Returns the interval to query for `range`: a day wider at each end, as sessions span midnight. */
export function getSleepQueryInterval(range: DateRange, timeZone: TimeZone): TimeInterval {
  const paddedRange = { from: addCalendarDays(range.from, -1), to: addCalendarDays(range.to, 1) };
  return getRangeInterval(paddedRange, timeZone);
}

/** Returns the hours in the union of `asleepIntervals`, by the date on which each session ends. */
export function computeDailySleepHours(
  asleepIntervals: readonly TimeInterval[],
  range: DateRange,
  timeZone: TimeZone,
): DailyValue[] {
  const asleepMsByDate = new Map<CalendarDate, number>();
  for (const session of groupIntoSessions(asleepIntervals.filter(hasPlausibleDuration))) {
    const date = getLocalDate(session.endMs, timeZone);
    asleepMsByDate.set(date, (asleepMsByDate.get(date) ?? 0) + session.asleepMs);
  }
  return [...asleepMsByDate]
    .filter(([date]) => isDateInRange(date, range))
    .map(([date, asleepMs]) => ({ date, value: asleepMs / MS_PER_HOUR }));
}
