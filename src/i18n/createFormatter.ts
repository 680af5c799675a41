import { memoize } from 'es-toolkit/function';

import { getText } from './getText';

export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  weekStartsOn: number;
}

const DATE_STYLES = {
  /** Oct 29 */
  short: { month: 'short', day: 'numeric' },
  /** Oct 29, 2026 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** October 29 */
  long: { month: 'long', day: 'numeric' },
  /** Thursday, October 29 */
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Thursday, October 29, 2026 */
  fullWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** October 2026 */
  month: { month: 'long', year: 'numeric' },
  /** Oct */
  monthShort: { month: 'short' },
  /** Thursday */
  weekday: { weekday: 'long' },
  /** Thu */
  weekdayShort: { weekday: 'short' },
  /** T */
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = ReturnType<typeof createFormatter>;

/** 1970-01-04 was a Sunday. */
const FIRST_SUNDAY_OF_1970 = 4;

/** Formats wall-clock values as written, so the device's time zone never moves a record. */
export function createFormatter(locale: LocaleSettings) {
  const { languageTag, uses24HourClock } = locale;
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  // Latin digits keep formatted numbers readable by parseDecimal.
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(`${languageTag}-u-nu-latn`, {
        maximumFractionDigits,
        useGrouping: false,
      }),
  );
  const integerFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 });

  /** `date` is `YYYY-MM-DD`, or `YYYY-MM` for the month styles. */
  function formatDate(date: string, style: DateStyle = 'short'): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  /** Includes the year only when it differs from that of `currentDate`. */
  function formatRecentDate(date: string, currentDate: string, style: 'short' | 'full' = 'short') {
    const isCurrentYear = date.slice(0, 4) === currentDate.slice(0, 4);
    return formatDate(date, isCurrentYear ? style : `${style}WithYear`);
  }

  function formatDateRange({ from, to }: { from: string; to: string }, currentDate: string) {
    if (from === to) return formatRecentDate(from, currentDate);
    const style = from.slice(0, 4) === currentDate.slice(0, 4) ? 'short' : 'shortWithYear';
    return getText('common.range', { from: formatDate(from, style), to: formatDate(to, style) });
  }

  /** `weekday` is 0 for Sunday through 6 for Saturday. */
  function formatWeekday(weekday: number, style: DateStyle = 'weekday'): string {
    return getDateFormat(style).format(Date.UTC(1970, 0, FIRST_SUNDAY_OF_1970 + weekday));
  }

  /** `time` is `HH:mm`. */
  const formatTime = memoize((time: string) =>
    timeFormat.format(Date.parse(`1970-01-01T${time}:00Z`)),
  );

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  /** Formats with thousands separators. */
  function formatInteger(value: number): string {
    return integerFormat.format(value);
  }

  return {
    locale,
    formatDate,
    formatRecentDate,
    formatDateRange,
    formatWeekday,
    formatTime,
    formatNumber,
    formatInteger,
  };
}
