import { isDateInRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getText } from '~/i18n/getText';

import type { Headline } from './ChartHeadline';

/** Returns what screen readers speak for an inspected point. */
export function describeHeadline({ value, unit, caption }: Headline): string {
  const label =
    value === null ? getText('charts.noEntry') : [value, unit].filter(Boolean).join(' ');
  return getText('common.labelledValue', { label, value: caption });
}

/** Returns `Episode day` or `3 episode days`, or null when `period` has none. */
export function describeEpisodeDays(episodeDates: readonly CalendarDate[], period: DateRange) {
  const count = episodeDates.filter((date) => isDateInRange(date, period)).length;
  if (count === 0) return null;
  return period.from === period.to
    ? getText('charts.episodeDay')
    : getText('charts.episodeDayCount', { count });
}
