import fc from 'fast-check';

import { buildAudiogramTrace, getFrequencyX } from '~/components/charts/geometry/audiogramGeometry';
import { buildDateLabels, roundDomain } from '~/components/charts/geometry/axes';
import { buildBars } from '~/components/charts/geometry/barGeometry';
import {
  buildSeries,
  buildTimeSeriesGeometry,
  fitDomain,
} from '~/components/charts/geometry/timeSeriesGeometry';
import { addCalendarDays, getTrailingRange } from '~/domain/calendarDate';
import { createFormatter } from '~/i18n/createFormatter';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';

const area = { left: 0, top: 0, right: 260, bottom: 130 };

function countSubpaths(path: string) {
  return path.match(/M/g)?.length ?? 0;
}

/** Lays out one value for each consecutive day. A null value is a day without an entry. */
function layOutDays(values: (number | null)[]) {
  const range = getTrailingRange('2027-03-17', values.length);
  const dailyValues = values.flatMap((value, index) =>
    value === null ? [] : { date: addCalendarDays(range.from, index), value },
  );
  return buildTimeSeriesGeometry(buildSeries(dailyValues, range), { range, area, domain: [0, 10] });
}

describe('time series', () => {
  it('breaks the line at a missing day', () => {
    expect(countSubpaths(layOutDays([4, 5, null, 6, 7]).linePath)).toBe(2);
  });

  it('draws a bar for a recorded zero and none for a missing day', () => {
    expect(countSubpaths(layOutDays([0, null]).barsPath)).toBe(1);
  });

  it('draws a dot for a single value', () => {
    expect(layOutDays([5, ...Array(89).fill(null)]).dots).toHaveLength(1);
  });

  it('leaves missing days out of a weekly mean', () => {
    const { points } = layOutDays([...Array(363).fill(null), 4, 8]);

    expect(points.at(-1)?.value).toBe(6);
  });

  it('joins the one-day first week of a year to the next week', () => {
    const { points } = layOutDays([10, ...Array(364).fill(2)]);

    expect(points[0]?.value).toBe(3);
  });

  it('has at most 124 points for any range of up to ten years', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3653 }), (dayCount) => {
        const series = buildSeries([], getTrailingRange('2027-03-17', dayCount));

        expect(series.length).toBeLessThanOrEqual(124);
      }),
    );
  });
});

describe('value domain', () => {
  it('centres a flat series in the minimum span', () => {
    expect(fitDomain([1013, null, 1013], 10)).toEqual([1008, 1018]);
  });

  it('stays non-negative for non-negative values', () => {
    expect(fitDomain([1], 10)).toEqual([0, 10]);
  });

  it('has whole-number ends for episode counts', () => {
    expect(roundDomain(fitDomain([0, 1], 3))).toEqual([0, 3]);
  });
});

it('keeps date labels at least 28 points apart for any range of up to ten years', () => {
  const formatter = createFormatter(US_LOCALE);
  fc.assert(
    fc.property(fc.integer({ min: 7, max: 3653 }), fc.nat(364), (dayCount, offset) => {
      const range = getTrailingRange(addCalendarDays('2027-01-01', offset), dayCount);

      const positions = buildDateLabels(range, area, formatter).map(({ x }) => x);

      const distances = positions.slice(1).map((x, index) => x - positions[index]!);
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(28);
    }),
  );
});

it('scales bars to the greatest value', () => {
  expect(buildBars([0, 1, 2], area).map(({ y }) => y)).toEqual([130, 65, 0]);
});

describe('audiogram', () => {
  it('spaces octaves equally', () => {
    const lowOctave = getFrequencyX('500', area) - getFrequencyX('250', area);

    expect(getFrequencyX('8000', area) - getFrequencyX('4000', area)).toBeCloseTo(lowOctave);
  });

  it('runs from −10 dB at the top to 120 dB at the bottom', () => {
    const { linePath } = buildAudiogramTrace(
      { ear: 'left', thresholds: { 250: -10, 500: 120 } },
      area,
    );

    expect(linePath).toMatch(/^M[\d.]+,0L[\d.]+,130$/);
  });

  it('draws an arrow for no response and never joins it to the line', () => {
    const thresholds = { 250: 80, 500: 'noResponse', 1000: 90 } as const;

    const { linePath, arrowPath } = buildAudiogramTrace({ ear: 'right', thresholds }, area);

    expect(linePath).not.toContain('L');
    expect(countSubpaths(arrowPath)).toBe(1);
  });
});
