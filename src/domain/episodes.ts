import { addCalendarDays, MS_PER_HOUR, type CalendarDate, type DateRange } from './calendarDate';
import { compareInstants, getInstantDate, toEpochMs, type Instant } from './instant';
import type { Episode } from './records/episode';

export const STILL_ONGOING_AFTER_MS = 72 * MS_PER_HOUR;

/** Above this duration, the finish screen asks the user to check the end time. */
export const LONG_EPISODE_MS = 12 * MS_PER_HOUR;

type EpisodeTimes = Pick<Episode, 'startAt' | 'endAt'>;

export function sortEpisodesByStart(episodes: readonly Episode[]): Episode[] {
  return [...episodes].sort((first, second) => compareInstants(first.startAt, second.startAt));
}

/** Returns the open episodes, oldest first. Only a sync or a restore can leave more than one. */
export function listOpenEpisodes(episodes: readonly Episode[]): Episode[] {
  return sortEpisodesByStart(episodes.filter((episode) => episode.endAt === null));
}

/** Returns the open episode that started last. */
export function findOpenEpisode(episodes: readonly Episode[]): Episode | undefined {
  return listOpenEpisodes(episodes).at(-1);
}

/** Returns null for an open episode. */
export function getEpisodeDurationMs({ startAt, endAt }: EpisodeTimes): number | null {
  return endAt === null ? null : compareInstants(endAt, startAt);
}

/** Returns the time since `startAt`, or 0 if the clock was set back past it. */
export function getElapsedMs(startAt: Instant, nowMs: number): number {
  return Math.max(0, nowMs - toEpochMs(startAt));
}

function getLastCoveredDate(endAt: Instant): CalendarDate {
  const endDate = getInstantDate(endAt);
  return endAt.startsWith('00:00:00', 11) ? addCalendarDays(endDate, -1) : endDate;
}

/**
 * Returns the dates that an episode touches. An end at midnight excludes the next day, and an open
 * episode extends through `currentDate`.
 */
export function getEpisodeRange(episode: EpisodeTimes, currentDate: CalendarDate): DateRange {
  const from = getInstantDate(episode.startAt);
  const to = episode.endAt === null ? currentDate : getLastCoveredDate(episode.endAt);
  return { from, to: to < from ? from : to };
}

/** Returns the episodes that touch `range`, oldest first. */
export function listEpisodesInRange(
  episodes: readonly Episode[],
  range: DateRange,
  currentDate: CalendarDate,
): Episode[] {
  return sortEpisodesByStart(
    episodes.filter((episode) => {
      const { from, to } = getEpisodeRange(episode, currentDate);
      return from <= range.to && to >= range.from;
    }),
  );
}
