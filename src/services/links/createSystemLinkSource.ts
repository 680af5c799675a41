import { Linking } from 'react-native';

import type { LinkFeed } from './LinkFeed';
import type { LinkSource } from './LinkSource';

const urlSchemeFeed: LinkFeed = {
  getLaunchUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** Merges the app's URL scheme with `otherFeeds`. */
export function createSystemLinkSource(otherFeeds: LinkFeed[] = []): LinkSource {
  const feeds = [urlSchemeFeed, ...otherFeeds];
  // A feed keeps returning its launch link, which must start only one episode.
  const unreadFeeds = [...feeds];
  return {
    subscribeToLinks(listener) {
      for (const feed of unreadFeeds.splice(0)) {
        void feed.getLaunchUrl().then((url) => url && listener(url));
      }
      const unsubscribers = feeds.map((feed) => feed.subscribeToUrls(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
