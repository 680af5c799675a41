import { maxBy, minBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';

import type { FactorDay } from './analyzeFactor';
import { MS_PER_HOUR, toDayIndex, type CalendarDate } from './calendarDate';
import { compareInstants, getInstantDate } from './instant';
import type { CoarseLocation, WeatherSample } from './records/weatherSample';

export const PRESSURE_DROP_MIN_HPA = 5;

const TREND_INTERVAL_MS = 3 * MS_PER_HOUR;
const TREND_TOLERANCE_MS = MS_PER_HOUR;
const LEVEL_TREND_MAX_HPA = 1;

export type PressureSample = Pick<WeatherSample, 'observedAt' | 'pressureHpa'>;

/** Samples without a `location` count as being from one place. */
type LocatedSample = PressureSample & { location?: CoarseLocation };

export interface PressureDay {
  date: CalendarDate;
  meanHpa: number;
  /** The previous day's mean minus `meanHpa`, rounded to 0.1. Null without a comparable day. */
  dropHpa: number | null;
}

export interface PressureTrend {
  direction: 'rising' | 'falling' | 'level';
  /** Rounded to 0.1; negative when the pressure fell. */
  changeHpa: number;
}

export function isSameLocation(first?: CoarseLocation, second?: CoarseLocation): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

export function isPressureDrop({ dropHpa }: PressureDay): boolean {
  return dropHpa !== null && dropHpa >= PRESSURE_DROP_MIN_HPA;
}

/** The samples of one date and location. */
interface DailySum {
  date: CalendarDate;
  location: CoarseLocation | undefined;
  sampleCount: number;
  sumHpa: number;
}

/** Returns, for each date, one sum for each of its locations. */
function sumByDate(samples: readonly LocatedSample[]): Map<CalendarDate, DailySum[]> {
  const sumsByDate = new Map<CalendarDate, DailySum[]>();

  function findOrCreateSum(date: CalendarDate, location: DailySum['location']): DailySum {
    const sums = sumsByDate.get(date) ?? [];
    const existingSum = sums.find((sum) => isSameLocation(sum.location, location));
    if (existingSum) return existingSum;
    const newSum = { date, location, sampleCount: 0, sumHpa: 0 };
    sums.push(newSum);
    sumsByDate.set(date, sums);
    return newSum;
  }

  let sum: DailySum | undefined;
  samples.forEach(({ observedAt, location, pressureHpa }) => {
    // Consecutive samples usually share a sum, which saves most lookups.
    if (!sum || !observedAt.startsWith(sum.date) || !isSameLocation(sum.location, location)) {
      sum = findOrCreateSum(getInstantDate(observedAt), location);
    }
    sum.sampleCount += 1;
    sum.sumHpa += pressureHpa;
  });
  return sumsByDate;
}

/**
 * Returns daily means in date order. They never combine locations, since 40 m of altitude equals
 * about 5 hPa: a day uses its most sampled location, and is compared only with the same one.
 */
export function listPressureDays(samples: readonly LocatedSample[]): PressureDay[] {
  const sumsByDate = sumByDate(samples);
  const days: PressureDay[] = [];
  let previous: { dayIndex: number; location: DailySum['location']; meanHpa: number } | undefined;
  for (const date of [...sumsByDate.keys()].sort()) {
    const sum = maxBy(sumsByDate.get(date) ?? [], ({ sampleCount }) => sampleCount);
    if (!sum) continue;
    const dayIndex = toDayIndex(date);
    const meanHpa = sum.sumHpa / sum.sampleCount;
    const dropHpa =
      previous?.dayIndex === dayIndex - 1 && isSameLocation(previous.location, sum.location)
        ? round(previous.meanHpa - meanHpa, 1)
        : null;
    days.push({ date, meanHpa, dropHpa });
    previous = { dayIndex, location: sum.location, meanHpa };
  }
  return days;
}

/** Returns each date that is comparable with the day before, and whether its mean dropped. */
export function findPressureDropDays(samples: readonly LocatedSample[]): FactorDay[] {
  return listPressureDays(samples)
    .filter(({ dropHpa }) => dropHpa !== null)
    .map((day) => ({ date: day.date, isInBucket: isPressureDrop(day) }));
}

/** Compares `latest` with the sample nearest to 3 hours before it. Null without one 2–4 hours old. */
export function computePressureTrend(
  latest: PressureSample,
  samples: readonly PressureSample[],
): PressureTrend | null {
  const getErrorMs = ({ observedAt }: PressureSample) =>
    Math.abs(compareInstants(latest.observedAt, observedAt) - TREND_INTERVAL_MS);
  const reference = minBy(samples, getErrorMs);
  if (!reference || getErrorMs(reference) > TREND_TOLERANCE_MS) return null;
  const changeHpa = round(latest.pressureHpa - reference.pressureHpa, 1);
  if (Math.abs(changeHpa) <= LEVEL_TREND_MAX_HPA) return { direction: 'level', changeHpa };
  return { direction: changeHpa > 0 ? 'rising' : 'falling', changeHpa };
}
