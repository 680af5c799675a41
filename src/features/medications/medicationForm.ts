import { differenceBy } from 'es-toolkit/array';
import { z } from 'zod';

import type { TimeOfDay } from '~/domain/instant';
import { countActiveReminders, MAX_REMINDER_COUNT } from '~/domain/medications';
import { MAX_LABEL_LENGTH } from '~/domain/records/commonFields';
import { medicationSchema, type Medication } from '~/domain/records/medication';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { createRecordId } from '~/state/createRecordId';

/** The first unused one is the initial time of a new reminder. */
const INITIAL_TIMES: TimeOfDay[] = ['08:00', '20:00', '14:00', '11:00', '17:00', '22:00'];
const FALLBACK_TIME: TimeOfDay = '12:00';

type Reminders = Medication['reminders'];

export const shortTextSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, getText('common.validation.tooLong', { max: MAX_LABEL_LENGTH }));

const medicationFieldsSchema = medicationSchema
  .pick({ active: true, kind: true, reminders: true })
  .extend({
    name: shortTextSchema.min(1, getText('medications.form.errors.emptyName')),
    dose: shortTextSchema,
  });

export type MedicationFormValues = z.infer<typeof medicationFieldsSchema>;

function findReminderError(
  { kind, active, reminders }: MedicationFormValues,
  otherMedications: readonly Medication[],
  formatter: Formatter,
): string | null {
  if (kind === 'asNeeded') return null;
  if (reminders.length === 0) return getText('medications.form.errors.noTime');
  const times = reminders.map(({ time }) => time);
  const duplicateTime = times.find((time, index) => times.indexOf(time) !== index);
  if (duplicateTime) {
    return getText('medications.form.errors.duplicateTime', {
      time: formatter.formatTime(duplicateTime),
    });
  }
  const total = countActiveReminders(otherMedications) + reminders.length;
  return active && total > MAX_REMINDER_COUNT
    ? getText('medications.form.errors.tooManyReminders', { max: MAX_REMINDER_COUNT, total })
    : null;
}

/** `otherMedications` excludes the one being edited. They count towards the reminder limit. */
export function createMedicationFormSchema(
  otherMedications: readonly Medication[],
  formatter: Formatter,
) {
  return medicationFieldsSchema.superRefine((values, context) => {
    const message = findReminderError(values, otherMedications, formatter);
    if (message) context.addIssue({ code: 'custom', path: ['reminders'], message });
  });
}

/**
 * Appends a reminder. It reuses the id of a saved reminder that was removed in this form, so that
 * removing a time and adding another is a move and does not offer a taken dose again.
 */
export function appendReminder(reminders: Reminders, savedReminders: Reminders): Reminders {
  const [removedReminder] = differenceBy(savedReminders, reminders, ({ id }) => id);
  const time = INITIAL_TIMES.find(
    (candidate) => !reminders.some((reminder) => reminder.time === candidate),
  );
  return [
    ...reminders,
    { id: removedReminder?.id ?? createRecordId(), time: time ?? FALLBACK_TIME },
  ];
}

export function getMedicationFormValues(medication: Medication | undefined): MedicationFormValues {
  const savedReminders = medication?.reminders ?? [];
  return {
    name: medication?.name ?? '',
    dose: medication?.dose ?? '',
    active: medication?.active ?? true,
    kind: medication?.kind ?? 'scheduled',
    reminders: savedReminders.length > 0 ? savedReminders : appendReminder([], []),
  };
}
