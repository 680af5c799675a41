import { getInstantDate } from '~/domain/instant';
import type { DoseEvent } from '~/domain/records/doseEvent';
import type { Medication } from '~/domain/records/medication';
import { createDatedId } from '~/domain/records/recordTypes';
import { createRecordId } from '~/state/createRecordId';

export function buildReminders(times: readonly string[]): Medication['reminders'] {
  return times.map((time) => ({ id: createRecordId(), time }));
}

export function buildMedication({
  times = ['08:00'],
  ...overrides
}: Partial<Medication> & { times?: string[] } = {}): Medication {
  return {
    id: createRecordId(),
    updatedAt: 1,
    createdAt: '2026-01-01T08:00:00+01:00',
    name: 'Betahistine',
    dose: '16 mg',
    active: true,
    kind: 'scheduled',
    reminders: overrides.kind === 'asNeeded' ? [] : buildReminders(times),
    ...overrides,
  };
}

/** Returns one daily medication for each name, each created a day after the previous one. */
export function buildMedications(...names: string[]): Medication[] {
  return names.map((name, index) =>
    buildMedication({ name, createdAt: `2026-01-0${index + 1}T08:00:00+01:00` }),
  );
}

export function getFirstReminderId(medication: Medication): string {
  return medication.reminders[0]!.id;
}

/** Returns a taken dose of the first reminder of `medication`. */
export function buildDoseEvent(medication: Medication, takenAt: string): DoseEvent {
  const reminderId = getFirstReminderId(medication);
  return {
    id: createDatedId(getInstantDate(takenAt), reminderId),
    updatedAt: 1,
    medicationId: medication.id,
    reminderId,
    name: medication.name,
    dose: medication.dose,
    scheduledAt: takenAt,
    status: 'taken',
    takenAt,
  };
}
