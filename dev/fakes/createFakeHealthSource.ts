import { noop, once } from 'es-toolkit/function';
import { getTrailingRange, isDateInRange, listDates } from '~/domain/calendarDate';
import type { DailyValue } from '~/domain/periods';
import { HEALTH_TYPES, type HealthType } from '~/domain/records/healthSample';
import { getCurrentDate } from '~/services/clock/Clock';
import type { HealthSource } from '~/services/health/HealthSource';
import type { PermissionState } from '~/services/PermissionState';

import type { FakeOptions } from './FakeOptions';
import { generateHealthValues } from '../sampleDiary/generateHealthSamples';

const GENERATED_DAYS = 365;

export type TypedDailyValue = DailyValue & { type: HealthType };

export interface FakeHealthSource extends HealthSource {
  /** Replaces the generated year of values. */
  setValues(values: TypedDailyValue[]): void;
  setPermission(permission: PermissionState): void;
}

/**
 * Behaves as HealthKit, or as Health Connect with the flag `health-connect`. It also reads the
 * flags `health-unavailable`, `health-hangs` and `health-fails`.
 */
export function createFakeHealthSource(options: FakeOptions): FakeHealthSource {
  const { clock, flags } = options;
  const store = flags.includes('health-connect') ? 'healthConnect' : 'healthKit';
  let { permission } = options;
  let customValues: TypedDailyValue[] | null = null;

  const getGeneratedValues = once(() =>
    listDates(getTrailingRange(getCurrentDate(clock), GENERATED_DAYS)).flatMap((date) =>
      generateHealthValues(date).map((typedValue) => ({ ...typedValue, date })),
    ),
  );

  return {
    store,
    isAvailable: async () => !flags.includes('health-unavailable'),
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
    },
    async listReadableTypes() {
      if (store === 'healthKit') return permission === 'undetermined' ? [] : HEALTH_TYPES;
      return permission === 'granted' ? HEALTH_TYPES.filter((type) => type !== 'noise') : [];
    },
    async readDailyValues(type, range) {
      if (flags.includes('health-hangs')) await new Promise(noop);
      if (flags.includes('health-fails')) throw new Error('Health database is inaccessible');
      if (permission !== 'granted') return [];
      return (customValues ?? getGeneratedValues()).filter(
        (value) => value.type === type && isDateInRange(value.date, range),
      );
    },
    openSettings: async () => {},
    setValues(values) {
      customValues = values;
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
  };
}
