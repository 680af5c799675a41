import type * as Notifications from 'expo-notifications';

/** Returns the library's own enums, with a mock for each function that reaches native code. */
export function createNotificationsMock() {
  const functions = {
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  } satisfies Partial<typeof Notifications>;
  // The package's entry point requires native modules, so only its type modules are loaded.
  return {
    ...jest.requireActual('expo-notifications/src/Notifications.types'),
    ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
    PermissionStatus: jest.requireActual('expo').PermissionStatus,
    ...functions,
  };
}

export function buildPermissionStatus(
  status: Notifications.PermissionStatus,
  canAskAgain = true,
): Notifications.NotificationPermissionsStatus {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' };
}

export function buildNotificationResponse(
  actionIdentifier = 'taken',
  date = 0,
): Notifications.NotificationResponse {
  const content = {
    title: 'Title',
    subtitle: null,
    body: 'Body',
    data: {},
    categoryIdentifier: 'dose',
    sound: null,
  };
  return {
    actionIdentifier,
    notification: { date, request: { identifier: 'reminder-1', content, trigger: null } },
  };
}
