import type { DateRange } from '~/domain/calendarDate';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';

import { getRangeStart } from './insightsRanges';

/** Returns the `dayCount` days through the current date. `Infinity` is the whole diary. */
export function useInsightsRange(dayCount: number): DateRange {
  const currentDate = useCurrentDate();
  const from = useDiarySelector((diary) => getRangeStart(diary, dayCount, currentDate));
  return { from, to: currentDate };
}
