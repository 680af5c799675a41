import { maxBy } from 'es-toolkit/array';

import { getTrailingRange, MS_PER_MINUTE } from '~/domain/calendarDate';
import type { Dose } from '~/domain/doses';
import { getInstantDate, toEpochMs, type Instant } from '~/domain/instant';
import { listActiveMedications } from '~/domain/medications';
import type { Medication } from '~/domain/records/medication';
import { createDatedId } from '~/domain/records/recordTypes';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import { showNotice, type Runtime } from '~/state/runtime';

import { describeLoggedDose, formatInstantTime } from './describeDose';
import { logDose } from './logDose';

/** A second press within this time is treated as accidental. */
const REPEAT_PRESS_MS = MS_PER_MINUTE;

/** Returns a pending dose of `medication`, or of an unnamed rescue medication if it is null. */
export function createUnscheduledDose(medication: Medication | null, scheduledAt: Instant): Dose {
  return {
    id: createDatedId(getInstantDate(scheduledAt), createRecordId()),
    medicationId: medication?.id ?? null,
    reminderId: null,
    name: medication?.name ?? getText('medications.rescue.name'),
    dose: medication?.dose ?? '',
    scheduledAt,
    status: 'pending',
    takenAt: null,
  };
}

/** Returns the unscheduled doses of the last `dayCount` days. */
export function loadUnscheduledDoses({ diary, services }: Runtime, dayCount: number): Dose[] {
  return diary
    .listRecords('doseEvents', getTrailingRange(getCurrentDate(services.clock), dayCount))
    .filter(({ reminderId }) => reminderId === null);
}

export function findLatestDose(doses: readonly Dose[]): Dose | undefined {
  return maxBy(doses, ({ scheduledAt }) => toEpochMs(scheduledAt));
}

/** Logs a dose as taken now, unless it repeats the previous press. Throws on a failed write. */
export function logUnscheduledDose(
  runtime: Runtime,
  medication: Medication | null,
  formatter: Formatter,
): void {
  const { clock } = runtime.services;
  const dose = createUnscheduledDose(medication, getCurrentInstant(clock));
  const repeatedDose = loadUnscheduledDoses(runtime, 2).find(
    ({ medicationId, scheduledAt }) =>
      medicationId === dose.medicationId &&
      Math.abs(clock.getNowMs() - toEpochMs(scheduledAt)) < REPEAT_PRESS_MS,
  );
  if (repeatedDose) showNotice(runtime, { message: describeLoggedDose(repeatedDose, formatter) });
  else logDose(runtime, dose, 'taken');
}

/** Logs the only as-needed medication. With none or several, it logs an unnamed dose. */
export function logRescueDose(runtime: Runtime, formatter: Formatter): void {
  const [first, second] = listActiveMedications(
    runtime.diary.listRecords('medications'),
    'asNeeded',
  );
  logUnscheduledDose(runtime, first && !second ? first : null, formatter);
}

/** Describes the latest unscheduled dose of the current or the previous date. */
export function describeLastRescueDose(runtime: Runtime, formatter: Formatter): string | null {
  const dose = findLatestDose(loadUnscheduledDoses(runtime, 2));
  if (!dose) return null;
  const isToday = getInstantDate(dose.scheduledAt) === getCurrentDate(runtime.services.clock);
  return getText(`medications.rescue.${isToday ? 'lastToday' : 'lastYesterday'}`, {
    time: formatInstantTime(dose.scheduledAt, formatter),
  });
}
