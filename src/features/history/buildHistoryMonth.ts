import { chunk } from 'es-toolkit/array';

import {
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekday,
  isDateInRange,
  listDates,
  listWeekdays,
  type CalendarDate,
  type CalendarMonth,
} from '~/domain/calendarDate';
import { getEpisodeRange, listEpisodesInRange } from '~/domain/episodes';
import type { Episode } from '~/domain/records/episode';
import { getText } from '~/i18n/getText';

export interface HistoryDay {
  date: CalendarDate;
  episodeCount: number;
}

export interface HistoryMonth {
  summary: string;
  weekdays: number[];
  /** Each week has seven cells. A cell outside the month is null. */
  weeks: (HistoryDay | null)[][];
}

export function buildHistoryMonth(
  episodes: readonly Episode[],
  month: CalendarMonth,
  { currentDate, weekStartsOn }: { currentDate: CalendarDate; weekStartsOn: number },
): HistoryMonth {
  const monthRange = getMonthRange(month);
  const episodeRanges = listEpisodesInRange(episodes, monthRange, currentDate).map((episode) =>
    getEpisodeRange(episode, currentDate),
  );
  const days = listDates(monthRange).map((date) => ({
    date,
    episodeCount: episodeRanges.filter((range) => isDateInRange(date, range)).length,
  }));
  const weekdays = listWeekdays(weekStartsOn);
  const leadingCells = Array<null>(weekdays.indexOf(getWeekday(monthRange.from))).fill(null);
  const weeks = chunk([...leadingCells, ...days], DAYS_PER_WEEK).map((week) =>
    weekdays.map((_, index) => week[index] ?? null),
  );
  const summary =
    episodeRanges.length === 0
      ? getText('history.noEpisodes')
      : getText('history.monthSummary', {
          episodes: getText('common.episodeCount', { count: episodeRanges.length }),
          days: getText('common.dayCount', {
            count: days.filter((day) => day.episodeCount > 0).length,
          }),
        });
  return { summary, weekdays, weeks };
}
