export const charts = {
  averageUnit: '%{unit} average',
  noEntry: 'no entry',
  episodeDay: 'Episode day',
  episodeDayCount: { one: '%{count} episode day', other: '%{count} episode days' },
  summary: '%{label}, %{period}: average %{mean} %{unit}, from %{min} to %{max}.',
  constantSummary: '%{label}, %{period}: %{mean} %{unit}.',
  emptySummary: '%{label}, %{period}: no entries.',
};
