import type { TimeOfDay } from '~/domain/instant';

import type { PermissionState } from '../PermissionState';

/** A notification that repeats every day at a wall-clock time, without the app running. */
export interface Reminder {
  id: string;
  /** A `dose` reminder has Taken and Skip buttons. */
  kind: 'dose' | 'dailyLog';
  time: TimeOfDay;
  title: string;
  body: string;
}

export interface ReminderResponse {
  reminderId: string;
  /** `open` is a tap on the notification itself. */
  action: 'taken' | 'skipped' | 'open';
  deliveredAtMs: number;
}

export interface Notifier {
  /** `undetermined` means that `requestPermission` can still show a prompt. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** False when Android may deliver reminders up to an hour late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  listReminderIds(): Promise<string[]>;
  /** Replaces the reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Removes the delivered notification, and keeps the schedule. */
  dismissReminder(id: string): Promise<void>;
  /** Removes the schedule and the delivered notification. */
  cancelReminder(id: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Calls `listener` with the response that launched the app, and with each later response. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): () => void;
}
