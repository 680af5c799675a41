import { z } from 'zod';

import { MS_PER_DAY, MS_PER_MINUTE, type CalendarDate } from './calendarDate';

/**
 * An ISO timestamp with the UTC offset at which it was recorded: `2027-01-11T22:00:00+01:00`.
 * Order and subtract instants through `toEpochMs`, never as strings.
 */
export type Instant = string;

/** `HH:mm`, 24-hour. */
export type TimeOfDay = string;

export interface WallTime {
  date: CalendarDate;
  time: TimeOfDay;
}

export interface TimeZone {
  /** Returns the minutes east of UTC that apply at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export const instantSchema = z.iso.datetime({ offset: true });
export const timeOfDaySchema = z.iso.time({ precision: -1 });

export function toEpochMs(instant: Instant): number {
  return Date.parse(instant);
}

export function getInstantDate(instant: Instant): CalendarDate {
  return instant.slice(0, 10);
}

export function getInstantTime(instant: Instant): TimeOfDay {
  return instant.slice(11, 16);
}

export function getWallTime(instant: Instant): WallTime {
  return { date: getInstantDate(instant), time: getInstantTime(instant) };
}

export function compareInstants(first: Instant, second: Instant): number {
  return toEpochMs(first) - toEpochMs(second);
}

/** Returns the epoch value that `wallTime` has in UTC. */
export function toUtcEpochMs({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMinutes(instant: Instant): number {
  return Math.round((Date.parse(`${instant.slice(0, 19)}Z`) - toEpochMs(instant)) / MS_PER_MINUTE);
}

function formatOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString();
  return `${offsetMinutes < 0 ? '-' : '+'}${getInstantTime(hoursAndMinutes)}`;
}

/** Returns the instant at `epochMs`, truncated to seconds, with the offset of `timeZone`. */
export function createInstant(epochMs: number, timeZone: TimeZone): Instant {
  const offsetMinutes = timeZone.getUtcOffsetMinutes(epochMs);
  const wallClock = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  return `${wallClock}${formatOffset(offsetMinutes)}`;
}

/**
 * Returns the instant at which the clocks of `timeZone` show `wallTime`. A repeated time resolves
 * to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function resolveWallTime(wallTime: WallTime, timeZone: TimeZone): Instant {
  const utcEpochMs = toUtcEpochMs(wallTime);
  const earlierOffset = timeZone.getUtcOffsetMinutes(utcEpochMs - MS_PER_DAY);
  const laterOffset = timeZone.getUtcOffsetMinutes(utcEpochMs + MS_PER_DAY);
  const offsetMinutes =
    [earlierOffset, laterOffset].find(
      (offset) => timeZone.getUtcOffsetMinutes(utcEpochMs - offset * MS_PER_MINUTE) === offset,
    ) ?? earlierOffset;
  return createInstant(utcEpochMs - offsetMinutes * MS_PER_MINUTE, timeZone);
}

/** Returns `deviceZone` if it had the offset of `instant` at that time, else that fixed offset. */
function getRecordingZone(instant: Instant, deviceZone: TimeZone): TimeZone {
  const offsetMinutes = getOffsetMinutes(instant);
  return deviceZone.getUtcOffsetMinutes(toEpochMs(instant)) === offsetMinutes
    ? deviceZone
    : { getUtcOffsetMinutes: () => offsetMinutes };
}

/** Returns `instant` moved to `wallTime` in the zone in which it was recorded. */
export function editInstant(instant: Instant, wallTime: WallTime, deviceZone: TimeZone): Instant {
  const isUnchanged =
    wallTime.date === getInstantDate(instant) && wallTime.time === getInstantTime(instant);
  return isUnchanged ? instant : resolveWallTime(wallTime, getRecordingZone(instant, deviceZone));
}

/** Returns `instant` moved by `deltaMs` in the zone in which it was recorded. */
export function shiftInstant(instant: Instant, deltaMs: number, deviceZone: TimeZone): Instant {
  return createInstant(toEpochMs(instant) + deltaMs, getRecordingZone(instant, deviceZone));
}
