import { getPrefillAmount, markFieldCleared } from '~/features/health/healthPrefill';

import { createTestRuntime } from '../../support/createTestDevice';
import { buildHealthSample } from '../../support/healthData';

const TARGET = { date: '2027-03-17', field: 'sleepHours' };

function createSleepRuntime({ date = TARGET.date, value = 7, tier } = {}) {
  const healthSamples = [buildHealthSample({ type: 'sleep', date, value })];
  return createTestRuntime({ tier, records: { healthSamples } });
}

describe('getPrefillAmount', () => {
  it('rounds sleep to a tenth of an hour', () => {
    expect(getPrefillAmount(createSleepRuntime({ value: 6.83 }), TARGET, 'connected')).toBe(6.8);
  });

  it.each([0.02, 30])('offers nothing for a stored value of %d hours', (value) => {
    expect(getPrefillAmount(createSleepRuntime({ value }), TARGET, 'connected')).toBeNull();
  });

  it.each(['off', 'denied', 'unavailable', 'empty'])(
    'offers nothing while the status is %s',
    (status) => {
      expect(getPrefillAmount(createSleepRuntime(), TARGET, status)).toBeNull();
    },
  );

  it.each([
    ['free', '2027-02-16', 7],
    ['free', '2027-02-15', null],
    ['pro', '2027-02-15', 7],
  ])('on the %s tier, for %s, returns %s', (tier, date, expected) => {
    const runtime = createSleepRuntime({ date, tier });

    expect(getPrefillAmount(runtime, { ...TARGET, date }, 'connected')).toBe(expected);
  });

  it('ignores a field that was cleared on another date', () => {
    const runtime = createSleepRuntime();

    markFieldCleared(runtime, { ...TARGET, date: '2027-03-16' });

    expect(getPrefillAmount(runtime, TARGET, 'connected')).toBe(7);
  });
});
