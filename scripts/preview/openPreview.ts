import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { PREVIEW_DIRECTORY } from './buildPreview';

export const PREVIEW_ORIGIN = 'http://localhost:8090';
const PREVIEW_NOW = '2026-10-29T09:41:00+01:00';

export interface PreviewDevice {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

export const PREVIEW_DEVICES = {
  light: { width: 390, height: 844, colorScheme: 'light', fontScale: 1 },
  dark: { width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  small: { width: 320, height: 568, colorScheme: 'light', fontScale: 1 },
  'large-text': { width: 320, height: 568, colorScheme: 'light', fontScale: 2 },
  tablet: { width: 1024, height: 768, colorScheme: 'light', fontScale: 1 },
} satisfies Record<string, PreviewDevice>;

/** Answers the page's requests to `PREVIEW_ORIGIN` from the built preview, without a server. */
export async function servePreview(page: Page): Promise<void> {
  await page.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
    const filePath = path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    return route.fulfill({ path: filePath });
  });
}

/** Opens the built preview with the launch options in `query`, on a fixed date. */
export async function openPreview(
  browser: Browser,
  query: string,
  { width, height, colorScheme, fontScale }: PreviewDevice,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
  });
  await page.clock.setSystemTime(PREVIEW_NOW);
  await servePreview(page);
  await page.goto(`${PREVIEW_ORIGIN}/?${query}&fontScale=${fontScale}`);
  await page.getByRole('heading').first().waitFor();
  return page;
}
