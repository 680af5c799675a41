import { groupBy, uniq } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type AggregateResult,
  type AggregateResultRecordType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { DateRange } from '~/domain/calendarDate';
import { getLocalDate, getRangeInterval, type TimeInterval } from '~/domain/health/healthValues';
import { computeDailySleepHours, getSleepQueryInterval } from '~/domain/health/sleep';
import type { TimeZone } from '~/domain/instant';
import type { DailyValue } from '~/domain/periods';
import { HEALTH_TYPES, type HealthType } from '~/domain/records/healthSample';

import type { HealthSource } from './HealthSource';

interface Reader {
  recordType: RecordType;
  readValues(range: DateRange, timeZone: TimeZone): Promise<DailyValue[]>;
}

const ASLEEP_STAGES: number[] = [
  SleepStageType.UNKNOWN,
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

function createTimeRangeFilter({ startMs, endMs }: TimeInterval) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
}

async function readAllPages<T extends RecordType>(recordType: T, interval: TimeInterval) {
  const timeRangeFilter = createTimeRangeFilter(interval);
  const records: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Only an aggregation removes the overlap between the steps of a phone and of a watch. */
function createAggregateReader<T extends AggregateResultRecordType>(
  recordType: T,
  getValue: (result: AggregateResult<T>) => number,
): Reader {
  return {
    recordType,
    async readValues(range, timeZone) {
      const days = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: createTimeRangeFilter(getRangeInterval(range, timeZone)),
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      // `startTime` is a local time without an offset, such as `2027-03-17T00:00`.
      return days.map((day) => ({ date: day.startTime.slice(0, 10), value: getValue(day.result) }));
    },
  };
}

/** HRV has no aggregation, and some Android 14 phones reject that of blood pressure. */
function createMeanReader<T extends 'BloodPressure' | 'HeartRateVariabilityRmssd'>(
  recordType: T,
  getValue: (record: RecordResult<T>) => number,
): Reader {
  return {
    recordType,
    async readValues(range, timeZone) {
      const records = await readAllPages(recordType, getRangeInterval(range, timeZone));
      const recordsByDate = groupBy(records, ({ time }) =>
        getLocalDate(Date.parse(time), timeZone),
      );
      return Object.entries(recordsByDate).map(([date, dayRecords]) => ({
        date,
        value: meanBy(dayRecords, getValue),
      }));
    },
  };
}

/** A session without stages counts as asleep throughout. */
function listAsleepIntervals(session: RecordResult<'SleepSession'>): TimeInterval[] {
  const periods = session.stages?.length
    ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    : [session];
  return periods.map(({ startTime, endTime }) => ({
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  }));
}

async function readSleepHours(range: DateRange, timeZone: TimeZone): Promise<DailyValue[]> {
  const sessions = await readAllPages('SleepSession', getSleepQueryInterval(range, timeZone));
  return computeDailySleepHours(sessions.flatMap(listAsleepIntervals), range, timeZone);
}

/** Health Connect has no type for noise. */
const READERS: Partial<Record<HealthType, Reader>> = {
  steps: createAggregateReader('Steps', (result) => result.COUNT_TOTAL),
  sleep: { recordType: 'SleepSession', readValues: readSleepHours },
  heartRate: createAggregateReader('HeartRate', (result) => result.BPM_AVG),
  hrv: createMeanReader('HeartRateVariabilityRmssd', (record) => record.heartRateVariabilityMillis),
  bpSys: createMeanReader('BloodPressure', (record) => record.systolic.inMillimetersOfMercury),
  bpDia: createMeanReader('BloodPressure', (record) => record.diastolic.inMillimetersOfMercury),
  sodium: createAggregateReader('Nutrition', (result) => result.SODIUM_TOTAL.inGrams),
  caffeine: createAggregateReader('Nutrition', (result) => result.CAFFEINE_TOTAL.inMilligrams),
};

export function createSystemHealthSource(timeZone: TimeZone): HealthSource {
  return {
    store: 'healthConnect',
    isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
    async requestPermission() {
      await initialize();
      const recordTypes = uniq(Object.values(READERS).map((reader) => reader.recordType));
      await requestPermission([
        ...recordTypes.map((recordType) => ({ accessType: 'read', recordType }) as const),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]);
    },
    async listReadableTypes() {
      await initialize();
      const permissions = await getGrantedPermissions();
      return HEALTH_TYPES.filter((type) =>
        permissions.some(
          ({ accessType, recordType }) =>
            accessType === 'read' && recordType === READERS[type]?.recordType,
        ),
      );
    },
    readDailyValues: async (type, range) => READERS[type]?.readValues(range, timeZone) ?? [],
    openSettings: async () => openHealthConnectSettings(),
  };
}
