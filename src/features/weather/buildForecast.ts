import {
  addCalendarDays,
  DAYS_PER_WEEK,
  isDateInRange,
  MS_PER_DAY,
  type CalendarDate,
} from '~/domain/calendarDate';
import { findPressureDropDays, listPressureDays, PRESSURE_DROP_MIN_HPA } from '~/domain/pressure';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import { formatHectopascals } from './formatWeather';
import type { StoredForecast } from './weatherState';

const MAX_FORECAST_AGE_MS = MS_PER_DAY;

export interface ForecastDay {
  date: CalendarDate;
  label: string;
  meanHpa: number;
  pressure: string;
  /** Set only on a pressure-drop day. */
  drop: { label: string; sentence: string } | null;
}

export interface Forecast {
  days: ForecastDay[];
  /** The spoken equivalent of the chart. */
  summary: string;
  /** Null when a day is marked. */
  noDropSentence: string | null;
}

interface Context {
  nowMs: number;
  currentDate: CalendarDate;
  formatter: Formatter;
}

function describeDrop(date: CalendarDate, dropHpa: number, { currentDate, formatter }: Context) {
  const drop = formatter.formatNumber(dropHpa);
  return {
    label: getText('weather.forecast.dropLabel', { drop }),
    sentence:
      date === currentDate
        ? getText('weather.forecast.dropToday', { drop })
        : getText('weather.forecast.dropOnDay', {
            drop,
            day: formatter.formatDate(date, 'weekday'),
          }),
  };
}

/** Returns up to 7 days from `currentDate`, or null when the forecast is empty or over a day old. */
export function buildForecast(stored: StoredForecast | null, context: Context): Forecast | null {
  const { nowMs, currentDate, formatter } = context;
  if (!stored || nowMs - stored.fetchedAtMs > MAX_FORECAST_AGE_MS) return null;
  const range = { from: currentDate, to: addCalendarDays(currentDate, DAYS_PER_WEEK - 1) };
  const dropDates = findPressureDropDays(stored.samples)
    .filter(({ isInBucket }) => isInBucket)
    .map(({ date }) => date);
  const days = listPressureDays(stored.samples)
    .filter(({ date }) => isDateInRange(date, range))
    .map(({ date, meanHpa, dropHpa }): ForecastDay => ({
      date,
      label:
        date === currentDate ? getText('common.today') : formatter.formatDate(date, 'weekdayShort'),
      meanHpa,
      pressure: formatHectopascals(meanHpa, formatter),
      drop:
        dropHpa !== null && dropDates.includes(date) ? describeDrop(date, dropHpa, context) : null,
    }));
  if (days.length === 0) return null;
  return {
    days,
    summary: getText('weather.forecast.summary', {
      days: days.map(({ label, pressure }) => `${label} ${pressure}`).join(', '),
    }),
    noDropSentence: days.some(({ drop }) => drop)
      ? null
      : getText('weather.forecast.noDrop', { drop: PRESSURE_DROP_MIN_HPA }),
  };
}
