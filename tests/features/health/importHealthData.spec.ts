import { MS_PER_DAY } from '~/domain/calendarDate';
import { billingEntitlementValue } from '~/features/entitlement/tier';
import { getImportState, isHealthEnabledValue } from '~/features/health/healthState';
import { importHealthData, SOURCE_TIMEOUT_MS } from '~/features/health/importHealthData';
import { createRuntime } from '~/state/runtime';

import { readStoredRecords } from '../../support/createTestDevice';
import { createHealthDevice } from '../../support/healthData';

const STEPS = { type: 'steps', date: '2027-03-16', value: 6200 };
const SLEEP = { type: 'sleep', date: '2027-03-17', value: 7 };

function createHealthRuntime(values, options) {
  return createRuntime(createHealthDevice(values, options));
}

function listStoredValues(runtime) {
  return readStoredRecords(runtime.services, 'healthSamples').map(({ id, type, value }) => ({
    type,
    date: id.slice(0, 10),
    value,
  }));
}

function getStatus(runtime) {
  return getImportState(runtime).getState().status;
}

/** Makes the reads for which `isAffected(type, range)` is true call `readInstead`. */
function replaceReads({ services: { healthSource } }, isAffected, readInstead) {
  const { readDailyValues } = healthSource;
  healthSource.readDailyValues = (type, range) =>
    isAffected(type, range) ? readInstead() : readDailyValues(type, range);
}

beforeEach(() => jest.useFakeTimers());

describe('importHealthData', () => {
  it('stores one sample for each date and type', async () => {
    const runtime = createHealthRuntime([STEPS]);

    await importHealthData(runtime);

    expect(readStoredRecords(runtime.services, 'healthSamples')).toMatchObject([
      {
        id: '2027-03-16_steps_healthKit',
        value: 6200,
        unit: 'count',
        start: '2027-03-16T00:00:00+01:00',
        end: '2027-03-17T00:00:00+01:00',
      },
    ]);
  });

  it('writes nothing when no value changed', async () => {
    const runtime = createHealthRuntime([STEPS, { ...SLEEP, value: 7.123456 }], { tier: 'pro' });
    await importHealthData(runtime);
    const setString = jest.spyOn(runtime.services.storage, 'setString');

    await importHealthData(runtime);

    expect(setString).not.toHaveBeenCalled();
  });

  it('replaces a value that changed', async () => {
    const runtime = createHealthRuntime([STEPS]);
    await importHealthData(runtime);
    runtime.services.healthSource.setValues([{ ...STEPS, value: 9000 }]);

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual([{ ...STEPS, value: 9000 }]);
  });

  it('reads nothing while health data is turned off', async () => {
    const runtime = createHealthRuntime([STEPS]);
    runtime.diary.setDeviceValue(isHealthEnabledValue, false);
    const readDailyValues = jest.spyOn(runtime.services.healthSource, 'readDailyValues');

    await importHealthData(runtime);

    expect(readDailyValues).not.toHaveBeenCalled();
  });

  it('keeps the stored values after the permission is revoked', async () => {
    const runtime = createHealthRuntime([STEPS]);
    await importHealthData(runtime);
    runtime.services.healthSource.setPermission('denied');

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual([STEPS]);
  });

  it.each([
    ['connected', {}],
    ['empty', { permission: 'denied' }],
    ['denied', { permission: 'denied', flags: ['health-connect'] }],
    ['unavailable', { flags: ['health-unavailable'] }],
    ['readFailed', { flags: ['health-fails'] }],
  ])('reports %s for %j', async (expectedStatus, options) => {
    const runtime = createHealthRuntime([STEPS], options);

    await importHealthData(runtime);

    expect(getStatus(runtime)).toBe(expectedStatus);
  });

  it('reports a failed write', async () => {
    const runtime = createHealthRuntime([STEPS]);
    runtime.services.storage.failWritesAfter(0);

    await importHealthData(runtime);

    expect(getStatus(runtime)).toBe('saveFailed');
  });

  it('writes nothing back after the diary is deleted during a read', async () => {
    const runtime = createHealthRuntime([], { tier: 'pro' });
    replaceReads(
      runtime,
      (type) => type === 'steps',
      async () => {
        runtime.diary.clearAll();
        return [STEPS];
      },
    );

    await importHealthData(runtime);

    expect(runtime.services.storage.listPartitions()).toEqual([]);
  });

  it('discards a slow read once a later import has begun', async () => {
    const runtime = createHealthRuntime([STEPS]);
    const staleRead = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, [{ ...STEPS, value: 10 }]));
    const isFirstStepsRead = jest.fn(() => false).mockReturnValueOnce(true);
    replaceReads(runtime, (type) => type === 'steps' && isFirstStepsRead(), staleRead);
    void importHealthData(runtime);
    await jest.advanceTimersByTimeAsync(0);

    await importHealthData(runtime);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listStoredValues(runtime)).toEqual([STEPS]);
  });
});

