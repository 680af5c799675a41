import type { CalendarDate } from '~/domain/calendarDate';
import { createInstant, getInstantDate, type Instant, type TimeZone } from '~/domain/instant';

/** The current time and the device's time zone. */
export interface Clock extends TimeZone {
  getNowMs(): number;
}

export function getCurrentInstant(clock: Clock): Instant {
  return createInstant(clock.getNowMs(), clock);
}

export function getCurrentDate(clock: Clock): CalendarDate {
  return getInstantDate(getCurrentInstant(clock));
}
