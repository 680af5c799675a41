import { addListener, setItems } from 'expo-quick-actions';
import { Linking } from 'react-native';

import { createSystemLinkSource } from '~/services/links/createSystemLinkSource';
import { publishQuickAction, quickActionFeed } from '~/services/shortcuts/quickActions';

jest.mock('expo-quick-actions', () => ({
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const URL = 'stillpoint://episode/start';

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(URL);
});

it('delivers the launch link once across subscriptions', async () => {
  const linkSource = createSystemLinkSource();
  const listener = jest.fn();

  linkSource.subscribeToLinks(listener);
  linkSource.subscribeToLinks(listener);
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[URL]]);
});

it('delivers the link of the published quick action', async () => {
  const listener = jest.fn();
  await publishQuickAction({ title: 'Start episode', url: URL }, 'play');
  const [action] = jest.mocked(setItems).mock.calls[0]![0]!;
  createSystemLinkSource([quickActionFeed]).subscribeToLinks(listener);

  jest.mocked(addListener).mock.calls[0]![0](action!);

  expect(listener).toHaveBeenCalledWith(URL);
});
