export const streak = {
  title: 'Episode-free',
  unit: { one: 'day', other: 'days' },
  empty: 'No entries yet. Your count begins after your first logged episode.',
  paused: 'Restarts when this ends',
  toNextMilestone: { one: '1 day to next milestone', other: '%{count} days to next milestone' },
  since: 'Since %{date}',
  milestone: {
    titles: {
      '7': 'One week episode-free',
      '14': 'Two weeks episode-free',
      '30': 'One month episode-free',
      '60': 'Two months episode-free',
      '90': 'Three months episode-free',
      '180': 'Six months episode-free',
      '365': 'One year episode-free',
    },
    message: '%{count} days since %{date}.\nWe hope they were good ones.',
    reached: '%{count} days, reached',
    ahead: '%{count} days, still ahead',
  },
};
