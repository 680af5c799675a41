import { createLiveActivity, type LiveActivity, type LiveActivityFactory } from 'expo-widgets';

import { systemLockScreenTimer } from '~/services/lockScreenTimer/systemLockScreenTimer';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
}));

const factory: jest.Mocked<LiveActivityFactory> =
  jest.mocked(createLiveActivity).mock.results[0]!.value;
const layout = jest.mocked(createLiveActivity).mock.calls[0]![1];
const endActivity = jest.fn<ReturnType<LiveActivity['end']>, Parameters<LiveActivity['end']>>();
const content = { startMs: 1000, title: 'Title', subtitle: 'Subtitle', url: 'stillpoint://link' };

beforeEach(() => {
  endActivity.mockReset();
  factory.start.mockReset();
  factory.getInstances.mockReturnValue([{ end: endActivity } as unknown as LiveActivity]);
});

it('registers a layout that Babel serialized for the widget extension', () => {
  expect(layout).toEqual(expect.stringContaining('timerInterval'));
});

it('starts an activity from startMs with the link', async () => {
  await systemLockScreenTimer.showTimer(content);

  expect(factory.start).toHaveBeenCalledWith(
    expect.objectContaining({ startMs: 1000 }),
    content.url,
  );
});

it('replaces an activity from an earlier launch', async () => {
  await systemLockScreenTimer.showTimer(content);

  expect(endActivity).toHaveBeenCalledWith('immediate');
});

it('keeps the running activity when the system refuses a new one', async () => {
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are disabled');
  });

  await expect(systemLockScreenTimer.showTimer(content)).rejects.toThrow('disabled');
  expect(endActivity).not.toHaveBeenCalled();
});

it('removes the activity at once when hidden', async () => {
  await systemLockScreenTimer.hideTimer();

  expect(endActivity).toHaveBeenCalledWith('immediate');
});
