import { addListener, initial, setItems, type Action } from 'expo-quick-actions';

import type { StartShortcut } from './StartShortcut';
import type { LinkFeed } from '../links/LinkFeed';

/** Sets the action in the app icon's long-press menu. Its id is its link. */
export function publishQuickAction({ title, url }: StartShortcut, icon: Action['icon']) {
  return setItems([{ id: url, title, icon }]);
}

export const quickActionFeed: LinkFeed = {
  getLaunchUrl: async () => initial?.id ?? null,
  subscribeToUrls(listener) {
    const subscription = addListener((action) => listener(action.id));
    return () => subscription.remove();
  },
};
