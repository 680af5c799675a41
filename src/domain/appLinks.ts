export const START_EPISODE_URL = 'stillpoint://episode/start';
export const ACTIVE_EPISODE_URL = 'stillpoint://episode/active';
export const PRIVACY_URL = 'stillpoint://privacy';

/** Returns `url` in lower case, without its query, fragment or trailing slash. */
export function normalizeLink(url: string): string {
  return url.replace(/\/*([?#].*)?$/, '').toLowerCase();
}
