import { maxBy } from 'es-toolkit/array';

import { getTrailingRange, MS_PER_MINUTE } from '~/domain/calendarDate';
import type { Dose } from '~/domain/doses';
import { compareInstants, getInstantDate, toEpochMs, type Instant } from '~/domain/instant';
import { listActiveMedications } from '~/domain/medications';
import type { Medication } from '~/domain/records/medication';
import { createDatedId } from '~/domain/records/recordTypes';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import { showNotice, type Runtime } from '~/state/runtime';

import { describeLoggedDose, formatInstantTime } from './describeDose';
import { logDose, storeDose } from './logDose';

/** A second press within this time is treated as accidental. */
const REPEAT_PRESS_MS = MS_PER_MINUTE;

/** The current and the previous date, since an episode can cross midnight. */
const RECENT_DAY_COUNT = 2;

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

/** Returns the stored dose that `dose` would repeat. */
function findRepeatedDose(runtime: Runtime, dose: Dose): Dose | undefined {
  return loadUnscheduledDoses(runtime, RECENT_DAY_COUNT).find(
    ({ medicationId, scheduledAt }) =>
      medicationId === dose.medicationId &&
      Math.abs(compareInstants(dose.scheduledAt, scheduledAt)) < REPEAT_PRESS_MS,
  );
}

/** Logs a dose as taken now, unless it repeats the previous press. Throws on a failed write. */
export function logAsNeededDose(
  runtime: Runtime,
  medication: Medication,
  formatter: Formatter,
): void {
  const dose = createUnscheduledDose(medication, getCurrentInstant(runtime.services.clock));
  const repeatedDose = findRepeatedDose(runtime, dose);
  if (repeatedDose) showNotice(runtime, { message: describeLoggedDose(repeatedDose, formatter) });
  else logDose(runtime, dose, 'taken');
}

/**
 * Logs the only as-needed medication, or an unnamed dose if there are none or several. It shows no
 * notice, whose Undo would cover the End button. Throws on a failed write.
 */
export function logRescueDose(runtime: Runtime): void {
  const { diary, services } = runtime;
  const [first, second] = listActiveMedications(diary.listRecords('medications'), 'asNeeded');
  const medication = first && !second ? first : null;
  const dose = createUnscheduledDose(medication, getCurrentInstant(services.clock));
  if (!findRepeatedDose(runtime, dose)) storeDose(runtime, dose, 'taken');
}

/** Describes the latest unscheduled dose of the current or the previous date. */
export function describeLastRescueDose(runtime: Runtime, formatter: Formatter): string | null {
  const dose = findLatestDose(loadUnscheduledDoses(runtime, RECENT_DAY_COUNT));
  if (!dose) return null;
  const isToday = getInstantDate(dose.scheduledAt) === getCurrentDate(runtime.services.clock);
  return getText(`medications.rescue.${isToday ? 'lastToday' : 'lastYesterday'}`, {
    time: formatInstantTime(dose.scheduledAt, formatter),
  });
}
