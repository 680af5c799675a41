import { createWidget } from 'expo-widgets';

import { PALETTES } from '~/theme/palettes';

import { publishQuickAction } from './quickActions';
import { StartEpisodeWidget } from './StartEpisodeWidget';
import { START_WIDGET_NAME, type StartShortcut } from './StartShortcut';

/** Publishes the quick action and the content of the home-screen and lock-screen widget. */
export async function publishStartShortcuts(shortcut: StartShortcut): Promise<void> {
  const { primaryFill, onPrimaryFill, brand } = PALETTES.light;
  createWidget(START_WIDGET_NAME, StartEpisodeWidget).updateSnapshot({
    ...shortcut,
    backgroundColor: primaryFill,
    textColor: onPrimaryFill,
    iconColor: brand,
  });
  await publishQuickAction(shortcut, 'play');
}
