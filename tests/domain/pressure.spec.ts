import fc from 'fast-check';

import { fromDayIndex } from '~/domain/calendarDate';
import { computePressureTrend, findPressureDropDays, listPressureDays } from '~/domain/pressure';

import { buildWeatherSample, OTHER_LOCATION } from '../support/weatherBuilders';

describe('findPressureDropDays', () => {
  it.each([
    [1008.1, true],
    [1008.14, true],
    [1008.2, false],
    [1020, false],
  ])('classifies a mean of %d hPa after 1013.1 hPa as isInBucket %s', (pressureHpa, isInBucket) => {
    const samples = [
      buildWeatherSample('2027-03-01T12:00:00+01:00', 1013.1),
      buildWeatherSample('2027-03-02T12:00:00+01:00', pressureHpa),
    ];

    expect(findPressureDropDays(samples)).toEqual([{ date: '2027-03-02', isInBucket }]);
  });

  it('compares daily means, not extremes', () => {
    const samples = [
      buildWeatherSample('2027-03-01T12:00:00+01:00', 1013),
      buildWeatherSample('2027-03-02T06:00:00+01:00', 1004),
      buildWeatherSample('2027-03-02T18:00:00+01:00', 1014),
    ];

    expect(findPressureDropDays(samples)).toEqual([{ date: '2027-03-02', isInBucket: false }]);
  });

  it('omits a day whose previous day has no sample', () => {
    const samples = [
      buildWeatherSample('2027-03-01T12:00:00+01:00', 1020),
      buildWeatherSample('2027-03-03T12:00:00+01:00', 1000),
    ];

    expect(findPressureDropDays(samples)).toEqual([]);
  });

  it('dates a sample by its recorded offset', () => {
    const samples = [
      buildWeatherSample('2027-03-01T23:30:00-08:00', 1020),
      buildWeatherSample('2027-03-02T00:30:00-08:00', 1010),
    ];

    expect(findPressureDropDays(samples)).toEqual([{ date: '2027-03-02', isInBucket: true }]);
  });

  it('ignores the order of the samples', () => {
    const sample = fc.record({
      observedAt: fc.nat(20).map((dayIndex) => `${fromDayIndex(dayIndex)}T12:00:00Z`),
      pressureHpa: fc.integer({ min: 990, max: 1030 }),
    });

    fc.assert(
      fc.property(fc.array(sample), (samples) => {
        expect(findPressureDropDays([...samples].reverse())).toEqual(findPressureDropDays(samples));
      }),
    );
  });
});

describe('listPressureDays', () => {
  it('does not compare days at different locations', () => {
    const samples = [
      buildWeatherSample('2027-03-01T12:00:00+01:00', 1013),
      buildWeatherSample('2027-03-02T12:00:00+01:00', 920, { location: OTHER_LOCATION }),
    ];

    expect(listPressureDays(samples)[1].dropHpa).toBeNull();
  });

  it('averages only the most sampled location of a day', () => {
    const samples = [
      buildWeatherSample('2027-03-01T12:00:00+01:00', 1013),
      buildWeatherSample('2027-03-02T06:00:00+01:00', 920, { location: OTHER_LOCATION }),
      buildWeatherSample('2027-03-02T12:00:00+01:00', 1011),
      buildWeatherSample('2027-03-02T18:00:00+01:00', 1013),
    ];

    expect(listPressureDays(samples)[1]).toEqual({
      date: '2027-03-02',
      meanHpa: 1012,
      dropHpa: 1,
    });
  });
});

describe('computePressureTrend', () => {
  const latest = buildWeatherSample('2027-03-01T12:00:00+01:00', 1013);

  it.each([
    [1014.1, 'falling'],
    [1014, 'level'],
    [1012, 'level'],
    [1011.9, 'rising'],
  ])('classifies a change from %d to 1013 hPa as %s', (pressureHpa, direction) => {
    const earlier = buildWeatherSample('2027-03-01T09:00:00+01:00', pressureHpa);

    expect(computePressureTrend(latest, [earlier, latest])?.direction).toBe(direction);
  });

  it.each([
    ['07:59', false],
    ['08:00', true],
    ['10:00', true],
    ['10:01', false],
  ])('uses a sample from %s for a trend at 12:00: %s', (time, hasTrend) => {
    const earlier = buildWeatherSample(`2027-03-01T${time}:00+01:00`, 1010);

    expect(computePressureTrend(latest, [earlier, latest]) !== null).toBe(hasTrend);
  });

  it('uses the sample nearest to 3 hours earlier', () => {
    const samples = [
      buildWeatherSample('2027-03-01T08:10:00+01:00', 1020),
      buildWeatherSample('2027-03-01T09:10:00+01:00', 1015),
    ];

    expect(computePressureTrend(latest, samples)?.changeHpa).toBe(-2);
  });
});
