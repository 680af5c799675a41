import type { CalendarDate } from '~/domain/calendarDate';
import { resolveWallTime, toEpochMs, type Instant, type TimeOfDay } from '~/domain/instant';
import type { Clock } from '~/services/clock/Clock';

import type { Random } from './createRandom';

export interface SampleDay {
  date: CalendarDate;
  /** The UTC offset at noon, such as `+01:00`. */
  offset: string;
  isInFlare: boolean;
  /** False during the gaps in which the user logged nothing. */
  isLogged: boolean;
  isHighSodium: boolean;
}

export interface SampleContext {
  /** Every day of the diary, through the current date. */
  days: readonly SampleDay[];
  random: Random;
  clock: Clock;
}

export function getNoonOffset(date: CalendarDate, clock: Clock): string {
  return resolveWallTime({ date, time: '12:00' }, clock).slice(19);
}

export function toSampleInstant(day: SampleDay, time: TimeOfDay): Instant {
  return `${day.date}T${time}:00${day.offset}`;
}

/** Returns the `updatedAt` of a record that was written on `day`. */
export function getSampleUpdatedAt(day: SampleDay): number {
  return toEpochMs(toSampleInstant(day, '00:00'));
}
