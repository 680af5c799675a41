import fc from 'fast-check';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { computeDailySleepHours } from '~/domain/health/sleep';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';

const BERLIN = createFakeClock('2027-03-17T09:41:00+01:00', 'Europe/Berlin');
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Both arguments are `DDTHH:mm` in March 2027, at UTC+1. */
function buildInterval(start, end) {
  return {
    startMs: Date.parse(`2027-03-${start}+01:00`),
    endMs: Date.parse(`2027-03-${end}+01:00`),
  };
}

describe('computeDailySleepHours', () => {
  it('counts overlapping intervals once', () => {
    const intervals = [
      buildInterval('16T23:00', '17T06:00'),
      buildInterval('16T23:30', '17T06:30'),
    ];

    expect(computeDailySleepHours(intervals, MARCH, BERLIN)).toEqual([
      { date: '2027-03-17', value: 7.5 },
    ]);
  });

  it('dates an interval that ends before midnight by the final waking', () => {
    const intervals = [
      buildInterval('16T22:00', '16T23:30'),
      buildInterval('17T00:00', '17T06:00'),
    ];

    expect(computeDailySleepHours(intervals, MARCH, BERLIN)).toEqual([
      { date: '2027-03-17', value: 7.5 },
    ]);
  });

  it('adds an afternoon nap to its own date', () => {
    const intervals = [
      buildInterval('16T15:00', '16T16:00'),
      buildInterval('16T23:00', '17T06:00'),
    ];

    expect(computeDailySleepHours(intervals, MARCH, BERLIN)).toEqual([
      { date: '2027-03-16', value: 1 },
      { date: '2027-03-17', value: 7 },
    ]);
  });

  it('counts elapsed time across a DST change', () => {
    const night = {
      startMs: Date.parse('2027-03-27T23:00+01:00'),
      endMs: Date.parse('2027-03-28T07:00+02:00'),
    };

    expect(computeDailySleepHours([night], MARCH, BERLIN)).toEqual([
      { date: '2027-03-28', value: 7 },
    ]);
  });

  it('omits a session that ends outside the range', () => {
    const range = { from: '2027-03-01', to: '2027-03-16' };

    expect(computeDailySleepHours([buildInterval('16T23:00', '17T06:00')], range, BERLIN)).toEqual(
      [],
    );
  });

  it.each([
    ['a reversed', buildInterval('17T06:00', '16T23:00')],
    ['a three-day', buildInterval('14T06:00', '17T06:00')],
    ['an unparsable', { startMs: NaN, endMs: NaN }],
  ])('ignores %s interval', (_name, interval) => {
    expect(computeDailySleepHours([interval], MARCH, BERLIN)).toEqual([]);
  });

  it('totals the distinct minutes of any set of intervals', () => {
    const originMs = Date.parse('2027-03-10T00:00:00Z');
    const minuteSpans = fc.array(fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 600 })));
    fc.assert(
      fc.property(minuteSpans, (spans) => {
        const intervals = spans.map(([start, length]) => ({
          startMs: originMs + start * MS_PER_MINUTE,
          endMs: originMs + (start + length) * MS_PER_MINUTE,
        }));
        const minutes = new Set(
          spans.flatMap(([start, length]) => Array.from({ length }, (_, index) => start + index)),
        );

        const values = computeDailySleepHours(intervals, MARCH, BERLIN);

        expect(values.reduce((total, { value }) => total + value, 0)).toBeCloseTo(
          minutes.size / 60,
        );
      }),
    );
  });
});
