export const streak = {
  title: 'Episode-free',
  unit: { one: 'day', other: 'days' },
  empty: 'No entries yet. Your count begins after your first logged episode.',
  paused: 'Restarts when this ends',
  toNextMilestone: { one: '1 day to next milestone', other: '%{count} days to next milestone' },
  since: 'Since %{date}',
  milestone: {
    titles: {
      '7': 'One week\nepisode-free',
      '14': 'Two weeks\nepisode-free',
      '30': 'One month\nepisode-free',
      '60': 'Two months\nepisode-free',
      '90': 'Three months\nepisode-free',
      '180': 'Six months\nepisode-free',
      '365': 'One year\nepisode-free',
    },
    message: '%{count} days since %{date}.\nWe hope they were good ones.',
    reached: '%{count} days, reached',
    ahead: '%{count} days, still ahead',
  },
};
