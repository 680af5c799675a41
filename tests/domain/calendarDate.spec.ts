import fc from 'fast-check';

import {
  addCalendarMonths,
  fromDayIndex,
  getMonthRange,
  getTrailingRange,
  listDates,
  toDayIndex,
} from '~/domain/calendarDate';

const dayIndexes = fc.integer({ min: 0, max: 40_000 });

it('converts between dates and day indexes without loss', () => {
  fc.assert(fc.property(dayIndexes, (dayIndex) => toDayIndex(fromDayIndex(dayIndex)) === dayIndex));
});

it('lists each date of a trailing range once', () => {
  fc.assert(
    fc.property(dayIndexes, fc.integer({ min: 1, max: 400 }), (dayIndex, dayCount) => {
      const dates = listDates(getTrailingRange(fromDayIndex(dayIndex), dayCount));

      expect(new Set(dates).size).toBe(dayCount);
    }),
  );
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02').to).toBe('2028-02-29');
});

it('subtracts months across a year boundary', () => {
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});
