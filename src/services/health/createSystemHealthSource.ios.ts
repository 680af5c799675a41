import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type FilterForSamples,
  type QuantityTypeIdentifier,
  type UnitForIdentifier,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { DateRange } from '~/domain/calendarDate';
import { getLocalDate, getRangeInterval, type TimeInterval } from '~/domain/health/healthValues';
import { computeDailySleepHours, getSleepQueryInterval } from '~/domain/health/sleep';
import type { TimeZone } from '~/domain/instant';
import type { DailyValue } from '~/domain/periods';
import { HEALTH_TYPES, type HealthType } from '~/domain/records/healthSample';

import type { HealthSource } from './HealthSource';

const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

interface QuantityQuery {
  identifier: QuantityTypeIdentifier;
  statistic: 'cumulativeSum' | 'discreteAverage';
  /** Without it, HealthKit answers in the unit that the user prefers. */
  unit: UnitForIdentifier;
}

function defineQuery<T extends QuantityTypeIdentifier>(
  identifier: T,
  statistic: QuantityQuery['statistic'],
  unit: UnitForIdentifier<T>,
): QuantityQuery {
  return { identifier, statistic, unit };
}

const QUANTITY_QUERIES: Record<Exclude<HealthType, 'sleep'>, QuantityQuery> = {
  steps: defineQuery('HKQuantityTypeIdentifierStepCount', 'cumulativeSum', 'count'),
  heartRate: defineQuery('HKQuantityTypeIdentifierHeartRate', 'discreteAverage', 'count/min'),
  hrv: defineQuery('HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'discreteAverage', 'ms'),
  noise: defineQuery(
    'HKQuantityTypeIdentifierEnvironmentalAudioExposure',
    'discreteAverage',
    'dBASPL',
  ),
  bpSys: defineQuery('HKQuantityTypeIdentifierBloodPressureSystolic', 'discreteAverage', 'mmHg'),
  bpDia: defineQuery('HKQuantityTypeIdentifierBloodPressureDiastolic', 'discreteAverage', 'mmHg'),
  sodium: defineQuery('HKQuantityTypeIdentifierDietarySodium', 'cumulativeSum', 'g'),
  caffeine: defineQuery('HKQuantityTypeIdentifierDietaryCaffeine', 'cumulativeSum', 'mg'),
};

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const READ_REQUEST = {
  toRead: [SLEEP_IDENTIFIER, ...Object.values(QUANTITY_QUERIES).map((query) => query.identifier)],
} as const;

function createDateFilter({ startMs, endMs }: TimeInterval): FilterForSamples {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}

async function readSleepHours(range: DateRange, timeZone: TimeZone): Promise<DailyValue[]> {
  const samples = await queryCategorySamples(SLEEP_IDENTIFIER, {
    filter: createDateFilter(getSleepQueryInterval(range, timeZone)),
    limit: NO_LIMIT,
  });
  const asleepIntervals = samples
    .filter((sample) => ASLEEP_VALUES.includes(sample.value))
    .map((sample) => ({ startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() }));
  return computeDailySleepHours(asleepIntervals, range, timeZone);
}

/** A statistics query removes the overlap between sources, which a sum of samples would count. */
async function readDailyStatistics(
  { identifier, statistic, unit }: QuantityQuery,
  range: DateRange,
  timeZone: TimeZone,
): Promise<DailyValue[]> {
  const interval = getRangeInterval(range, timeZone);
  const days = await queryStatisticsCollectionForQuantity(
    identifier,
    [statistic],
    new Date(interval.startMs),
    { day: 1 },
    { unit, filter: createDateFilter(interval) },
  );
  return days.flatMap(({ startDate, sumQuantity, averageQuantity }) => {
    const result = statistic === 'cumulativeSum' ? sumQuantity : averageQuantity;
    if (!startDate || !result) return [];
    return { date: getLocalDate(startDate.getTime(), timeZone), value: result.quantity };
  });
}

export function createSystemHealthSource(timeZone: TimeZone): HealthSource {
  return {
    store: 'healthKit',
    isAvailable: () => isHealthDataAvailableAsync(),
    async requestPermission() {
      await requestAuthorization(READ_REQUEST);
    },
    // Querying a type that was never requested can crash the app.
    async listReadableTypes() {
      const status = await getRequestStatusForAuthorization(READ_REQUEST);
      return status === AuthorizationRequestStatus.unnecessary ? HEALTH_TYPES : [];
    },
    readDailyValues: (type, range) =>
      type === 'sleep'
        ? readSleepHours(range, timeZone)
        : readDailyStatistics(QUANTITY_QUERIES[type], range, timeZone),
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
