import { memoize } from 'es-toolkit/function';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { coarseLocationSchema, weatherSampleSchema } from '~/domain/records/weatherSample';
import type { PermissionState } from '~/services/PermissionState';
import { defineDeviceValue } from '~/state/deviceValue';
import type { Runtime } from '~/state/runtime';

export const forecastSampleSchema = weatherSampleSchema.pick({
  observedAt: true,
  pressureHpa: true,
});

const forecastSchema = z.object({
  fetchedAtMs: z.number(),
  location: coarseLocationSchema,
  samples: z.array(forecastSampleSchema),
});

export type StoredForecast = z.infer<typeof forecastSchema>;

/** A forecast is not a diary record, so it can never be analyzed as an observation. */
export const forecastValue = defineDeviceValue('weatherForecast', forecastSchema.nullable(), null);

/** The epoch milliseconds at which this device last stored an observation. */
export const refreshedAtValue = defineDeviceValue(
  'weatherRefreshedAt',
  z.number().nullable(),
  null,
);

export type RefreshStatus = 'idle' | 'refreshing' | 'unavailable' | 'saveFailed';

export interface WeatherState {
  /** Null while it is unknown: before the first check, or when that check fails. */
  permission: PermissionState | null;
  status: RefreshStatus;
  attemptedAtMs: number | null;
}

/** The state is kept in memory, so that it can report a storage failure. */
export const getWeatherStore = memoize((_runtime: Runtime) =>
  createStore<WeatherState>(() => ({ permission: null, status: 'idle', attemptedAtMs: null })),
);

export function isLocationOff({ permission }: WeatherState): boolean {
  return permission === 'denied' || permission === 'undetermined';
}
