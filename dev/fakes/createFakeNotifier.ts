import { listDates, type DateRange } from '~/domain/calendarDate';
import { resolveWallTime, type Instant } from '~/domain/instant';
import type { Notifier, Reminder, ReminderResponse } from '~/services/notifier/Notifier';
import type { PermissionState } from '~/services/PermissionState';

import type { FakeOptions } from './FakeOptions';

export interface FakeNotifier extends Notifier {
  listReminders(): Reminder[];
  /** Returns when the scheduled reminders fire within `range`, in the clock's current zone. */
  listDeliveries(range: DateRange): Instant[];
  /** Delivers `response`, or keeps it as the launch response when the app is not running. */
  receiveResponse(response: ReminderResponse): void;
  setPermission(permission: PermissionState): void;
  dismissedIds: string[];
}

/** Reads the flags `inexact-alarms` and `scheduling-fails`. */
export function createFakeNotifier(options: FakeOptions): FakeNotifier {
  const { clock, flags } = options;
  const reminderById = new Map<string, Reminder>();
  const launchResponses: ReminderResponse[] = [];
  const dismissedIds: string[] = [];
  let { permission } = options;
  let canScheduleExactAlarms = !flags.includes('inexact-alarms');
  let currentListener: ((response: ReminderResponse) => void) | null = null;

  const listReminders = () => [...reminderById.values()];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    canScheduleExactAlarms: async () => canScheduleExactAlarms,
    async openExactAlarmSettings() {
      canScheduleExactAlarms = true;
    },
    listReminderIds: async () => [...reminderById.keys()],
    async scheduleReminder(reminder) {
      if (flags.includes('scheduling-fails')) throw new Error(`Failed to schedule ${reminder.id}`);
      reminderById.set(reminder.id, reminder);
    },
    async dismissReminder(id) {
      dismissedIds.push(id);
    },
    async cancelReminder(id) {
      reminderById.delete(id);
    },
    async cancelAllReminders() {
      reminderById.clear();
    },
    subscribeToResponses(listener) {
      currentListener = listener;
      for (const response of launchResponses.splice(0)) listener(response);
      return () => {
        currentListener = null;
      };
    },
    listReminders,
    listDeliveries: (range) =>
      listDates(range).flatMap((date) =>
        listReminders().map(({ time }) => resolveWallTime({ date, time }, clock)),
      ),
    receiveResponse(response) {
      if (currentListener) currentListener(response);
      else launchResponses.push(response);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    dismissedIds,
  };
}
