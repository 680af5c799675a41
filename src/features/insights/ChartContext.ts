import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

/** What every chart needs besides its records. */
export interface ChartContext {
  range: DateRange;
  currentDate: CalendarDate;
  formatter: Formatter;
}

/** Formats `period`, which defaults to the chart's whole range. */
export function formatPeriod(context: ChartContext, period = context.range): string {
  const { formatter, currentDate } = context;
  const isSinceEarlierYear =
    period.to === currentDate && period.from.slice(0, 4) < currentDate.slice(0, 4);
  return isSinceEarlierYear
    ? getText('insights.since', { date: formatter.formatDate(period.from, 'shortWithYear') })
    : formatter.formatDateRange(period, currentDate);
}
