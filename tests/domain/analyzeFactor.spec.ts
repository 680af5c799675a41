import { mapValues } from 'es-toolkit/object';

import { analyzeFactor } from '~/domain/analyzeFactor';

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
