import { computePureToneAverage, listHearingVisits } from '~/domain/hearing';

import { buildFlatThresholds, buildHearingTest } from '../support/hearingBuilders';

describe('computePureToneAverage', () => {
  it('returns the unrounded mean of 500, 1000, 2000 and 3000 Hz', () => {
    expect(computePureToneAverage({ 250: 90, 500: 10, 1000: 5, 2000: 5, 3000: 25, 4000: 90 })).toBe(
      11.25,
    );
  });

  it('estimates an untested 3000 Hz from 2000 and 4000 Hz', () => {
    expect(computePureToneAverage({ 500: 10, 1000: 10, 2000: 20, 4000: 60 })).toBe(20);
  });

  it('treats 0 dB at 3000 Hz as a measurement', () => {
    expect(computePureToneAverage({ 500: 0, 1000: 0, 2000: 0, 3000: 0, 4000: 80 })).toBe(0);
  });

  it.each([
    ['500 Hz is untested', { 1000: 10, 2000: 10, 3000: 10 }],
    ['3000 and 4000 Hz are untested', { 500: 10, 1000: 10, 2000: 10 }],
    ['1000 Hz has no response', { ...buildFlatThresholds(10), 1000: 'noResponse' }],
    ['3000 Hz has no response', { ...buildFlatThresholds(10), 3000: 'noResponse' }],
    [
      'the estimate needs a 4000 Hz without response',
      { ...buildFlatThresholds(10), 4000: 'noResponse' },
    ],
  ] as const)('returns null when %s', (_, thresholds) => {
    expect(computePureToneAverage(thresholds)).toBeNull();
  });
});

describe('listHearingVisits', () => {
  const baseline = buildHearingTest({ date: '2027-01-01', thresholds: buildFlatThresholds(30) });

  function getLatestChange(...tests: ReturnType<typeof buildHearingTest>[]) {
    return listHearingVisits(tests).at(-1)?.results[0]?.change;
  }

  it('groups the ears of one date, oldest visit first', () => {
    const visits = listHearingVisits([
      buildHearingTest({ ear: 'right' }),
      buildHearingTest(),
      baseline,
    ]);

    expect(visits.map(({ date, results }) => [date, results.map(({ test }) => test.ear)])).toEqual([
      ['2027-01-01', ['left']],
      ['2027-03-10', ['left', 'right']],
    ]);
  });

  it.each([
    [40, true],
    [39, false],
    [20, true],
  ])('marks a change from 30 to %i dB as significant: %s', (levelDb, isSignificant) => {
    const test = buildHearingTest({ thresholds: buildFlatThresholds(levelDb) });

    expect(getLatestChange(baseline, test)).toMatchObject({ deltaDb: levelDb - 30, isSignificant });
  });

  it('never compares one ear with the other', () => {
    expect(getLatestChange(baseline, buildHearingTest({ ear: 'right' }))).toBeNull();
  });

  it('compares across a test that has no average', () => {
    const incomplete = buildHearingTest({ date: '2027-02-01', thresholds: { 250: 50 } });

    expect(getLatestChange(baseline, incomplete, buildHearingTest())?.sinceDate).toBe('2027-01-01');
  });

  it('uses the newer of two tests of one ear on one date', () => {
    const newerTest = buildHearingTest({ updatedAt: 2 });

    const [visit] = listHearingVisits([newerTest, buildHearingTest({ updatedAt: 1 })]);

    expect(visit?.results.map(({ test }) => test)).toEqual([newerTest]);
  });
});
