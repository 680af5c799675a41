import * as Notifications from 'expo-notifications';

import { createSystemNotifier } from '~/services/notifier/createSystemNotifier';

import { buildPermissionStatus } from '../../support/notificationBuilders';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/notificationBuilders').createNotificationsMock(),
);
jest.mock('react-native-notify-kit', () => {
  throw new Error('react-native-notify-kit is not linked on iOS');
});

const library = jest.mocked(Notifications);

it('requests alerts and sounds, without badges', async () => {
  library.getPermissionsAsync.mockResolvedValue(
    buildPermissionStatus(Notifications.PermissionStatus.GRANTED),
  );

  await createSystemNotifier().requestPermission();

  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it('schedules exactly without an alarm permission', async () => {
  expect(await createSystemNotifier().canScheduleExactAlarms()).toBe(true);
});
