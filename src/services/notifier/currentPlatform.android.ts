import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';

import type { NotifierPlatform } from './NotifierPlatform';

/** expo-notifications does not expose the exact-alarm permission, so notify-kit reads it. */
export const currentPlatform: NotifierPlatform = {
  async registerChannel(channelId, name) {
    await setNotificationChannelAsync(channelId, {
      name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  },
  async isChannelBlocked(channelId) {
    const channel = await getNotificationChannelAsync(channelId);
    return channel?.importance === AndroidImportance.NONE;
  },
  async canScheduleExactAlarms() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED;
  },
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  toDeliveryMs: (epochMs) => epochMs,
};
