import type { CalendarDate } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { getInstantDate, getInstantTime, type Instant } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import type { Formatter } from '~/i18n/createFormatter';
import { formatDuration } from '~/i18n/formatDuration';
import { getText, joinParts } from '~/i18n/getText';

/** Formats the time of `instant`, with its date unless that is `impliedDate`. */
export function formatTimeOn(
  instant: Instant,
  impliedDate: CalendarDate | null,
  { formatDate, formatTime }: Formatter,
): string {
  const date = getInstantDate(instant);
  const time = formatTime(getInstantTime(instant));
  return date === impliedDate
    ? time
    : getText('history.episode.dateAndTime', { date: formatDate(date), time });
}

/** Returns text such as `7:20 AM – 9:05 AM · 1 h 45 min`. Dates appear unless both are `date`. */
export function describeEpisodeTimes(
  episode: Episode,
  date: CalendarDate,
  formatter: Formatter,
): string {
  const { startAt, endAt } = episode;
  if (endAt === null) {
    return getText('episodes.since', { time: formatTimeOn(startAt, date, formatter) });
  }
  const impliedDate = getInstantDate(startAt) === getInstantDate(endAt) ? date : null;
  return joinParts(
    getText('common.range', {
      from: formatTimeOn(startAt, impliedDate, formatter),
      to: formatTimeOn(endAt, getInstantDate(startAt), formatter),
    }),
    formatDuration(getEpisodeDurationMs(episode) ?? 0),
  );
}
