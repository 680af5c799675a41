import { useMemo } from 'react';

import type { CalendarDate } from '~/domain/calendarDate';
import { listEpisodesInRange } from '~/domain/episodes';
import { compareInstants } from '~/domain/instant';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecord, useRecords } from '~/hooks/useDiary';

/** Returns the entries of `date`, each list in time order. */
export function useHistoryDay(date: CalendarDate) {
  const currentDate = useCurrentDate();
  const allEpisodes = useRecords('episodes');
  const earChecks = useRecords('earChecks', { from: date, to: date });
  const dailyLog = useRecord('dailyLogs', date);
  return useMemo(() => {
    const episodes = listEpisodesInRange(allEpisodes, { from: date, to: date }, currentDate);
    return {
      episodes,
      earChecks: [...earChecks].sort((a, b) => compareInstants(a.takenAt, b.takenAt)),
      dailyLog,
      hasEntries: episodes.length > 0 || earChecks.length > 0 || dailyLog !== undefined,
    };
  }, [allEpisodes, currentDate, dailyLog, date, earChecks]);
}
