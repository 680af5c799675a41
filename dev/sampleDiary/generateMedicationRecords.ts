import { toEpochMs } from '~/domain/instant';
import type { DoseEvent } from '~/domain/records/doseEvent';
import type { Medication } from '~/domain/records/medication';
import { createDatedId, type DiaryRecords } from '~/domain/records/recordTypes';

import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

const SCHEDULES = [
  { name: 'Betahistine', dose: '16 mg', times: ['08:00', '14:00', '20:00'] },
  { name: 'Hydrochlorothiazide', dose: '25 mg', times: ['09:30'] },
];

/** A dose that was due within this time stays pending. */
const PENDING_WINDOW_MS = 3_600_000;

export function generateMedicationRecords({
  days,
  random,
  clock,
}: SampleContext): Pick<DiaryRecords, 'medications' | 'doseEvents'> {
  const [firstDay] = days;
  if (!firstDay) return { medications: [], doseEvents: [] };
  const medications = SCHEDULES.map(({ name, dose, times }, index): Medication => ({
    id: random.drawUuid(),
    updatedAt: getSampleUpdatedAt(firstDay),
    createdAt: toSampleInstant(firstDay, `00:0${index}`),
    name,
    dose,
    active: true,
    kind: 'scheduled',
    reminders: times.map((time) => ({ id: random.drawUuid(), time })),
  }));
  const doseEvents = days.flatMap((day) =>
    medications.flatMap(({ id: medicationId, name, dose, reminders }) =>
      reminders.map((reminder): DoseEvent => {
        const scheduledAt = toSampleInstant(day, reminder.time);
        const isTaken = random.drawBoolean(0.95);
        return {
          id: createDatedId(day.date, reminder.id),
          updatedAt: getSampleUpdatedAt(day),
          medicationId,
          reminderId: reminder.id,
          name,
          dose,
          scheduledAt,
          status: isTaken ? 'taken' : 'skipped',
          takenAt: isTaken ? scheduledAt : null,
        };
      }),
    ),
  );
  const cutoffMs = clock.getNowMs() - PENDING_WINDOW_MS;
  return {
    medications,
    doseEvents: doseEvents.filter(({ scheduledAt }) => toEpochMs(scheduledAt) < cutoffMs),
  };
}
