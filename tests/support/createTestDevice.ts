import type { Tier } from '~/domain/entitlement';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import type { LocaleSettings } from '~/i18n/createFormatter';
import type { PermissionState } from '~/services/PermissionState';
import { createRuntime } from '~/state/runtime';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { prepareDevice } from '../../dev/scenarios/prepareDevice';

/** A Wednesday. */
export const TEST_NOW = '2027-03-17T09:41:00+01:00';

export interface TestDeviceOptions {
  now?: string;
  timeZone?: string;
  locale?: LocaleSettings;
  tier?: Tier;
  isOnline?: boolean;
  permission?: PermissionState;
  flags?: string[];
  isOnboarded?: boolean;
  records?: Partial<DiaryRecords>;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Returns the fake services of one phone. They keep their state when the app is relaunched. */
export function createTestDevice({
  now = TEST_NOW,
  timeZone = 'Europe/Berlin',
  locale,
  tier = 'free',
  isOnline = true,
  permission = 'undetermined',
  flags = [],
  isOnboarded = true,
  records = {},
}: TestDeviceOptions = {}) {
  const clock = createFakeClock(now, timeZone);
  const options = { clock, tier, isOnline, permission, flags };
  const device = { ...createFakeServices(options, locale), clock };
  prepareDevice(device, { tier, isOnboarded, records });
  return device;
}

/** Returns a runtime for calling use cases without rendering. */
export function createTestRuntime(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  return { ...createRuntime(device), services: device };
}

/** Reads records from the device's storage, as a new process would. */
export function readStoredRecords<T extends keyof DiaryRecords>(device: TestDevice, type: T) {
  return createRuntime(device).diary.listRecords(type);
}
