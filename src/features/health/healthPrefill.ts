import { union } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { z } from 'zod';

import { countDays, type CalendarDate } from '~/domain/calendarDate';
import { createHealthSampleId, isPlausibleValue } from '~/domain/health/healthValues';
import type { PrefillableField } from '~/domain/records/dailyLog';
import type { HealthType } from '~/domain/records/healthSample';
import { createDatedId } from '~/domain/records/recordTypes';
import { getTierLimits } from '~/features/entitlement/tier';
import { getCurrentDate } from '~/services/clock/Clock';
import { defineDeviceValue } from '~/state/deviceValue';
import type { Runtime } from '~/state/runtime';

import type { HealthStatus } from './healthState';

const PREFILL_SOURCES: Record<PrefillableField, { type: HealthType; fractionDigits: number }> = {
  sleepHours: { type: 'sleep', fractionDigits: 1 },
  caffeineMg: { type: 'caffeine', fractionDigits: 0 },
};

const STATUSES_WITHOUT_ACCESS: HealthStatus[] = ['off', 'denied', 'unavailable', 'empty'];

/** `<date>_<field>` for each field that the user cleared, so that it stays blank when reopened. */
const clearedFieldsValue = defineDeviceValue('clearedPrefillFields', z.array(z.string()), []);

export interface PrefillTarget {
  date: CalendarDate;
  field: PrefillableField;
}

/** Returns the imported amount to offer for a blank field of a daily log, or null. */
export function getPrefillAmount(
  runtime: Runtime,
  { date, field }: PrefillTarget,
  status: HealthStatus,
): number | null {
  const { diary, services } = runtime;
  const dayCount = countDays({ from: date, to: getCurrentDate(services.clock) });
  const isOffered =
    !STATUSES_WITHOUT_ACCESS.includes(status) &&
    dayCount <= getTierLimits(runtime).maxHealthHistoryDays &&
    !diary.getDeviceValue(clearedFieldsValue).includes(createDatedId(date, field));
  if (!isOffered) return null;

  const { type, fractionDigits } = PREFILL_SOURCES[field];
  const sampleId = createHealthSampleId(date, type, services.healthSource.store);
  const sample = diary.getRecord('healthSamples', sampleId);
  const amount = round(sample?.value ?? 0, fractionDigits);
  return isPlausibleValue(type, amount) ? amount : null;
}

export function markFieldCleared({ diary }: Runtime, { date, field }: PrefillTarget): void {
  const clearedFields = diary.getDeviceValue(clearedFieldsValue);
  diary.setDeviceValue(clearedFieldsValue, union(clearedFields, [createDatedId(date, field)]));
}
