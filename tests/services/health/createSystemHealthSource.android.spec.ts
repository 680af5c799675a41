import * as healthConnect from 'react-native-health-connect';

import { createSystemHealthSource } from '~/services/health/createSystemHealthSource';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(healthConnect);
const { SdkAvailabilityStatus, SleepStageType } = healthConnect;
const source = createSystemHealthSource(
  createFakeClock('2027-03-17T09:41:00+01:00', 'Europe/Berlin'),
);
const RANGE = { from: '2027-03-16', to: '2027-03-17' };

/** The library has no constant for Health Connect's `STAGE_TYPE_AWAKE_IN_BED`. */
const AWAKE_IN_BED = 7;

/** `start` and `end` are `DDTHH:mm` in March 2027. Without `stage`, the session has no stages. */
function buildSleepSession(start: string, end: string, stage?: number) {
  const times = {
    startTime: new Date(`2027-03-${start}+01:00`).toISOString(),
    endTime: new Date(`2027-03-${end}+01:00`).toISOString(),
  };
  return { ...times, stages: stage === undefined ? [] : [{ ...times, stage }] };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['SDK_AVAILABLE', true],
  ['SDK_UNAVAILABLE', false],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', false],
] as const)('reports the availability for %s', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus[status]);

  expect(await source.isAvailable()).toBe(expected);
});

it('requests read access only, with history', async () => {
  await source.requestPermission();

  expect(library.requestPermission).toHaveBeenCalledWith(
    [
      'Steps',
      'SleepSession',
      'HeartRate',
      'HeartRateVariabilityRmssd',
      'BloodPressure',
      'Nutrition',
      'ReadHealthDataHistory',
    ].map((recordType) => ({ accessType: 'read', recordType })),
  );
});

it('initializes the client before it reads the permissions', async () => {
  library.getGrantedPermissions.mockResolvedValue([]);

  await source.listReadableTypes();

  expect(library.initialize.mock.invocationCallOrder[0]).toBeLessThan(
    library.getGrantedPermissions.mock.invocationCallOrder[0],
  );
});

it('lists only the types with a read permission', async () => {
  library.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'Nutrition' },
    { accessType: 'write', recordType: 'Steps' },
  ]);

  expect(await source.listReadableTypes()).toEqual(['sodium', 'caffeine']);
});

it('aggregates by day between local midnights, given in UTC', async () => {
  library.aggregateGroupByPeriod.mockResolvedValue([]);

  await source.readDailyValues('steps', RANGE);

  expect(library.aggregateGroupByPeriod).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2027-03-15T23:00:00.000Z',
      endTime: '2027-03-17T23:00:00.000Z',
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

it.each([
  ['steps', { COUNT_TOTAL: 6200 }, 6200],
  ['heartRate', { BPM_AVG: 71 }, 71],
  ['sodium', { SODIUM_TOTAL: { inGrams: 2.3, inMilligrams: 2300 } }, 2.3],
  ['caffeine', { CAFFEINE_TOTAL: { inGrams: 0.095, inMilligrams: 95 } }, 95],
] as const)('returns the %s aggregate in the stored unit', async (type, result, value) => {
  library.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-03-16T00:00', endTime: '2027-03-17T00:00', result },
  ]);

  expect(await source.readDailyValues(type, RANGE)).toEqual([{ date: '2027-03-16', value }]);
});

it.each([
  ['bpSys', 125],
  ['bpDia', 82],
] as const)('averages %s by local date', async (type, value) => {
  const buildRecord = (time: string, systolic: number, diastolic: number) => ({
    time,
    systolic: { inMillimetersOfMercury: systolic },
    diastolic: { inMillimetersOfMercury: diastolic },
  });
  library.readRecords.mockResolvedValue({
    records: [
      buildRecord('2027-03-16T23:30:00Z', 120, 80),
      buildRecord('2027-03-17T07:00:00Z', 130, 84),
    ],
  });

  expect(await source.readDailyValues(type, RANGE)).toEqual([{ date: '2027-03-17', value }]);
});

it('reads every page of records', async () => {
  const time = '2027-03-16T07:00:00Z';
  library.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken === 'second'
      ? { records: [{ time, heartRateVariabilityMillis: 50 }] }
      : { records: [{ time, heartRateVariabilityMillis: 30 }], pageToken: 'second' },
  );

  expect(await source.readDailyValues('hrv', RANGE)).toEqual([{ date: '2027-03-16', value: 40 }]);
});

it('edge case 20: overlapping asleep and in-bed sessions give 7 hours on the waking date', async () => {
  library.readRecords.mockResolvedValue({
    records: [
      buildSleepSession('16T23:00', '17T06:00', SleepStageType.LIGHT),
      buildSleepSession('16T23:30', '17T06:00'),
      buildSleepSession('16T22:30', '17T06:30', AWAKE_IN_BED),
    ],
  });

  expect(await source.readDailyValues('sleep', RANGE)).toEqual([{ date: '2027-03-17', value: 7 }]);
});

it('counts a session without stages as asleep', async () => {
  library.readRecords.mockResolvedValue({ records: [buildSleepSession('16T23:30', '17T06:00')] });

  expect(await source.readDailyValues('sleep', RANGE)).toEqual([
    { date: '2027-03-17', value: 6.5 },
  ]);
});
