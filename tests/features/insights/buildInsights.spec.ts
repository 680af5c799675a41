import { getTrailingRange } from '~/domain/calendarDate';
import type { EarCheck } from '~/domain/records/earCheck';
import type { Episode } from '~/domain/records/episode';
import { buildEarTrendsChart } from '~/features/insights/buildEarTrendsChart';
import { buildEpisodeInsights } from '~/features/insights/buildEpisodeInsights';
import { getRangeStart } from '~/features/insights/insightsRanges';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { buildEarCheck, buildEpisode } from '../../support/builders';
import { createTestRuntime } from '../../support/createTestDevice';
import { buildHearingTest } from '../../support/hearingBuilders';

const currentDate = '2027-04-30';
const context = {
  range: getTrailingRange(currentDate, 89),
  currentDate,
  formatter: createFormatter(US_LOCALE),
};

function buildInsights(episodes: Episode[]) {
  return buildEpisodeInsights({ episodes, hearingTests: [], treatments: [] }, context);
}

function buildEpisodesOn(...dates: string[]) {
  return dates.map((date) => buildEpisode({ startAt: `${date}T08:00:00+01:00` }));
}

function buildEarTrends(earChecks: EarCheck[]) {
  return buildEarTrendsChart({ earChecks, episodes: [], hearingTests: [] }, null, context);
}

describe('severity', () => {
  it('leaves an unrated episode out of the mean, and says so', () => {
    const episodes = [buildEpisode({ severity: 8 }), buildEpisode({ severity: null })];

    expect(buildInsights(episodes).severity?.headline).toMatchObject({
      value: '8',
      caption: '1 of 2 episodes rated · Feb 1 – Apr 30',
    });
  });

  it('has no mean for a month without episodes', () => {
    const { severity } = buildInsights([buildEpisode({ severity: 8 })]);

    expect(severity?.means.map(({ value }) => value)).toEqual([null, 8, null]);
  });

  it('says that no episode is rated instead of drawing a chart', () => {
    expect(buildInsights([buildEpisode({ severity: null })])).toMatchObject({
      severity: null,
      emptyMessages: { severity: 'No episode in this period has a rating' },
    });
  });
});

it.each([
  [['2027-03-01', '2027-03-08', '2027-03-09'], 'Monday'],
  [['2027-03-01', '2027-03-02'], 'Monday and Tuesday'],
  [['2027-03-01', '2027-03-02', '2027-03-03'], 'No single day'],
])('names the most common day of %j as %s', (dates, expectedName) => {
  expect(buildInsights(buildEpisodesOn(...dates)).weekdays?.headline.value).toBe(expectedName);
});

it('states a tie between the most common symptoms', () => {
  const { symptoms } = buildInsights([buildEpisode({ symptoms: ['vertigo', 'nausea'] })]);

  expect(symptoms?.headline.caption).toContain('Tied with 1 more');
});

it('counts a month before the first episode as unknown, and a later empty month as zero', () => {
  const { timeline } = buildInsights(buildEpisodesOn('2027-03-10'));

  expect(timeline.series.map(({ value }) => value)).toEqual([null, 1, 0]);
});

it('tells an empty range from an empty diary', () => {
  const { emptyMessages } = buildInsights(buildEpisodesOn('2026-01-01'));

  expect(emptyMessages.episodes).toBe('No episodes in this period');
});

describe('ear trends', () => {
  it('weights each day equally, however many checks it has', () => {
    const chart = buildEarTrends([
      buildEarCheck({ ringing: 8 }),
      buildEarCheck({ ringing: 10 }),
      buildEarCheck({ ringing: 1, takenAt: '2027-03-11T20:00:00+01:00' }),
    ]);

    expect(chart?.headline.metrics[0]).toEqual({ label: 'Ringing', value: '5' });
  });

  it('starts with the most checked ear', () => {
    const earChecks = (['left', 'right', 'right'] as const).map((ear) => buildEarCheck({ ear }));

    expect(buildEarTrends(earChecks)?.ear).toBe('right');
  });

  it.each([
    [['both'], ['both']],
    [
      ['left', 'both'],
      ['left', 'right'],
    ],
    [
      ['left', 'unknown'],
      ['left', 'unknown'],
    ],
  ] as const)('offers, for checks of %j, the ears %j', (checkedEars, expectedOptions) => {
    const earChecks = checkedEars.map((ear) => buildEarCheck({ ear }));

    expect(buildEarTrends(earChecks)?.earOptions).toEqual(expectedOptions);
  });
});

describe('all-time range', () => {
  it('starts at the earliest entry of any charted type', () => {
    const hearingTests = [buildHearingTest({ date: '2020-05-04' })];
    const { diary } = createTestRuntime({ records: { episodes: [buildEpisode()], hearingTests } });

    expect(getRangeStart(diary, Infinity, currentDate)).toBe('2020-05-04');
  });

  it('spans 30 days in an empty diary', () => {
    expect(getRangeStart(createTestRuntime().diary, Infinity, currentDate)).toBe('2027-04-01');
  });
});
