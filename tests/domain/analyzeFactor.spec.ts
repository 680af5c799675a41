import { range } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';

import { analyzeFactor } from '~/domain/analyzeFactor';
import { fromDayIndex } from '~/domain/calendarDate';

import triggerCases from '../fixtures/trigger-cases.json';

/** `closeTo` with 6 digits accepts a difference below 5e-7. */
function withTolerance(expected: object) {
  return mapValues(expected, (value) =>
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  );
}

it.each(triggerCases)('matches the reference case: $name', ({ input, expected }) => {
  expect(analyzeFactor(input)).toEqual(withTolerance(expected));
});

it('classifies a ratio of exactly 1.25 as no link', () => {
  // Days are 3 apart, so an episode is the outcome of one day only: 5 of 15 against 4 of 15.
  const factorDays = range(30).map((index) => ({
    date: fromDayIndex(3 * index),
    isInBucket: index < 15,
  }));
  const episodeStartDates = [...range(5), ...range(15, 19)].map((index) =>
    fromDayIndex(3 * index + 1),
  );

  expect(analyzeFactor({ factorDays, episodeStartDates, currentDate: '1971-01-01' })).toMatchObject(
    {
      ratio: 1.25,
      association: 'none',
    },
  );
});

it.each(triggerCases.slice(-3))('ignores the order of its input: $name', ({ input, expected }) => {
  const factorDays = [...input.factorDays].reverse();
  const episodeStartDates = [...input.episodeStartDates].reverse();

  expect(analyzeFactor({ ...input, factorDays, episodeStartDates })).toEqual(
    withTolerance(expected),
  );
});
