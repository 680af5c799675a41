import { round } from 'es-toolkit/math';

import { addCalendarDays, type CalendarDate, type DateRange } from '../calendarDate';
import {
  createInstant,
  getInstantDate,
  resolveWallTime,
  toEpochMs,
  type Instant,
  type TimeZone,
} from '../instant';
import { MAX_AMOUNTS } from '../records/dailyLog';
import type { HealthStore, HealthType } from '../records/healthSample';
import { createDatedId } from '../records/recordTypes';

/** Epoch milliseconds. `endMs` is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

interface HealthMeasure {
  unit: string;
  fractionDigits: number;
  min: number;
  max: number;
}

/** Every `min` is above 0, because Health Connect reports a missing value as 0. */
export const HEALTH_MEASURES: Record<HealthType, HealthMeasure> = {
  steps: { unit: 'count', fractionDigits: 0, min: 1, max: 200_000 },
  sleep: { unit: 'h', fractionDigits: 2, min: 0.01, max: MAX_AMOUNTS.sleepHours },
  heartRate: { unit: 'bpm', fractionDigits: 0, min: 20, max: 250 },
  hrv: { unit: 'ms', fractionDigits: 0, min: 1, max: 500 },
  noise: { unit: 'dB', fractionDigits: 0, min: 1, max: 140 },
  bpSys: { unit: 'mmHg', fractionDigits: 0, min: 40, max: 300 },
  bpDia: { unit: 'mmHg', fractionDigits: 0, min: 20, max: 200 },
  sodium: { unit: 'g', fractionDigits: 3, min: 0.001, max: MAX_AMOUNTS.sodiumGrams },
  caffeine: { unit: 'mg', fractionDigits: 0, min: 1, max: MAX_AMOUNTS.caffeineMg },
};

/** False for NaN too. */
export function isPlausibleValue(type: HealthType, value: number): boolean {
  const { min, max } = HEALTH_MEASURES[type];
  return value >= min && value <= max;
}

export function roundHealthValue(type: HealthType, value: number): number {
  return round(value, HEALTH_MEASURES[type].fractionDigits);
}

export function createHealthSampleId(
  date: CalendarDate,
  type: HealthType,
  store: HealthStore,
): string {
  return createDatedId(date, `${type}_${store}`);
}

export function getLocalDate(epochMs: number, timeZone: TimeZone): CalendarDate {
  return getInstantDate(createInstant(epochMs, timeZone));
}

/** Returns the midnight that starts `range.from` and the one that ends `range.to`. */
export function getRangeBounds(
  range: DateRange,
  timeZone: TimeZone,
): { start: Instant; end: Instant } {
  return {
    start: resolveWallTime({ date: range.from, time: '00:00' }, timeZone),
    end: resolveWallTime({ date: addCalendarDays(range.to, 1), time: '00:00' }, timeZone),
  };
}

export function getRangeInterval(range: DateRange, timeZone: TimeZone): TimeInterval {
  const { start, end } = getRangeBounds(range, timeZone);
  return { startMs: toEpochMs(start), endMs: toEpochMs(end) };
}
