import notifee, { EventType } from 'react-native-notify-kit';

import {
  systemLockScreenTimer,
  timerLinkFeeds,
} from '~/services/lockScreenTimer/systemLockScreenTimer';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const handleBackgroundEvent = mockedNotifee.onBackgroundEvent.mock.calls[0]![0];
const content = { startMs: 1000, title: 'Title', subtitle: 'Subtitle', url: 'stillpoint://link' };
const notification = { data: { url: content.url } };

beforeEach(() => jest.clearAllMocks());

it('posts an ongoing chronometer from startMs', async () => {
  await systemLockScreenTimer.showTimer(content);

  expect(mockedNotifee.displayNotification.mock.calls[0]![0].android).toMatchObject({
    ongoing: true,
    autoCancel: false,
    showChronometer: true,
    timestamp: 1000,
  });
});

it('cancels only its own notification', async () => {
  await systemLockScreenTimer.showTimer(content);

  await systemLockScreenTimer.hideTimer();

  const { id } = mockedNotifee.displayNotification.mock.calls[0]![0];
  expect(mockedNotifee.cancelNotification).toHaveBeenCalledWith(id);
});

it('hides after a show that is still in progress', async () => {
  await Promise.all([systemLockScreenTimer.showTimer(content), systemLockScreenTimer.hideTimer()]);

  expect(mockedNotifee.cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockedNotifee.displayNotification.mock.invocationCallOrder[0]!,
  );
});

it('delivers the link of a press in the background', async () => {
  const listener = jest.fn();
  timerLinkFeeds[0]!.subscribeToUrls(listener);

  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification } });

  expect(listener).toHaveBeenCalledWith(content.url);
});

it('delivers the link of the press that launched the app', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });

  expect(await timerLinkFeeds[0]!.getLaunchUrl()).toBe(content.url);
});
