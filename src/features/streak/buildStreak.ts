import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import { MILESTONE_DAYS } from '~/domain/records/milestone';
import { computeStreakDays, findLatestEndAt } from '~/domain/streak';

export interface RunningStreak {
  status: 'running';
  days: number;
  sinceDate: CalendarDate;
  previousMilestoneDays: number | undefined;
  nextMilestoneDays: number | undefined;
}

export type Streak = { status: 'empty' } | { status: 'paused' } | RunningStreak;

export function buildStreak(episodes: readonly Episode[], nowMs: number): Streak {
  if (episodes.some((episode) => episode.endAt === null)) return { status: 'paused' };
  const days = computeStreakDays(episodes, nowMs);
  const latestEndAt = findLatestEndAt(episodes);
  if (days === null || !latestEndAt) return { status: 'empty' };
  return {
    status: 'running',
    days,
    sinceDate: getInstantDate(latestEndAt),
    previousMilestoneDays: MILESTONE_DAYS.filter((milestone) => milestone <= days).at(-1),
    nextMilestoneDays: MILESTONE_DAYS.find((milestone) => milestone > days),
  };
}
