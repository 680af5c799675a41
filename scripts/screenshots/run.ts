import { parseArgs } from 'node:util';

import type { Browser, Page } from 'playwright-core';

import { askScreenshots } from './askScreenshots';
import { diaryScreenshots } from './diaryScreenshots';
import { exportScreenshots } from './exportScreenshots';
import { healthScreenshots } from './healthScreenshots';
import { insightsScreenshots } from './insightsScreenshots';
import { medicationScreenshots } from './medicationScreenshots';
import type { Screenshot } from './Screenshot';
import { syncScreenshots } from './syncScreenshots';
import buildPreview from '../preview/buildPreview';
import { launchChromium } from '../preview/launchChromium';
import { listClippedWords } from '../preview/listClippedWords';
import { openPreview, PREVIEW_DEVICES, type PreviewDevice } from '../preview/openPreview';

const SCREENSHOTS = [
  ...diaryScreenshots,
  ...medicationScreenshots,
  ...insightsScreenshots,
  ...healthScreenshots,
  ...exportScreenshots,
  ...askScreenshots,
  ...syncScreenshots,
];

const LAYOUT_DELAY_MS = 250;
const MAX_HEIGHT = 5000;

/** Returns how far the content of the topmost scroll view extends past it. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

async function captureScreenshot(
  browser: Browser,
  { query, steps = [] }: Screenshot,
  device: PreviewDevice,
  outputPath: string,
): Promise<void> {
  const page = await openPreview(browser, query, device);
  try {
    for (const runStep of steps) await runStep(page);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const height = Math.min(MAX_HEIGHT, device.height + (await measureOverflow(page)));
    await page.setViewportSize({ width: device.width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: outputPath });
    const clippedWords = await listClippedWords(page);
    if (clippedWords.length > 0) throw new Error(`Clipped words: ${clippedWords.join(', ')}`);
  } finally {
    await page.close();
  }
}

/** Usage: `npm run screenshots -- [name prefix …] [--devices light,dark|all] [--skip-build]`. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    options: {
      devices: { type: 'string', default: 'light,dark' },
      'skip-build': { type: 'boolean' },
    },
    allowPositionals: true,
  });
  const devices = Object.entries(PREVIEW_DEVICES).filter(
    ([name]) => values.devices === 'all' || values.devices.split(',').includes(name),
  );
  const screenshots = SCREENSHOTS.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (!values['skip-build']) buildPreview();
  const browser = await launchChromium();
  for (const screenshot of screenshots) {
    await Promise.all(
      devices.map(async ([deviceName, device]) => {
        const outputPath = `screenshots/${deviceName}/${screenshot.name}.png`;
        try {
          await captureScreenshot(browser, screenshot, device, outputPath);
        } catch (error) {
          console.error(`${outputPath}: ${error}`);
          process.exitCode = 1;
        }
      }),
    );
  }
  await browser.close();
  console.log(`${screenshots.length} states on ${devices.length} devices are in screenshots/`);
}

void captureScreenshots();
