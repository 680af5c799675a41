import type { Dose } from '~/domain/doses';
import { getInstantDate } from '~/domain/instant';
import { listActiveMedications, sortMedications } from '~/domain/medications';
import type { Medication } from '~/domain/records/medication';
import { partitionMedicationsByTier } from '~/features/reminders/reminderPlan';
import type { Formatter } from '~/i18n/createFormatter';
import { getText, joinParts } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import type { Runtime } from '~/state/runtime';

import { formatInstantTime } from './describeDose';
import { findLatestDose, loadUnscheduledDoses } from './unscheduledDoses';

/** How far back an as-needed medication's row looks for its last dose. */
const LAST_DOSE_RANGE_DAYS = 30;

export interface MedicationRowModel {
  medication: Medication;
  detail: string;
  isReminderPaused?: boolean;
}

export type MedicationList = Record<'scheduled' | 'asNeeded' | 'paused', MedicationRowModel[]>;

function describeLastDose(dose: Dose, currentDate: string, formatter: Formatter): string {
  const date = getInstantDate(dose.scheduledAt);
  return date === currentDate
    ? getText('medications.lastAt', { time: formatInstantTime(dose.scheduledAt, formatter) })
    : getText('medications.lastOn', { date: formatter.formatDate(date) });
}

function buildScheduledRow(medication: Medication, isReminderPaused: boolean): MedicationRowModel {
  const detail = joinParts(
    medication.dose,
    getText('medications.timesADay', { count: medication.reminders.length }),
    isReminderPaused && getText('medications.remindersPaused'),
  );
  return { medication, detail, isReminderPaused };
}

function loadAsNeededRows(runtime: Runtime, formatter: Formatter): MedicationRowModel[] {
  const currentDate = getCurrentDate(runtime.services.clock);
  return listActiveMedications(runtime.diary.listRecords('medications'), 'asNeeded').map(
    (medication) => {
      const lastDose = findLatestDose(
        loadUnscheduledDoses(runtime, LAST_DOSE_RANGE_DAYS).filter(
          ({ medicationId }) => medicationId === medication.id,
        ),
      );
      const lastDoseText = lastDose && describeLastDose(lastDose, currentDate, formatter);
      return { medication, detail: joinParts(medication.dose, lastDoseText) };
    },
  );
}

export function loadMedicationList(runtime: Runtime, formatter: Formatter): MedicationList {
  const { withinLimit, overLimit } = partitionMedicationsByTier(runtime.diary);
  return {
    scheduled: [
      ...withinLimit.map((medication) => buildScheduledRow(medication, false)),
      ...overLimit.map((medication) => buildScheduledRow(medication, true)),
    ],
    asNeeded: loadAsNeededRows(runtime, formatter),
    paused: sortMedications(runtime.diary.listRecords('medications'))
      .filter(({ active }) => !active)
      .map((medication) => ({ medication, detail: medication.dose })),
  };
}
