import { useMemo } from 'react';

import { listEpisodeDates } from '~/domain/episodeStatistics';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector, useRecords } from '~/hooks/useDiary';
import { useServices } from '~/hooks/useRuntime';

import { buildHealthSeries } from './buildHealthSeries';
import { getHealthRangeStart } from './healthRanges';

export function useHealthCharts(dayCount: number) {
  const { store } = useServices().healthSource;
  const currentDate = useCurrentDate();
  const from = useDiarySelector((diary) => getHealthRangeStart(diary, dayCount, currentDate));
  const range = useMemo(() => ({ from, to: currentDate }), [from, currentDate]);
  const samples = useRecords('healthSamples', range);
  const episodes = useRecords('episodes');
  return useMemo(
    () => ({
      range,
      seriesList: buildHealthSeries(samples, store),
      episodeDates: listEpisodeDates(episodes, range, currentDate),
    }),
    [range, samples, store, episodes, currentDate],
  );
}
