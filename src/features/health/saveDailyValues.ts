import { calendarDateSchema, isDateInRange, type DateRange } from '~/domain/calendarDate';
import {
  createHealthSampleId,
  getRangeBounds,
  HEALTH_MEASURES,
  isPlausibleValue,
  roundHealthValue,
} from '~/domain/health/healthValues';
import type { DailyValue } from '~/domain/periods';
import type { HealthSample, HealthType } from '~/domain/records/healthSample';
import type { Runtime } from '~/state/runtime';

/** Drops each value that is implausible or dated outside `range`, and rounds the others. */
export function sanitizeDailyValues(
  type: HealthType,
  values: readonly DailyValue[],
  range: DateRange,
): DailyValue[] {
  return values
    .filter(({ date }) => calendarDateSchema.safeParse(date).success && isDateInRange(date, range))
    .filter(({ value }) => isPlausibleValue(type, value))
    .map(({ date, value }) => ({ date, value: roundHealthValue(type, value) }));
}

/** Writes the sanitized `values` that differ from the stored ones. It throws when a write fails. */
export function saveDailyValues(
  { diary, services }: Runtime,
  type: HealthType,
  values: readonly DailyValue[],
): void {
  const { store } = services.healthSource;
  const { unit } = HEALTH_MEASURES[type];
  const changedSamples = values.flatMap(({ date, value }): HealthSample[] => {
    const id = createHealthSampleId(date, type, store);
    if (diary.getRecord('healthSamples', id)?.value === value) return [];
    const bounds = getRangeBounds({ from: date, to: date }, services.clock);
    return [{ id, updatedAt: 0, type, store, value, unit, ...bounds }];
  });
  if (changedSamples.length > 0) diary.saveValidatedRecords('healthSamples', changedSamples);
}
