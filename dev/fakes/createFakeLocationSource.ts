import type { LocationSource } from '~/services/location/LocationSource';
import type { PermissionState } from '~/services/PermissionState';

import type { FakeOptions } from './FakeOptions';
import { SAMPLE_LOCATION } from '../sampleDiary/computeSampleWeather';

export interface FakeLocationSource extends LocationSource {
  /** Simulates a change in the system settings. */
  setPermission(permission: PermissionState): void;
}

/** Grants an undetermined permission on request. */
export function createFakeLocationSource(options: FakeOptions): FakeLocationSource {
  let { permission } = options;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async getCoarseLocation() {
      if (permission !== 'granted') throw new Error(`Location permission is ${permission}`);
      return SAMPLE_LOCATION;
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
  };
}
