import { screen } from '@testing-library/react-native';

import { MILESTONE_DAYS } from '~/domain/records/milestone';

import { GB_LOCALE } from '../../dev/fakes/createFakeServices';
import { buildEarCheck, buildEpisode } from '../support/builders';
import { adjustChart, getChart } from '../support/charts';
import { TEST_NOW, type TestDeviceOptions } from '../support/createTestDevice';
import { buildHearingTest, buildTreatment } from '../support/hearingBuilders';
import { openTab, pressControl, renderApp } from '../support/renderApp';

/** Recorded in advance, so that no celebration covers the screen. */
const milestones = MILESTONE_DAYS.map((days) => ({
  id: String(days),
  updatedAt: 1,
  days,
  reachedAt: TEST_NOW,
}));

async function openInsights(options?: TestDeviceOptions) {
  await renderApp({ ...options, records: { milestones, ...options?.records } });
  await openTab('Insights');
}

const WEEKDAY_CHART = /^Episodes by day of the week/;

it('check 1: a fresh install shows an empty state for each episode chart', async () => {
  await openInsights();

  expect(screen.getAllByText('No episodes logged yet')).toHaveLength(4);
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('check 1: a fresh install shows an empty state for ear trends and hearing', async () => {
  await openInsights();

  await pressControl('Ears', 'tab');

  expect(screen.getByText('No ear checks in this period')).toBeVisible();
  expect(screen.getByText(/^Copy the numbers from your audiogram/)).toBeVisible();
});

it('check 3: the weekday chart counts a three-day episode once, on its first day', async () => {
  const episodes = [
    buildEpisode({ startAt: '2027-03-08T22:00:00+01:00', endAt: '2027-03-10T03:00:00+01:00' }),
  ];

  await openInsights({ records: { episodes } });

  expect(getChart(WEEKDAY_CHART)).toHaveAccessibleName(
    /Sunday 0, Monday 1, Tuesday 0, Wednesday 0, Thursday 0, Friday 0, Saturday 0\.$/,
  );
});

it('edge case 7: the 7-day ear trend lists 23–29 March once each after the DST change', async () => {
  const earChecks = [buildEarCheck({ takenAt: '2027-03-28T20:00:00+02:00' })];
  await openInsights({ now: '2027-03-29T00:30:00+02:00', records: { earChecks } });
  await pressControl('Ears', 'tab');
  await pressControl('7 days', 'radio');

  const days = [];
  while (days.length < 7) days.push((await adjustChart(/^Ear trends/, 'increment')).slice(-6));

  expect(days).toEqual(['Mar 23', 'Mar 24', 'Mar 25', 'Mar 26', 'Mar 27', 'Mar 28', 'Mar 29']);
});

it('edge case 18: Sunday is the last bar of the weekday chart in en-GB', async () => {
  const episodes = [buildEpisode({ startAt: '2027-03-14T08:00:00+01:00' })];
  await openInsights({ locale: GB_LOCALE, records: { episodes } });

  expect(await adjustChart(WEEKDAY_CHART, 'decrement')).toMatch(/^Sunday, 1 of 1 episode/);
});

describe('inspection', () => {
  const episodes = [
    buildEpisode({ startAt: '2027-03-01T08:00:00+01:00', severity: 3 }),
    buildEpisode({ startAt: '2027-03-10T08:00:00+01:00', severity: 8 }),
  ];

  it('replaces the headline with the inspected episode', async () => {
    await openInsights({ records: { episodes } });

    await adjustChart(/^Severity/, 'decrement');

    expect(screen.getByText(/^Mar 10 · 8:00.AM/)).toBeVisible();
    expect(screen.queryByText('5.5')).toBeNull();
  });

  it('stays on the last point when a screen reader steps past it', async () => {
    await openInsights({ records: { episodes } });
    await adjustChart(/^Severity/, 'decrement');

    expect(await adjustChart(/^Severity/, 'increment')).toMatch(/^8 out of 10, Mar 10/);
  });

  it('ends when the range changes', async () => {
    await openInsights({ records: { episodes } });
    await adjustChart(/^Severity/, 'decrement');

    await pressControl('30 days', 'radio');

    expect(screen.getByText('5.5')).toBeVisible();
  });

  it('names the treatments and hearing tests of the inspected month', async () => {
    const treatments = [buildTreatment({ date: '2027-03-02' })];
    await openInsights({ records: { episodes, treatments, hearingTests: [buildHearingTest()] } });

    expect(await adjustChart(/^Episodes by month/, 'decrement')).toBe(
      '2 episodes, Mar 1 – Mar 17. Mar 2 · Steroid injection. Mar 10 · Hearing test',
    );
  });
});

describe('ranges', () => {
  const episodes = [buildEpisode({ startAt: '2024-05-01T08:00:00+02:00' })];

  it('shows the whole diary to a Pro user', async () => {
    await openInsights({ tier: 'pro', records: { episodes } });

    await pressControl('All time', 'radio');

    expect(getChart(/^Severity/)).toHaveAccessibleName(/Since May 1, 2024/);
  });

  it('opens the paywall when a free user selects a longer range', async () => {
    await openInsights({ records: { episodes } });

    await pressControl('All time, with Stillpoint Pro', 'radio');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeVisible();
  });
});

it('switches the ear trends to the other ear', async () => {
  const earChecks = [
    buildEarCheck({ ear: 'left', ringing: 8 }),
    buildEarCheck({ ear: 'right', ringing: 1 }),
  ];
  await openInsights({ records: { earChecks } });
  await pressControl('Ears', 'tab');

  await pressControl('Right', 'radio');

  expect(getChart(/^Ear trends/)).toHaveAccessibleName(/Right ear.*Ringing 1,/);
});
