import type { LinkSource } from '~/services/links/LinkSource';

export interface FakeLinkSource extends LinkSource {
  /** Delivers `url` to the app, or keeps it as the launch link when the app is not running. */
  receiveLink(url: string): void;
  /** The links that the app opened, with `app-settings:` for the system settings. */
  openedUrls: string[];
}

export function createFakeLinkSource(): FakeLinkSource {
  const openedUrls: string[] = [];
  const launchUrls: string[] = [];
  let currentListener: ((url: string) => void) | null = null;

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }

  return {
    subscribeToLinks(listener) {
      currentListener = listener;
      for (const url of launchUrls.splice(0)) listener(url);
      return () => {
        currentListener = null;
      };
    },
    receiveLink(url) {
      if (currentListener) currentListener(url);
      else launchUrls.push(url);
    },
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
    openedUrls,
  };
}
