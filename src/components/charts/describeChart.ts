import { isDateInRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getText } from '~/i18n/getText';

import type { Headline } from './ChartHeadline';
import type { LabelledMetric, Metrics } from './MetricsHeadline';

/** Beside a null `value`, `unit` holds the reason that it is missing. */
function describeValue(value: string | null, unit: string | undefined): string {
  if (value === null) return unit ?? getText('charts.noEntry');
  return unit ? `${value} ${unit}` : value;
}

/** Returns what screen readers speak for an inspected point. */
export function describeHeadline({ value, unit, caption }: Headline): string {
  return getText('common.labelledValue', { label: describeValue(value, unit), value: caption });
}

/** Returns `Episode day` or `3 episode days`, or null when `period` has none. */
export function describeEpisodeDays(episodeDates: readonly CalendarDate[], period: DateRange) {
  const count = episodeDates.filter((date) => isDateInRange(date, period)).length;
  if (count === 0) return null;
  return period.from === period.to
    ? getText('charts.episodeDay')
    : getText('charts.episodeDayCount', { count });
}

/** Returns `Left ear 40 dB, Right ear no entry`. */
export function describeMetrics(metrics: readonly LabelledMetric[]): string {
  return metrics
    .map(({ label, value, unit }) => `${label} ${describeValue(value, unit)}`)
    .join(', ');
}

/** Returns what screen readers speak for an inspected point of several series. */
export function describeMetricsHeadline({ metrics, caption }: Metrics): string {
  return getText('common.labelledValue', { label: describeMetrics(metrics), value: caption });
}
