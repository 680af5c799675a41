import { getText } from './getText';

const MINUTES_PER_DAY = 24 * 60;

/** Formats as `45 min`, `1 h 24 min` or `2 d 5 h`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / 60_000);
  if (totalMinutes === 0) return getText('common.duration.underOneMinute');
  const parts = [
    ['days', Math.floor(totalMinutes / MINUTES_PER_DAY)],
    ['hours', Math.floor((totalMinutes % MINUTES_PER_DAY) / 60)],
    ['minutes', totalMinutes % 60],
  ] as const;
  return parts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => getText(`common.duration.${unit}`, { count }))
    .join(' ');
}

/** Formats as `h:mm:ss`, with hours counting past 24. */
export function formatStopwatch(durationMs: number): string {
  const hours = Math.floor(durationMs / 3_600_000);
  return `${hours}:${new Date(durationMs).toISOString().slice(14, 19)}`;
}
