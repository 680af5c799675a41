import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import type { Formatter } from '~/i18n/createFormatter';

/** What every chart needs besides its records. */
export interface ChartContext {
  range: DateRange;
  currentDate: CalendarDate;
  formatter: Formatter;
}

/** Formats `period`, which defaults to the chart's whole range. */
export function formatPeriod(context: ChartContext, period = context.range): string {
  return context.formatter.formatDateRange(period, context.currentDate);
}
