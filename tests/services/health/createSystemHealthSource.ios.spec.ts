import * as healthKit from '@kingstinct/react-native-healthkit';

import { HEALTH_TYPES } from '~/domain/records/healthSample';
import { createSystemHealthSource } from '~/services/health/createSystemHealthSource';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const library = jest.mocked(healthKit);
const { AuthorizationRequestStatus, CategoryValueSleepAnalysis: Sleep } = healthKit;
const source = createSystemHealthSource(
  createFakeClock('2027-03-17T09:41:00+01:00', 'Europe/Berlin'),
);
const RANGE = { from: '2027-03-16', to: '2027-03-17' };
const MIDNIGHT = new Date('2027-03-16T00:00:00+01:00');

/** `start` and `end` are `DDTHH:mm` in March 2027. */
function buildSleepSample(value: healthKit.CategoryValueSleepAnalysis, start: string, end: string) {
  return {
    value,
    startDate: new Date(`2027-03-${start}+01:00`),
    endDate: new Date(`2027-03-${end}+01:00`),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.queryCategorySamples.mockResolvedValue([]);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

it('requests read access to exactly the types that it queries', async () => {
  await source.requestPermission();
  await Promise.all(HEALTH_TYPES.map((type) => source.readDailyValues(type, RANGE)));

  const queriedIdentifiers = [
    ...library.queryCategorySamples.mock.calls,
    ...library.queryStatisticsCollectionForQuantity.mock.calls,
  ].map(([identifier]) => identifier);
  expect(library.requestAuthorization).toHaveBeenCalledWith({ toRead: queriedIdentifiers });
});

it.each([
  ['shouldRequest', []],
  ['unknown', []],
  ['unnecessary', HEALTH_TYPES],
] as const)('lists the readable types when the request status is %s', async (status, expected) => {
  library.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus[status]);

  expect(await source.listReadableTypes()).toEqual(expected);
});

it('is unavailable on a device without HealthKit', async () => {
  library.isHealthDataAvailableAsync.mockResolvedValue(false);

  expect(await source.isAvailable()).toBe(false);
});

it.each([
  ['steps', 'StepCount', 'cumulativeSum', 'count'],
  ['heartRate', 'HeartRate', 'discreteAverage', 'count/min'],
  ['hrv', 'HeartRateVariabilitySDNN', 'discreteAverage', 'ms'],
  ['noise', 'EnvironmentalAudioExposure', 'discreteAverage', 'dBASPL'],
  ['bpSys', 'BloodPressureSystolic', 'discreteAverage', 'mmHg'],
  ['bpDia', 'BloodPressureDiastolic', 'discreteAverage', 'mmHg'],
  ['sodium', 'DietarySodium', 'cumulativeSum', 'g'],
  ['caffeine', 'DietaryCaffeine', 'cumulativeSum', 'mg'],
] as const)(
  'queries %s by local day with an explicit unit',
  async (type, name, statistic, unit) => {
    await source.readDailyValues(type, RANGE);

    const date = { startDate: MIDNIGHT, endDate: new Date('2027-03-18T00:00:00+01:00') };
    expect(library.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      `HKQuantityTypeIdentifier${name}`,
      [statistic],
      MIDNIGHT,
      { day: 1 },
      { unit, filter: { date } },
    );
  },
);

it.each([
  ['steps', 'sumQuantity'],
  ['heartRate', 'averageQuantity'],
] as const)('returns %s from %s, on the local date', async (type, field) => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: MIDNIGHT, [field]: { quantity: 70, unit: '' }, sources: [] },
  ]);

  expect(await source.readDailyValues(type, RANGE)).toEqual([{ date: '2027-03-16', value: 70 }]);
});

it('omits a day without a quantity', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: MIDNIGHT, sources: [] },
  ]);

  expect(await source.readDailyValues('caffeine', RANGE)).toEqual([]);
});

it('edge case 20: overlapping asleep and in-bed samples give 7 hours on the waking date', async () => {
  library.queryCategorySamples.mockResolvedValue([
    buildSleepSample(Sleep.asleepCore, '16T23:00', '17T06:00'),
    buildSleepSample(Sleep.asleepUnspecified, '16T23:30', '17T06:00'),
    buildSleepSample(Sleep.inBed, '16T22:30', '17T06:30'),
  ]);

  expect(await source.readDailyValues('sleep', RANGE)).toEqual([{ date: '2027-03-17', value: 7 }]);
});

it('excludes time awake between sleep stages', async () => {
  library.queryCategorySamples.mockResolvedValue([
    buildSleepSample(Sleep.asleepDeep, '16T23:00', '17T02:00'),
    buildSleepSample(Sleep.awake, '17T02:00', '17T03:00'),
    buildSleepSample(Sleep.asleepREM, '17T03:00', '17T06:00'),
  ]);

  expect(await source.readDailyValues('sleep', RANGE)).toEqual([{ date: '2027-03-17', value: 6 }]);
});
