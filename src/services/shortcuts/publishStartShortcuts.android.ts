import { publishQuickAction } from './quickActions';
import type { StartShortcut } from './StartShortcut';

/** The resource that app.config.ts generates for the shortcut. */
const ICON_RESOURCE_NAME = 'shortcut_start';

export function publishStartShortcuts(shortcut: StartShortcut): Promise<void> {
  return publishQuickAction(shortcut, ICON_RESOURCE_NAME);
}
