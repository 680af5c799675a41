import { execFileSync } from 'node:child_process';

import { getTrailingRange } from '~/domain/calendarDate';
import { buildReport } from '~/features/report/buildReport';
import { createFormatter } from '~/i18n/createFormatter';

import { GB_LOCALE, US_LOCALE } from '../../dev/fakes/createFakeServices';
import { generateSampleDiary } from '../../dev/sampleDiary/generateSampleDiary';
import { launchChromium } from '../../scripts/preview/launchChromium';
import { printReport } from '../../scripts/preview/printReport';
import { buildDailyLog, buildEarCheck, buildEpisode } from '../support/builders';
import { createTestDevice, createTestRuntime } from '../support/createTestDevice';
import { JANUARY_BOUNDARY_RECORDS, JANUARY_RANGE, SPECIAL_NOTES } from '../support/exportRecords';
import { buildHearingTest } from '../support/hearingBuilders';

const LAST_30_DAYS = getTrailingRange('2027-03-17', 30);
const LAST_YEAR = getTrailingRange('2027-03-17', 365);
const SAMPLE_DIARY = generateSampleDiary(365, createTestDevice().clock);

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

/** Prints a real PDF and returns the text of each page in document order. */
async function printPages(records, options = {}) {
  const { range = LAST_30_DAYS, shouldIncludeNotes = true, locale = GB_LOCALE } = options;
  const runtime = createTestRuntime({ tier: 'pro', records });
  const report = await buildReport(runtime, { range, shouldIncludeNotes }, createFormatter(locale));
  const input = await printReport(browser, report);
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}

async function printText(records, options?) {
  return (await printPages(records, options)).join('');
}

describe('check 11: the PDF for 30 days', () => {
  let text;

  beforeAll(async () => {
    const isEarlier = ({ id, startAt = id }) => startAt < LAST_30_DAYS.from;
    text = await printText({
      episodes: [
        ...SAMPLE_DIARY.episodes.filter(isEarlier),
        buildEpisode({ endAt: '2027-03-10T09:30:00+01:00', severity: 7 }),
        buildEpisode({ severity: 4, symptoms: ['vertigo', 'dropAttack'] }),
      ],
      dailyLogs: [
        ...SAMPLE_DIARY.dailyLogs.filter(isEarlier),
        buildDailyLog({ date: '2027-03-09', sodiumLevel: 'high', stress: 4, sleepHours: 6.5 }),
      ],
      earChecks: [buildEarCheck({ ringing: 6, fullness: 5, muffled: 4 })],
    });
  });

  it.each([
    ['the period', /16 Feb 2027 – 17 Mar 2027/],
    ['the vertigo count', /\b1\s*Vertigo episodes/],
    ['the median severity', /\b5\.5\s*Median severity/],
    ['the days logged', /\b2\s*Days logged/],
    ['the episode summary', /Episode summary[^]*20 min to 12 h 1\n/],
    ['symptom frequencies', /Symptom frequencies[^]*Vertigo 2 100%/],
    ['correlations', /Trigger correlations[^]*high-salt days\s*\d+%\s*\d+ of \d+ days/],
    ['the episodes', /Wed 10 08:00 1 h 30 min 7 Left Vertigo/],
    ['daily logs', /Daily logs[^]*9 Mar High 4 6\.5/],
    ['ear checks', /Ear checks[^]*10 Mar 20:00 Left 6 5 4/],
    ['the source of the data', /self-reported by the patient/],
  ])('contains %s', (_content, pattern) => {
    expect(text).toMatch(pattern);
  });
});

it('edge case 12: shows notes literally', async () => {
  const text = await printText({ episodes: SPECIAL_NOTES.map((notes) => buildEpisode({ notes })) });

  for (const notes of SPECIAL_NOTES) expect(text).toContain(notes);
});

it('edge case 13: includes both ends of the range and an overlapping episode', async () => {
  const text = await printText(JANUARY_BOUNDARY_RECORDS, { range: JANUARY_RANGE });

  expect(text.match(/^\w+ \w+ \d\d:\d\d/gm)).toEqual(['Thu 31 22:00', '10 Jan 23:59']);
});

it('leaves notes out on request', async () => {
  const records = {
    episodes: [buildEpisode({ notes: 'Private' })],
    hearingTests: [buildHearingTest({ notes: 'Private' })],
  };

  expect(await printText(records, { shouldIncludeNotes: false })).not.toContain('Private');
});

it('compares a hearing test with one before the range', async () => {
  const thresholds = { 500: 25, 1000: 25, 2000: 25, 4000: 25 };
  const hearingTests = [
    buildHearingTest({ id: 'earlier', date: '2026-11-02', thresholds }),
    buildHearingTest(),
  ];

  expect(await printText({ hearingTests })).toContain('PTA 15 dB worse than on 2 Nov 2026');
});

it('fits an empty range on one page that says what is missing', async () => {
  expect(await printPages({})).toEqual([expect.stringContaining('No episodes were recorded')]);
});

it('repeats the header of a table that continues on the next page', async () => {
  const episodes = Array.from({ length: 20 }, () => buildEpisode({ notes: 'line\n'.repeat(8) }));

  const pages = (await printPages({ episodes })).filter((page) => page.includes('Wed 10 08:00'));

  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toContain('Start Duration Severity');
});

it.each([
  ['A4', GB_LOCALE],
  ['Letter', US_LOCALE],
])('keeps the summary of a year on the first %s page', async (_paper, locale) => {
  const [firstPage] = await printPages(SAMPLE_DIARY, { range: LAST_YEAR, locale });

  expect(firstPage).toMatch(/Days logged[^]*Episodes by month[^]*Betahistine[^]*\nTreatments\n/);
});
