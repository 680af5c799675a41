import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '../../scripts/preview/launchChromium';
import { listClippedWords } from '../../scripts/preview/listClippedWords';
import { openPreview, PREVIEW_DEVICES } from '../../scripts/preview/openPreview';

const device = PREVIEW_DEVICES['large-text'];
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();

describe('edge case 17: 320 points wide at font scale 2.0', () => {
  it('shows End without scrolling', async () => {
    const page = await openPreview(browser, 'scenario=empty', device);

    await getButton(page, 'Start episode').click();
    await getButton(page, 'Show help card').waitFor();

    const box = (await getButton(page, 'End').boundingBox())!;
    expect(box.y + box.height).toBeLessThanOrEqual(device.height);
  });

  it('clips no label through Start, End, severity 7 and Save', async () => {
    const page = await openPreview(browser, 'scenario=empty', device);
    const buttonNames = [
      'Start episode',
      'End',
      ...Array(7).fill('Increase Severity'),
      'Save episode',
    ];
    const clippedWords = [];

    for (const name of buttonNames) {
      await getButton(page, name).waitFor();
      clippedWords.push(...(await listClippedWords(page)));
      await getButton(page, name).click();
    }
    await page.getByRole('tab', { name: 'History' }).click();
    await page.getByText('Episode · severity 7').waitFor();

    expect(clippedWords).toEqual([]);
  });
});
