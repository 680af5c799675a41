import { groupBy, maxBy, minBy } from 'es-toolkit/array';
import { meanBy, round } from 'es-toolkit/math';

import type { FactorDay } from './analyzeFactor';
import { MS_PER_HOUR, toDayIndex, type CalendarDate } from './calendarDate';
import { compareInstants, getInstantDate } from './instant';
import type { CoarseLocation, WeatherSample } from './records/weatherSample';

export const PRESSURE_DROP_MIN_HPA = 5;

const TREND_INTERVAL_MS = 3 * MS_PER_HOUR;
const TREND_TOLERANCE_MS = MS_PER_HOUR;
const LEVEL_TREND_MAX_HPA = 1;

export type PressureSample = Pick<WeatherSample, 'observedAt' | 'pressureHpa'>;
type LocatedSample = PressureSample & Pick<WeatherSample, 'location'>;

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

export function isSameLocation(first: CoarseLocation, second: CoarseLocation): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function isPressureDrop({ dropHpa }: PressureDay): boolean {
  return dropHpa !== null && dropHpa >= PRESSURE_DROP_MIN_HPA;
}

/** Returns each date that has samples, with those samples, in date order. */
function groupByDate<Sample extends PressureSample>(samples: readonly Sample[]) {
  const samplesByDate = groupBy(samples, ({ observedAt }) => getInstantDate(observedAt));
  return Object.keys(samplesByDate)
    .sort()
    .map((date) => ({ date, samples: samplesByDate[date] ?? [] }));
}

function compareConsecutiveDays(
  groups: readonly { date: CalendarDate; samples: readonly PressureSample[] }[],
): PressureDay[] {
  const days = groups.map(({ date, samples }) => ({
    date,
    dayIndex: toDayIndex(date),
    meanHpa: meanBy(samples, ({ pressureHpa }) => pressureHpa),
  }));
  return days.map(({ date, dayIndex, meanHpa }, index) => {
    const previousDay = days[index - 1];
    const isConsecutive = previousDay?.dayIndex === dayIndex - 1;
    return {
      date,
      meanHpa,
      dropHpa: isConsecutive ? round(previousDay.meanHpa - meanHpa, 1) : null,
    };
  });
}

/** Returns the daily means of `samples` from one location, in date order. */
export function listPressureDays(samples: readonly PressureSample[]): PressureDay[] {
  return compareConsecutiveDays(groupByDate(samples));
}

function selectMostSampledLocation(samples: LocatedSample[]): LocatedSample[] {
  const firstLocation = samples[0]?.location;
  if (firstLocation && samples.every(({ location }) => isSameLocation(location, firstLocation))) {
    return samples;
  }
  const samplesByLocation = groupBy(samples, ({ location }) => `${location.lat},${location.lon}`);
  return maxBy(Object.values(samplesByLocation), (group) => group.length) ?? [];
}

/**
 * Returns daily means that never combine locations, since 40 m of altitude equals about 5 hPa.
 * A day uses its most sampled location, and has no `dropHpa` if the previous day's differs.
 */
export function listLocalPressureDays(samples: readonly LocatedSample[]): PressureDay[] {
  const groups = groupByDate(samples).map((group) => ({
    date: group.date,
    samples: selectMostSampledLocation(group.samples),
  }));
  const locations = groups.map((group) => group.samples[0]?.location);
  return compareConsecutiveDays(groups).map((day, index) => {
    const location = locations[index];
    const previousLocation = locations[index - 1];
    const isComparable = location && previousLocation && isSameLocation(location, previousLocation);
    return isComparable ? day : { ...day, dropHpa: null };
  });
}

export function toPressureFactorDays(days: readonly PressureDay[]): FactorDay[] {
  return days
    .filter(({ dropHpa }) => dropHpa !== null)
    .map((day) => ({ date: day.date, isInBucket: isPressureDrop(day) }));
}

/** Returns each date that has samples on it and on the day before, and whether its mean dropped. */
export function findPressureDropDays(samples: readonly PressureSample[]): FactorDay[] {
  return toPressureFactorDays(listPressureDays(samples));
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
