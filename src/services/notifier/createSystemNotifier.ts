import { isEqual } from 'es-toolkit/predicate';
import * as Notifications from 'expo-notifications';

import { getText } from '~/i18n/getText';

import type { PermissionState } from '../PermissionState';
import { currentPlatform } from './currentPlatform';
import type { Notifier, Reminder, ReminderResponse } from './Notifier';

/** Android has one channel for each kind of reminder, with the kind as its id. */
const DOSE_CHANNEL_ID: Reminder['kind'] = 'dose';
const DOSE_CATEGORY_ID = 'dose';
const DOSE_ACTIONS = ['taken', 'skipped'] as const;

function registerChannel(kind: Reminder['kind']): Promise<void> {
  return currentPlatform.registerChannel(kind, getText(`reminders.channels.${kind}`));
}

async function registerDoseCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    DOSE_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: getText(`reminders.actions.${action}`),
      // The listeners of a terminated app miss an action that does not open it.
      options: { opensAppToForeground: true },
    })),
  );
}

async function getPermission(): Promise<PermissionState> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await currentPlatform.isChannelBlocked(DOSE_CHANNEL_ID)) ? 'denied' : 'granted';
  }
  // Android 13 reports the status `denied` before the first request too.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionState> {
  await registerChannel(DOSE_CHANNEL_ID);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}

async function listReminderIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function scheduleReminder({ id, kind, time, title, body }: Reminder): Promise<void> {
  await registerChannel(kind);
  if (kind === 'dose') await registerDoseCategory();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      ...(kind === 'dose' && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: kind,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });
}

async function cancelReminder(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

/** Cancels by id: on Android, dismissing all notifications would remove the lock-screen timer. */
async function cancelAllReminders(): Promise<void> {
  await Promise.all((await listReminderIds()).map(cancelReminder));
}

function toReminderResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): ReminderResponse {
  return {
    reminderId: notification.request.identifier,
    action: DOSE_ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
    deliveredAtMs: currentPlatform.toDeliveryMs(notification.date),
  };
}

function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  let previousResponse: ReminderResponse | undefined;

  function deliverResponse(nativeResponse: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const response = toReminderResponse(nativeResponse);
    // The response that launched the app can arrive as an event too.
    if (isEqual(response, previousResponse)) return;
    previousResponse = response;
    listener(response);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
}

/** Returns the notifier of the operating system, and lets reminders show while the app is open. */
export function createSystemNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    canScheduleExactAlarms: currentPlatform.canScheduleExactAlarms,
    openExactAlarmSettings: currentPlatform.openExactAlarmSettings,
    listReminderIds,
    scheduleReminder,
    dismissReminder: Notifications.dismissNotificationAsync,
    cancelReminder,
    cancelAllReminders,
    subscribeToResponses,
  };
}
