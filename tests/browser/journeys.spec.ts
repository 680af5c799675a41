import type { Browser } from 'playwright-core';

import { launchChromium } from '../../scripts/preview/launchChromium';
import { openPreview, PREVIEW_DEVICES } from '../../scripts/preview/openPreview';
import { fillField, openTab, pressControl, type Step } from '../../scripts/screenshots/Screenshot';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Runs `steps` in the dev entry, and returns the displayed text once it contains `expectedText`. */
async function runJourney(query: string, steps: Step[], expectedText: string) {
  const page = await openPreview(browser, query, PREVIEW_DEVICES.light);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  for (const runStep of steps) await runStep(page);
  const text = await page.getByText(expectedText).last().innerText();
  await page.close();
  return { text, pageErrors };
}

const skipOnboarding = [pressControl('I understand'), ...Array(3).fill(pressControl('Not now'))];

const JOURNEYS: Record<string, [query: string, steps: Step[], expectedText: string]> = {
  'the first day': [
    'scenario=first-run',
    [
      pressControl('I understand'),
      pressControl(/^Connect /),
      pressControl('Turn on location'),
      pressControl('Turn on notifications'),
      pressControl('Ear check'),
      pressControl('Save ear check'),
      pressControl('Doses'),
      fillField('Name', 'Betahistine'),
      pressControl('Save medicine'),
      pressControl('Start log'),
      pressControl('Low', 'radio'),
      pressControl('Save daily log'),
    ],
    '3 of 6',
  ],
  'an attack at night': [
    'scenario=typical-year&link=stillpoint://episode/start',
    [
      pressControl('Vertigo', 'checkbox'),
      pressControl('Took rescue medicine'),
      pressControl(/^End$/),
      pressControl('Later'),
      pressControl('Add details'),
      pressControl('Increase Severity'),
      pressControl('Save episode'),
      openTab('History'),
    ],
    'Episode · severity 1',
  ],
  'a month of logging': [
    'scenario=one-entry&tier=pro',
    [
      openTab('History'),
      ...Array.from({ length: 28 }, (_, index) => [
        pressControl(`October ${index + 1},`),
        pressControl('Daily log'),
        pressControl('High', 'radio'),
        pressControl('Save daily log'),
      ]).flat(),
      openTab('Insights'),
      openTab('Triggers'),
    ],
    '29 of 30',
  ],
  'the day before an appointment': [
    'scenario=paid',
    [
      openTab('Insights'),
      pressControl('Export'),
      pressControl('Share PDF'),
      pressControl(/^Back$/),
      openTab('More'),
      pressControl(/^Ask/),
      fillField('Your question', 'When was my last episode?'),
      pressControl('Send question'),
    ],
    '12 days ago',
  ],
  'a new phone': [
    'scenario=typical-year',
    [
      pressControl(/^Back up$/),
      pressControl('Create a backup'),
      pressControl('Yes, it’s saved'),
      pressControl(/^Back$/),
      openTab('More'),
      pressControl('Settings'),
      pressControl('Delete all data'),
      pressControl(/^Delete$/),
      pressControl('Delete everything'),
      ...skipOnboarding,
      pressControl('New phone?'),
      pressControl('Choose a backup file'),
      pressControl(/^Restore$/),
      (page) => page.getByText('Backup restored').waitFor(),
      pressControl(/^Back$/),
    ],
    '2 days to next milestone',
  ],
};

it.each(Object.entries(JOURNEYS))('completes %s', async (_name, [query, steps, expectedText]) => {
  const result = await runJourney(query, steps, expectedText);

  expect(result).toEqual({ text: expect.stringContaining(expectedText), pageErrors: [] });
});
