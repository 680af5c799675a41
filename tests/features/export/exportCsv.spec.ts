import fc from 'fast-check';
import Papa from 'papaparse';

import { exportCsv } from '~/features/export/csv/exportCsv';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { generateSampleDiary } from '../../../dev/sampleDiary/generateSampleDiary';
import { buildDailyLog, buildEarCheck, buildEpisode } from '../../support/builders';
import { createTestDevice, createTestRuntime } from '../../support/createTestDevice';
import {
  JANUARY_BOUNDARY_RECORDS,
  JANUARY_RANGE,
  SPECIAL_NOTES,
} from '../../support/exportRecords';
import { buildHearingTest } from '../../support/hearingBuilders';

const MARCH = { from: '2027-03-01', to: '2027-03-17' };

function exportRecords(records, { tier = 'free', range = MARCH, shouldIncludeNotes = true } = {}) {
  const runtime = createTestRuntime({ records, tier });
  return exportCsv(runtime, { range, shouldIncludeNotes }, createFormatter(US_LOCALE));
}

/** Returns each section's rows as objects, by section title. */
async function exportSections(records, options?) {
  const { text } = await exportRecords(records, options);
  const sections = [[]];
  for (const row of Papa.parse(text.slice(0, -2), { delimiter: ',', newline: '\r\n' }).data) {
    if (row.length === 1 && row[0] === '') sections.push([]);
    else sections.at(-1).push(row);
  }
  return Object.fromEntries(
    sections.map(([[title], header, ...rows]) => [
      title,
      rows.map((row) => Object.fromEntries(row.map((cell, index) => [header[index], cell]))),
    ]),
  );
}

async function exportNotes(notesList, options?) {
  const episodes = notesList.map((notes, index) => buildEpisode({ id: `id${index}`, notes }));
  return (await exportSections({ episodes }, options)).Episodes.map((row) => row.Notes);
}

it('starts with a byte-order mark', async () => {
  expect((await exportRecords({})).text).toMatch(/^\uFEFFStillpoint diary/);
});

it('names the file after the range', async () => {
  expect((await exportRecords({})).fileName).toBe('Stillpoint-diary-2027-03-01-to-2027-03-17.csv');
});

it('has every section except triggers on the free tier', async () => {
  expect(Object.keys(await exportSections({}))).toEqual([
    'Stillpoint diary (self-reported)',
    'Episodes',
    'Symptom frequencies',
    'Daily logs',
    'Ear checks',
    'Hearing tests',
    'Doses',
    'Treatments',
  ]);
});

it('gives Pro the triggers of the diary through the end of the range', async () => {
  const records = generateSampleDiary(365, createTestDevice().clock);

  const sections = await exportSections(records, { tier: 'pro', range: JANUARY_RANGE });

  expect(sections['Trigger correlations']).toContainEqual(
    expect.objectContaining({
      Factor: 'High salt',
      From: '2026-03-18',
      To: '2027-01-10',
      Ratio: expect.stringMatching(/^\d/),
    }),
  );
});

it('edge case 12: keeps each note in one record and escapes a formula', async () => {
  expect(await exportNotes(SPECIAL_NOTES)).toEqual([SPECIAL_NOTES[0], "'=1+1", SPECIAL_NOTES[2]]);
});

it.each(['+1', '-1', '@SUM(A1)', '\t1', ' =1', '=1\nsecond line'])('escapes %j', async (notes) => {
  expect(await exportNotes([notes])).toEqual([`'${notes}`]);
});

it('preserves any note that starts with a letter', async () => {
  const unit = fc.constantFrom('"', ',', '\r', '\n', ' ', '=', 'é', '😵');

  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await exportNotes([`a${text}`])).toEqual([`a${text}`]);
    }),
    { numRuns: 40 },
  );
});

it('leaves notes out on request', async () => {
  expect(await exportNotes(['Private'], { shouldIncludeNotes: false })).toEqual(['']);
});

it('edge case 13: includes both ends of the range and an overlapping episode', async () => {
  const sections = await exportSections(JANUARY_BOUNDARY_RECORDS, { range: JANUARY_RANGE });

  expect(sections).toMatchObject({
    Episodes: [{ Start: '2026-12-31 22:00', End: '2027-01-01 03:00', 'Duration (min)': '300' }],
    'Ear checks': [{ Time: '2027-01-10 23:59' }],
  });
});

it('writes a missing value as blank and a recorded 0 as 0', async () => {
  const sections = await exportSections({ dailyLogs: [buildDailyLog({ alcoholDrinks: 0 })] });

  expect(sections['Daily logs']).toMatchObject([{ 'Alcohol (drinks)': '0', 'Sleep (h)': '' }]);
});

it('leaves the end and duration of an open episode blank', async () => {
  const sections = await exportSections({ episodes: [buildEpisode({ endAt: null })] });

  expect(sections.Episodes).toMatchObject([{ End: '', 'Duration (min)': '' }]);
});

it('orders the ear checks of one day by time', async () => {
  const earChecks = [
    buildEarCheck({ id: '2027-03-10_a', takenAt: '2027-03-10T20:00:00+01:00' }),
    buildEarCheck({ id: '2027-03-10_b', takenAt: '2027-03-10T08:00:00+01:00' }),
  ];

  const sections = await exportSections({ earChecks });

  expect(sections['Ear checks']).toMatchObject([
    { Time: '2027-03-10 08:00' },
    { Time: '2027-03-10 20:00' },
  ]);
});

it('distinguishes negative, untested and absent responses in a hearing test', async () => {
  const test = buildHearingTest({ thresholds: { 250: -10, 8000: 'noResponse' } });

  const sections = await exportSections({ hearingTests: [test] });

  expect(sections['Hearing tests']).toMatchObject([
    { '250 Hz (dB HL)': '-10', '500 Hz (dB HL)': '', '8000 Hz (dB HL)': 'No response' },
  ]);
});

it('gives each symptom’s share of the episodes', async () => {
  const episodes = [buildEpisode({ symptoms: ['nausea'] }), buildEpisode({ symptoms: [] })];

  const sections = await exportSections({ episodes });

  expect(sections['Symptom frequencies']).toEqual([
    { Symptom: 'Nausea', Episodes: '1', 'Share of episodes (%)': '50' },
  ]);
});

it('writes every dose of a diary that spans several batches', async () => {
  const records = generateSampleDiary(365, createTestDevice().clock);

  const sections = await exportSections(records, { range: { ...MARCH, from: '2026-01-01' } });

  expect(sections.Doses).toHaveLength(records.doseEvents.length);
});
