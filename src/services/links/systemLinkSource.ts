import { Linking } from 'react-native';

import type { LinkSource } from './LinkSource';

/** `getInitialURL` keeps returning the launch link, which must start only one episode. */
let isLaunchLinkDelivered = false;

export const systemLinkSource: LinkSource = {
  subscribeToLinks(listener) {
    if (!isLaunchLinkDelivered) {
      isLaunchLinkDelivered = true;
      void Linking.getInitialURL().then((url) => url && listener(url));
    }
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
