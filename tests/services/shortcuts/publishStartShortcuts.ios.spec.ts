import { setItems } from 'expo-quick-actions';
import { createWidget } from 'expo-widgets';

import { publishStartShortcuts } from '~/services/shortcuts/publishStartShortcuts';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-quick-actions', () => ({ setItems: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })) }));

const shortcut = { title: 'Start episode', url: 'stillpoint://episode/start' };

beforeAll(() => publishStartShortcuts(shortcut));

it('registers a layout that Babel serialized for the widget extension', () => {
  expect(createWidget).toHaveBeenCalledWith(
    'StartEpisodeWidget',
    expect.stringContaining('widgetURL(props.url)'),
  );
});

it('gives the widget its title and link', () => {
  const widget = jest.mocked(createWidget).mock.results[0]!.value;

  expect(widget.updateSnapshot).toHaveBeenCalledWith(expect.objectContaining(shortcut));
});

it('publishes the quick action', () => {
  expect(setItems).toHaveBeenCalledWith([
    { id: shortcut.url, title: shortcut.title, icon: 'play' },
  ]);
});