describe('a faulty source', () => {
  it.each([
    ['sleep', 30],
    ['sleep', -1],
    ['caffeine', 0],
    ['steps', NaN],
    ['steps', Infinity],
    ['heartRate', 900],
    ['sodium', 2300],
  ])('cannot store a %s value of %d', async (type, value) => {
    const runtime = createHealthRuntime([{ type, date: '2027-03-16', value }]);

    await importHealthData(runtime);

    expect(runtime.diary.listIds('healthSamples')).toEqual([]);
  });

  it.each(['2027-03-18', '2027-02-30', ''])('cannot store a value dated "%s"', async (date) => {
    const runtime = createHealthRuntime([]);
    replaceReads(
      runtime,
      (type) => type === 'steps',
      async () => [{ date, value: 5000 }],
    );

    await importHealthData(runtime);

    expect(runtime.diary.listIds('healthSamples')).toEqual([]);
  });

  it('does not delay the other types when one hangs', async () => {
    const runtime = createHealthRuntime([STEPS, SLEEP]);
    replaceReads(
      runtime,
      (type) => type === 'steps',
      () => new Promise(() => {}),
    );

    void importHealthData(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(listStoredValues(runtime)).toEqual([SLEEP]);
  });

  it('is reported after the timeout', async () => {
    const runtime = createHealthRuntime([STEPS], { flags: ['health-hangs'] });

    void importHealthData(runtime);
    await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);

    expect(getStatus(runtime)).toBe('readFailed');
  });
});

describe('the history import', () => {
  const OLD_STEPS = ['2025-06-01', '2026-06-01', '2027-02-15'].map((date) => ({ ...STEPS, date }));

  it('is limited to 30 days on the free tier', async () => {
    const oldestFreeSteps = { ...STEPS, date: '2027-02-16' };
    const runtime = createHealthRuntime([...OLD_STEPS, oldestFreeSteps]);

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual([oldestFreeSteps]);
  });

  it('reads every year after an upgrade', async () => {
    const runtime = createHealthRuntime(OLD_STEPS);
    await importHealthData(runtime);
    runtime.diary.setDeviceValue(billingEntitlementValue, {
      isPro: true,
      productId: null,
      expiresAt: null,
    });

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual(OLD_STEPS);
  });

  it('is not repeated once it has finished', async () => {
    const runtime = createHealthRuntime([...OLD_STEPS, STEPS], { tier: 'pro' });
    await importHealthData(runtime);
    const readDailyValues = jest.spyOn(runtime.services.healthSource, 'readDailyValues');

    await importHealthData(runtime);

    expect(readDailyValues.mock.calls.filter(([type]) => type === 'steps')).toEqual([
      ['steps', { from: '2027-02-16', to: '2027-03-17' }],
    ]);
  });

  it('runs again once a hidden denial is lifted', async () => {
    const runtime = createHealthRuntime(OLD_STEPS, { tier: 'pro', permission: 'denied' });
    await importHealthData(runtime);
    runtime.services.healthSource.setPermission('granted');

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual(OLD_STEPS);
  });

  it('fills the gap after the app stayed closed for 90 days', async () => {
    const laterSteps = { ...STEPS, date: '2027-04-01' };
    const runtime = createHealthRuntime([STEPS, laterSteps], { tier: 'pro' });
    await importHealthData(runtime);
    runtime.services.clock.advanceBy(90 * MS_PER_DAY);

    await importHealthData(runtime);

    expect(listStoredValues(runtime)).toEqual([STEPS, laterSteps]);
  });

  it('is reported separately when only it fails', async () => {
    const runtime = createHealthRuntime([STEPS], { tier: 'pro' });
    replaceReads(
      runtime,
      (_type, range) => range.to < '2027-02-16',
      () => Promise.reject(new Error('History permission is missing')),
    );

    await importHealthData(runtime);

    expect(getStatus(runtime)).toBe('historyFailed');
  });
});
