import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/preview/launchChromium';
import { openPreview, PREVIEW_DEVICES } from '../../scripts/preview/openPreview';
import { openTab } from '../../scripts/screenshots/Screenshot';

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  page = await openPreview(browser, 'scenario=one-entry', PREVIEW_DEVICES.light);
  await openTab('Insights')(page);
  await openTab('Ears')(page);
});

afterEach(() => page.close());

function getEarChart() {
  return page.getByRole('slider', { name: /^Ear trends/ });
}

it('inspects the day under a tap', async () => {
  await getEarChart().click({ position: { x: 5, y: 60 } });

  expect(await getEarChart().getAttribute('aria-valuetext')).toMatch(/Sep 30$/);
});

it('ends the inspection on a second tap', async () => {
  await getEarChart().click({ clickCount: 2 });

  expect(await getEarChart().getAttribute('aria-valuetext')).toBeNull();
});

it('follows a horizontal drag', async () => {
  const { x, y, width } = (await getEarChart().boundingBox())!;
  await page.mouse.move(x + 20, y + 60);
  await page.mouse.down();

  await page.mouse.move(x + width - 5, y + 60, { steps: 10 });

  expect(await getEarChart().getAttribute('aria-valuetext')).toMatch(/Oct 29$/);
});
