import type { FactorDay } from '~/domain/analyzeFactor';
import { addCalendarDays, type CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { findPressureDropDays } from '~/domain/pressure';
import type { DailyLog, SodiumLevel } from '~/domain/records/dailyLog';
import type { EarCheck } from '~/domain/records/earCheck';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { listObservations } from '~/domain/records/weatherSample';
import { getSodiumLevel } from '~/domain/sodium';

const HIGH_STRESS_MIN = 4;
const HIGH_CAFFEINE_MIN_MG = 200;
const SHORT_SLEEP_BELOW_HOURS = 6;
const LOW_WATER_BELOW_LITRES = 1.5;
const HIGH_MUFFLED_MIN = 5;

export const FACTOR_IDS = [
  'highSodium',
  'moderateSodium',
  'lowSodium',
  'highStress',
  'highCaffeine',
  'alcohol',
  'shortSleep',
  'lowWater',
  'muffledHearing',
  'pressureDrop',
] as const;
export type FactorId = (typeof FACTOR_IDS)[number];

export const FACTOR_RECORD_TYPES = ['dailyLogs', 'earChecks', 'weatherSamples'] as const;
export type FactorRecords = Pick<DiaryRecords, (typeof FACTOR_RECORD_TYPES)[number]>;

/** Leaves out each log for which `getValue` returns null. */
function classifyLogs<Value>(
  logs: readonly DailyLog[],
  getValue: (log: DailyLog) => Value | null,
  isInBucket: (value: Value) => boolean,
): FactorDay[] {
  const factorDays: FactorDay[] = [];
  logs.forEach((log) => {
    const value = getValue(log);
    if (value !== null) factorDays.push({ date: log.date, isInBucket: isInBucket(value) });
  });
  return factorDays;
}

function classifySodium(logs: readonly DailyLog[], bucketLevel: SodiumLevel): FactorDay[] {
  return classifyLogs(logs, getSodiumLevel, (level) => level === bucketLevel);
}

/** Sleep is logged on the waking date. Dating it a day earlier makes that date an outcome day. */
function classifySleep(logs: readonly DailyLog[]): FactorDay[] {
  return classifyLogs(
    logs,
    (log) => log.sleepHours,
    (hours) => hours < SHORT_SLEEP_BELOW_HOURS,
  ).map(({ date, isInBucket }) => ({ date: addCalendarDays(date, -1), isInBucket }));
}

function classifyMuffledHearing(earChecks: readonly EarCheck[]): FactorDay[] {
  const maxRatingByDate = new Map<CalendarDate, number>();
  for (const { takenAt, muffled } of earChecks) {
    const date = getInstantDate(takenAt);
    maxRatingByDate.set(date, Math.max(muffled, maxRatingByDate.get(date) ?? 0));
  }
  return [...maxRatingByDate].map(([date, rating]) => ({
    date,
    isInBucket: rating >= HIGH_MUFFLED_MIN,
  }));
}

/** Returns, for each factor, the days on which it has a value. */
export function listFactorDays({
  dailyLogs,
  earChecks,
  weatherSamples,
}: FactorRecords): Record<FactorId, FactorDay[]> {
  return {
    highSodium: classifySodium(dailyLogs, 'high'),
    moderateSodium: classifySodium(dailyLogs, 'moderate'),
    lowSodium: classifySodium(dailyLogs, 'low'),
    highStress: classifyLogs(
      dailyLogs,
      (log) => log.stress,
      (stress) => stress >= HIGH_STRESS_MIN,
    ),
    highCaffeine: classifyLogs(
      dailyLogs,
      (log) => log.caffeineMg,
      (milligrams) => milligrams >= HIGH_CAFFEINE_MIN_MG,
    ),
    alcohol: classifyLogs(
      dailyLogs,
      (log) => log.alcoholDrinks,
      (drinks) => drinks > 0,
    ),
    shortSleep: classifySleep(dailyLogs),
    lowWater: classifyLogs(
      dailyLogs,
      (log) => log.waterL,
      (litres) => litres < LOW_WATER_BELOW_LITRES,
    ),
    muffledHearing: classifyMuffledHearing(earChecks),
    pressureDrop: findPressureDropDays(listObservations(weatherSamples)),
  };
}
