import type { CalendarDate } from '~/domain/calendarDate';
import { getReminderDate, type Dose } from '~/domain/doses';
import { listActiveMedications } from '~/domain/medications';
import { getIdDate } from '~/domain/records/recordTypes';
import { describeLoggedDose } from '~/features/medications/describeDose';
import { loadDoses } from '~/features/medications/loadDoses';
import { logDose } from '~/features/medications/logDose';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import type { ReminderResponse } from '~/services/notifier/Notifier';
import { showNotice, type Runtime } from '~/state/runtime';

import { EVENING_REMINDER_ID } from './reminderPlan';
import { reminderSettingsValue } from './reminderSettings';

export type ResponseDestination =
  | { screen: 'Meds' }
  | { screen: 'DailyLog'; date: CalendarDate }
  | { screen: 'DoseForm'; date: CalendarDate; doseId: string };

/** Returns undefined if the reminder was removed, or its medication was paused or deleted. */
function findDose(
  runtime: Runtime,
  { reminderId, deliveredAtMs }: ReminderResponse,
): Dose | undefined {
  const reminder = listActiveMedications(runtime.diary.listRecords('medications'), 'scheduled')
    .flatMap(({ reminders }) => reminders)
    .find(({ id }) => id === reminderId);
  if (!reminder) return undefined;
  const date = getReminderDate(reminder.time, deliveredAtMs, runtime.services.clock);
  return loadDoses(runtime, date).find((dose) => dose.reminderId === reminderId);
}

/**
 * Applies a response to a notification, and returns the screen to open, if any. A dose that is
 * already logged stays unchanged. Throws when the write fails.
 */
export function handleReminderResponse(
  runtime: Runtime,
  response: ReminderResponse,
  formatter: Formatter,
): ResponseDestination | null {
  const { clock } = runtime.services;
  if (response.reminderId === EVENING_REMINDER_ID) {
    const { eveningTime } = runtime.diary.getDeviceValue(reminderSettingsValue);
    return {
      screen: 'DailyLog',
      date: getReminderDate(eveningTime, response.deliveredAtMs, clock),
    };
  }

  const dose = findDose(runtime, response);
  if (!dose) {
    showNotice(runtime, { message: getText('reminders.outdated') });
    return null;
  }
  if (dose.status !== 'pending') {
    showNotice(runtime, { message: describeLoggedDose(dose, formatter) });
    return { screen: 'Meds' };
  }
  if (response.action !== 'open') {
    logDose(runtime, dose, response.action);
    return null;
  }
  // The Meds tab lists only the doses of the current date.
  const date = getIdDate(dose.id);
  return date === getCurrentDate(clock)
    ? { screen: 'Meds' }
    : { screen: 'DoseForm', date, doseId: dose.id };
}
