import fc from 'fast-check';

import { fromDayIndex, getTrailingRange, listDates } from '~/domain/calendarDate';
import { groupByPeriod, listPeriods } from '~/domain/periods';

it('splits any range into periods that contain each of its dates once', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 15_000, max: 25_000 }),
      fc.integer({ min: 1, max: 800 }),
      fc.constantFrom('day', 'week', 'month', 'year'),
      (lastDayIndex, dayCount, unit) => {
        const range = getTrailingRange(fromDayIndex(lastDayIndex), dayCount);

        expect(listPeriods(range, unit).flatMap(listDates)).toEqual(listDates(range));
      },
    ),
  );
});

it('counts weeks back from the end of the range', () => {
  expect(listPeriods({ from: '2027-03-01', to: '2027-03-09' }, 'week')).toEqual([
    { from: '2027-03-01', to: '2027-03-02' },
    { from: '2027-03-03', to: '2027-03-09' },
  ]);
});

it('groups items by period and omits those outside every period', () => {
  const periods = listPeriods({ from: '2027-01-15', to: '2027-02-10' }, 'month');
  const dates = ['2027-01-14', '2027-01-31', '2027-02-01', '2027-02-11'];

  const groups = groupByPeriod(dates, periods, (date) => date);

  expect(groups.map(({ items }) => items)).toEqual([['2027-01-31'], ['2027-02-01']]);
});
