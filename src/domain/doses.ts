import { differenceBy } from 'es-toolkit/array';

import { addCalendarDays, MS_PER_HOUR, MS_PER_MINUTE, type CalendarDate } from './calendarDate';
import {
  compareInstants,
  createInstant,
  getInstantDate,
  resolveWallTime,
  toEpochMs,
  type TimeOfDay,
  type TimeZone,
} from './instant';
import { listActiveMedications } from './medications';
import type { DoseEvent, DoseStatus } from './records/doseEvent';
import type { Medication } from './records/medication';
import { createDatedId } from './records/recordTypes';

const DUE_LEAD_MS = 30 * MS_PER_MINUTE;
const OVERDUE_AFTER_MS = 2 * MS_PER_HOUR;

/** Android can deliver an inexact alarm an hour late, and later in battery saver mode. */
const MAX_DELIVERY_DELAY_MS = 3 * MS_PER_HOUR;

/** A stored `DoseEvent`, or a pending dose that is derived from the schedule. */
export interface Dose extends Omit<DoseEvent, 'updatedAt' | 'status'> {
  status: DoseStatus | 'pending';
}

export type DoseState = DoseStatus | 'upcoming' | 'due' | 'overdue';

/** Sorts by `scheduledAt`. Simultaneous doses sort by name, so that logging one moves no row. */
export function sortDoses<T extends Dose>(doses: readonly T[]): T[] {
  return [...doses].sort(
    (first, second) =>
      compareInstants(first.scheduledAt, second.scheduledAt) ||
      first.name.localeCompare(second.name),
  );
}

/** Returns `doseEvents`, which are those of `date`, and each scheduled dose that has no event. */
export function listDoses(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  date: CalendarDate,
  timeZone: TimeZone,
): Dose[] {
  const scheduledDoses = listActiveMedications(medications, 'scheduled').flatMap((medication) =>
    medication.reminders.map((reminder): Dose => ({
      id: createDatedId(date, reminder.id),
      medicationId: medication.id,
      reminderId: reminder.id,
      name: medication.name,
      dose: medication.dose,
      scheduledAt: resolveWallTime({ date, time: reminder.time }, timeZone),
      status: 'pending',
      takenAt: null,
    })),
  );
  return sortDoses([...doseEvents, ...differenceBy(scheduledDoses, doseEvents, ({ id }) => id)]);
}

export function getDoseState({ status, scheduledAt }: Dose, nowMs: number): DoseState {
  if (status !== 'pending') return status;
  const delayMs = nowMs - toEpochMs(scheduledAt);
  if (delayMs < -DUE_LEAD_MS) return 'upcoming';
  return delayMs < OVERDUE_AFTER_MS ? 'due' : 'overdue';
}

/**
 * Returns the date for which a daily reminder at `time` was delivered: the date of
 * `deliveredAtMs`, or the previous date if a delay moved the delivery past midnight.
 */
export function getReminderDate(
  time: TimeOfDay,
  deliveredAtMs: number,
  timeZone: TimeZone,
): CalendarDate {
  const deliveryDate = getInstantDate(createInstant(deliveredAtMs, timeZone));
  const previousDate = addCalendarDays(deliveryDate, -1);
  const previousDueMs = toEpochMs(resolveWallTime({ date: previousDate, time }, timeZone));
  return deliveredAtMs - previousDueMs <= MAX_DELIVERY_DELAY_MS ? previousDate : deliveryDate;
}
