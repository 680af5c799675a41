import { difference, groupBy, partition, uniqBy, without } from 'es-toolkit/array';

import { isPlausibleValue } from '~/domain/health/healthValues';
import type { DailyValue } from '~/domain/periods';
import {
  HEALTH_TYPES,
  type HealthSample,
  type HealthStore,
  type HealthType,
} from '~/domain/records/healthSample';
import { getIdDate } from '~/domain/records/recordTypes';

export interface HealthSeries {
  type: HealthType;
  /** The store of the first value. Every HRV value is from this store. */
  store: HealthStore;
  values: DailyValue[];
}

/**
 * Returns a series for each type that has a plausible value. Sync and restore can add another
 * store's samples, which fill the dates that `deviceStore` lacks. HRV is never mixed, because
 * HealthKit measures SDNN and Health Connect RMSSD.
 */
export function buildHealthSeries(
  samples: readonly HealthSample[],
  deviceStore: HealthStore,
): HealthSeries[] {
  const samplesByType: Partial<Record<HealthType, HealthSample[]>> = groupBy(
    samples.filter(({ type, value }) => isPlausibleValue(type, value)),
    ({ type }) => type,
  );
  return HEALTH_TYPES.flatMap((type) => {
    const deviceSamplesFirst = partition(
      samplesByType[type] ?? [],
      (sample) => sample.store === deviceStore,
    ).flat();
    const store = deviceSamplesFirst[0]?.store;
    if (!store) return [];
    const values = deviceSamplesFirst
      .filter((sample) => type !== 'hrv' || sample.store === store)
      .map(({ id, value }) => ({ date: getIdDate(id), value }));
    return { type, store, values: uniqBy(values, ({ date }) => date) };
  });
}

/** Returns the types that `deviceStore` offers and `seriesList` lacks. */
export function listMissingTypes(
  seriesList: readonly HealthSeries[],
  deviceStore: HealthStore,
): HealthType[] {
  const offeredTypes =
    deviceStore === 'healthConnect' ? without(HEALTH_TYPES, 'noise') : HEALTH_TYPES;
  return difference(
    offeredTypes,
    seriesList.map(({ type }) => type),
  );
}
