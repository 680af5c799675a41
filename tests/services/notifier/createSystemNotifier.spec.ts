import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSystemNotifier } from '~/services/notifier/createSystemNotifier';
import type { Reminder } from '~/services/notifier/Notifier';

import {
  buildNotificationResponse,
  buildPermissionStatus,
} from '../../support/notificationBuilders';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notificationBuilders').createNotificationsMock(),
);
jest.mock('react-native-notify-kit', () => ({}));

const library = jest.mocked(Notifications);
const { GRANTED, DENIED, UNDETERMINED } = Notifications.PermissionStatus;

const DOSE_REMINDER: Reminder = {
  id: 'reminder-1',
  kind: 'dose',
  time: '08:05',
  title: 'Title',
  body: 'Body',
};

beforeEach(() => {
  jest.resetAllMocks();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

it('shows a reminder while the app is open', async () => {
  createSystemNotifier();

  const handler = library.setNotificationHandler.mock.lastCall![0]!;

  expect(await handler.handleNotification(buildNotificationResponse().notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('getPermission', () => {
  it.each([
    [GRANTED, true, 'granted'],
    [UNDETERMINED, true, 'undetermined'],
    [DENIED, true, 'undetermined'],
    [DENIED, false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedState) => {
    library.getPermissionsAsync.mockResolvedValue(buildPermissionStatus(status, canAskAgain));

    expect(await createSystemNotifier().getPermission()).toBe(expectedState);
  });
});

describe('scheduleReminder', () => {
  it('schedules a daily trigger under the id of the reminder', async () => {
    await createSystemNotifier().scheduleReminder(DOSE_REMINDER);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Title', body: 'Body', sound: true, categoryIdentifier: 'dose' },
      trigger: { type: 'daily', channelId: 'dose', hour: 8, minute: 5 },
    });
  });

  it('registers Taken and Skip as actions that open the app', async () => {
    await createSystemNotifier().scheduleReminder(DOSE_REMINDER);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('dose', [
      { identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
      { identifier: 'skipped', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
    ]);
  });

  it('gives the evening reminder no actions', async () => {
    await createSystemNotifier().scheduleReminder({ ...DOSE_REMINDER, kind: 'dailyLog' });

    expect(library.scheduleNotificationAsync.mock.lastCall![0].content).not.toHaveProperty(
      'categoryIdentifier',
    );
  });
});

it('cancels and dismisses all reminders by id, which spares the lock-screen timer', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    buildNotificationResponse().notification.request,
  ]);

  await createSystemNotifier().cancelAllReminders();

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-1');
  expect(library.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

describe('subscribeToResponses', () => {
  const listener = jest.fn();

  it.each([
    ['taken', 'taken'],
    ['skipped', 'skipped'],
    ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ])('maps actionIdentifier %s to %s', (actionIdentifier, action) => {
    createSystemNotifier().subscribeToResponses(listener);

    emitResponse(buildNotificationResponse(actionIdentifier));

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ reminderId: 'reminder-1', action }),
    );
  });

  it('reads the delivery date as seconds on iOS and as milliseconds on Android', () => {
    const date = Platform.OS === 'ios' ? 1_805_266_800.25 : 1_805_266_800_250;
    createSystemNotifier().subscribeToResponses(listener);

    emitResponse(buildNotificationResponse('taken', date));

    expect(listener.mock.lastCall[0].deliveredAtMs).toBe(1_805_266_800_250);
  });

  it('delivers the response of a cold start and clears it', () => {
    library.getLastNotificationResponse.mockReturnValue(buildNotificationResponse());

    createSystemNotifier().subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers a launch response once when it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(buildNotificationResponse());
    createSystemNotifier().subscribeToResponses(listener);

    emitResponse(buildNotificationResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes its listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    library.addNotificationResponseReceivedListener.mockReturnValue(subscription);

    createSystemNotifier().subscribeToResponses(listener)();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
