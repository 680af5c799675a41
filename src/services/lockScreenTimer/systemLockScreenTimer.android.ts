import { Mutex } from 'es-toolkit/promise';
import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import { getText } from '~/i18n/getText';

import type { LockScreenTimer } from './LockScreenTimer';
import type { LinkFeed } from '../links/LinkFeed';

const NOTIFICATION_ID = 'timer';
const CHANNEL_ID = 'timer';

/** The resource that the expo-notifications config plugin generates. */
const SMALL_ICON = 'notification_icon';

const mutex = new Mutex();

/** Keeps calls in order, so that a slow show cannot follow the hide that came after it. */
async function runExclusively(operation: () => Promise<unknown>): Promise<void> {
  await mutex.acquire();
  try {
    await operation();
  } finally {
    mutex.release();
  }
}

export const systemLockScreenTimer: LockScreenTimer = {
  showTimer: ({ startMs, title, subtitle, url }) =>
    runExclusively(async () => {
      // Android hides low-importance notifications from the lock screen by default.
      const channelId = await notifee.createChannel({
        id: CHANNEL_ID,
        name: getText('episodes.timerChannel'),
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
      });
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body: subtitle,
        data: { url },
        android: {
          channelId,
          smallIcon: SMALL_ICON,
          visibility: AndroidVisibility.PUBLIC,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          showChronometer: true,
          timestamp: startMs,
          pressAction: { id: 'default' },
        },
      });
    }),
  hideTimer: () => runExclusively(() => notifee.cancelNotification(NOTIFICATION_ID)),
};

function getLink(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

const pressListeners = new Set<(url: string) => void>();

function handleEvent({ type, detail }: Event): void {
  const url = getLink(detail.notification);
  if (type === EventType.PRESS && url) pressListeners.forEach((listener) => listener(url));
}

// A press on the lock screen arrives as a background event, before the app is in the foreground.
notifee.onBackgroundEvent(async (event) => handleEvent(event));
notifee.onForegroundEvent(handleEvent);

export const timerLinkFeeds: LinkFeed[] = [
  {
    getLaunchUrl: async () => getLink((await notifee.getInitialNotification())?.notification),
    subscribeToUrls(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  },
];
