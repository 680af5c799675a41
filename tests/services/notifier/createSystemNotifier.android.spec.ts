import * as Notifications from 'expo-notifications';
import notifee, {
  AndroidNotificationSetting,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { createSystemNotifier } from '~/services/notifier/createSystemNotifier';

import { buildPermissionStatus } from '../../support/notificationBuilders';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notificationBuilders').createNotificationsMock(),
);
jest.mock('react-native-notify-kit', () => ({
  ...jest.requireActual('react-native-notify-kit/dist/types/NotificationAndroid'),
  __esModule: true,
  default: { getNotificationSettings: jest.fn(), openAlarmPermissionSettings: jest.fn() },
}));

const library = jest.mocked(Notifications);

beforeEach(() => {
  jest.resetAllMocks();
  library.getPermissionsAsync.mockResolvedValue(
    buildPermissionStatus(Notifications.PermissionStatus.GRANTED),
  );
});

it('creates the channel before it requests permission', async () => {
  await createSystemNotifier().requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

it('creates a channel of high importance for the reminder', async () => {
  await createSystemNotifier().scheduleReminder({
    id: 'evening',
    kind: 'dailyLog',
    time: '20:30',
    title: 'Title',
    body: 'Body',
  });

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
    'dailyLog',
    expect.objectContaining({
      name: 'Evening reminder',
      importance: Notifications.AndroidImportance.HIGH,
    }),
  );
});

it('reports a blocked dose channel as denied', async () => {
  library.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel);

  expect(await createSystemNotifier().getPermission()).toBe('denied');
});

it.each([
  [AndroidNotificationSetting.ENABLED, true],
  [AndroidNotificationSetting.NOT_SUPPORTED, true],
  [AndroidNotificationSetting.DISABLED, false],
])('maps the alarm setting %i to canScheduleExactAlarms %s', async (alarm, expectedResult) => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ android: { alarm } } as NotificationSettings);

  expect(await createSystemNotifier().canScheduleExactAlarms()).toBe(expectedResult);
});

it('opens the alarm permission settings', async () => {
  await createSystemNotifier().openExactAlarmSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});
