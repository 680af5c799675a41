import { createHealthSampleId, HEALTH_MEASURES } from '~/domain/health/healthValues';
import type { HealthSample } from '~/domain/records/healthSample';
import { isHealthEnabledValue } from '~/features/health/healthState';
import { createRuntime } from '~/state/runtime';

import { createTestDevice, type TestDeviceOptions } from './createTestDevice';
import type { TypedDailyValue } from '../../dev/fakes/createFakeHealthSource';

export function buildHealthSample({
  date = '2027-03-10',
  type = 'steps',
  store = 'healthKit',
  value = 5000,
}: Partial<HealthSample & TypedDailyValue> = {}): HealthSample {
  return {
    id: createHealthSampleId(date, type, store),
    updatedAt: 1,
    type,
    store,
    value,
    unit: HEALTH_MEASURES[type].unit,
    start: `${date}T00:00:00+01:00`,
    end: `${date}T23:59:00+01:00`,
  };
}

/** Returns a device with health data turned on, whose health store holds only `values`. */
export function createHealthDevice(values: TypedDailyValue[], options?: TestDeviceOptions) {
  const device = createTestDevice({ permission: 'granted', ...options });
  device.healthSource.setValues(values);
  createRuntime(device).diary.setDeviceValue(isHealthEnabledValue, true);
  return device;
}
