import { noop } from 'es-toolkit/function';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './Haptics';

/** Rejections are ignored: they only mean that the device has no vibration motor. */
export const systemHaptics: Haptics = {
  playSelection: () => void selectionAsync().catch(noop),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};
