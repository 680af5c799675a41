import { buildHistoryMonth } from '~/features/history/buildHistoryMonth';

import { buildEpisode } from '../../support/builders';

const context = { currentDate: '2027-03-17', weekStartsOn: 1 };

it.each([
  [1, 0],
  [0, 1],
  [6, 2],
])('with weekStartsOn %d, puts Monday 1 March in column %d', (weekStartsOn, expectedIndex) => {
  const { weeks } = buildHistoryMonth([], '2027-03', { ...context, weekStartsOn });

  expect(weeks[0]?.findIndex((day) => day?.date === '2027-03-01')).toBe(expectedIndex);
});

it('includes an episode that started in the previous month', () => {
  const episode = buildEpisode({
    startAt: '2027-02-28T22:00:00+01:00',
    endAt: '2027-03-02T03:00:00+01:00',
  });

  expect(buildHistoryMonth([episode], '2027-03', context).summary).toBe('1 episode on 2 days');
});
