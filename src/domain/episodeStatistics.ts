import { rollups } from 'd3-array';
import { countBy, orderBy, uniq } from 'es-toolkit/array';

import {
  getCalendarMonth,
  getWeekday,
  listDates,
  listWeekdays,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
} from './calendarDate';
import { getEpisodeRange } from './episodes';
import { getInstantDate } from './instant';
import { groupByPeriod, intersectRanges, listPeriods } from './periods';
import type { Episode } from './records/episode';

interface MonthCount {
  month: CalendarMonth;
  count: number;
}

interface SymptomCount {
  symptom: string;
  count: number;
}

export function getStartDate(episode: Episode): CalendarDate {
  return getInstantDate(episode.startAt);
}

/** Returns every month of `range`, with the number of episodes that start in it within `range`. */
export function countEpisodesByMonth(episodes: readonly Episode[], range: DateRange): MonthCount[] {
  return groupByPeriod(episodes, listPeriods(range, 'month'), getStartDate).map(
    ({ period, items }) => ({ month: getCalendarMonth(period.from), count: items.length }),
  );
}

/** Counts each episode once, on its start day. The weekdays are in display order. */
export function countEpisodesByWeekday(episodes: readonly Episode[], weekStartsOn: number) {
  const countByWeekday = countBy(episodes, (episode) => getWeekday(getStartDate(episode)));
  return listWeekdays(weekStartsOn).map((weekday) => ({
    weekday,
    count: countByWeekday[weekday] ?? 0,
  }));
}

/** Returns the number of episodes with each symptom, most frequent first. */
export function countSymptoms(episodes: readonly Episode[]): SymptomCount[] {
  // A Map accepts any user text as a key, including `constructor` and `__proto__`.
  const counts = rollups(
    episodes.flatMap((episode) => uniq(episode.symptoms)),
    (occurrences) => occurrences.length,
    (symptom) => symptom,
  ).map(([symptom, count]) => ({ symptom, count }));
  return orderBy(counts, ['count', 'symptom'], ['desc', 'asc']);
}

/** Returns each date of `range` that an episode touches, once and in ascending order. */
export function listEpisodeDates(
  episodes: readonly Episode[],
  range: DateRange,
  currentDate: CalendarDate,
): CalendarDate[] {
  const dates = episodes.flatMap((episode) => {
    const { from, to } = intersectRanges(getEpisodeRange(episode, currentDate), range);
    if (from > to) return [];
    // Most episodes touch one day, which needs no date arithmetic.
    return from === to ? from : listDates({ from, to });
  });
  return uniq(dates).sort();
}
