import { sumBy } from 'es-toolkit/math';

import { compareInstants } from './instant';
import type { Medication } from './records/medication';

/** iOS keeps 64 pending notifications, and the evening reminder needs one of them. */
export const MAX_REMINDER_COUNT = 60;

/** Sorts oldest first. The id breaks ties, so that every device agrees on the order. */
export function sortMedications(medications: readonly Medication[]): Medication[] {
  return [...medications].sort(
    (first, second) =>
      compareInstants(first.createdAt, second.createdAt) || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the active medications of `kind`, oldest first. */
export function listActiveMedications(
  medications: readonly Medication[],
  kind: Medication['kind'],
): Medication[] {
  return sortMedications(
    medications.filter((medication) => medication.active && medication.kind === kind),
  );
}

export function countActiveMedications(medications: readonly Medication[]): number {
  return medications.filter(({ active }) => active).length;
}

export function countActiveReminders(medications: readonly Medication[]): number {
  return sumBy(
    listActiveMedications(medications, 'scheduled'),
    ({ reminders }) => reminders.length,
  );
}

/** Splits the active scheduled medications: the oldest `maxCount` keep their reminders. */
export function partitionByReminderLimit(medications: readonly Medication[], maxCount: number) {
  const scheduled = listActiveMedications(medications, 'scheduled');
  return { withinLimit: scheduled.slice(0, maxCount), overLimit: scheduled.slice(maxCount) };
}
