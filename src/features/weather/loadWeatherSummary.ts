import { maxBy } from 'es-toolkit/array';

import { addCalendarDays, type CalendarDate } from '~/domain/calendarDate';
import { getInstantDate, getInstantTime, toEpochMs, type Instant } from '~/domain/instant';
import { listObservations, type WeatherSample } from '~/domain/records/weatherSample';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';
import { getPreferences } from '~/state/preferences';
import type { Runtime } from '~/state/runtime';

import { buildWeatherReadout, type WeatherReadout } from './buildWeatherReadout';
import { getWeatherStore, isLocationOff } from './weatherState';

const RECENT_LOOKBACK_DAYS = 2;
const MAX_LOOKBACK_DAYS = 30;

export type WeatherSummary =
  | { kind: 'locationOff' | 'pending' | 'unavailable' | 'saveFailed' }
  | {
      kind: 'reading';
      /** The time of the reading, with its date unless that is today. */
      time: string;
      readout: WeatherReadout;
      /** Says why the reading is not current. Null when the last refresh succeeded. */
      staleNote: string | null;
    };

/** Omits samples from the future, which a clock that was set back leaves behind. */
function loadObservations({ diary, services }: Runtime, lookbackDays: number): WeatherSample[] {
  const currentDate = getCurrentDate(services.clock);
  // After westward travel, a sample can be dated tomorrow.
  const to = addCalendarDays(currentDate, 1);
  const from = addCalendarDays(currentDate, -lookbackDays);
  return listObservations(diary.listRecords('weatherSamples', { from, to })).filter(
    ({ observedAt }) => toEpochMs(observedAt) <= services.clock.getNowMs(),
  );
}

function formatReadingTime(observedAt: Instant, currentDate: CalendarDate, formatter: Formatter) {
  const date = getInstantDate(observedAt);
  const time = formatter.formatTime(getInstantTime(observedAt));
  if (date === currentDate) return time;
  return getText('weather.datedTime', {
    date: formatter.formatRecentDate(date, currentDate),
    time,
  });
}

/** Returns the view model of Today's weather card. It reads storage and never waits for a source. */
export function loadWeatherSummary(runtime: Runtime, formatter: Formatter): WeatherSummary {
  const state = getWeatherStore(runtime).getState();
  if (isLocationOff(state)) return { kind: 'locationOff' };
  const failure = state.status === 'idle' || state.status === 'refreshing' ? null : state.status;

  const recentSamples = loadObservations(runtime, RECENT_LOOKBACK_DAYS);
  const samples =
    recentSamples.length > 0 ? recentSamples : loadObservations(runtime, MAX_LOOKBACK_DAYS);
  const latest = maxBy(samples, ({ observedAt }) => toEpochMs(observedAt));
  if (!latest) return { kind: failure ?? 'pending' };

  const { units } = getPreferences(runtime.diary);
  return {
    kind: 'reading',
    time: formatReadingTime(latest.observedAt, getCurrentDate(runtime.services.clock), formatter),
    readout: buildWeatherReadout(latest, samples, { formatter, units }),
    staleNote: failure && getText(`weather.staleNotes.${failure}`),
  };
}
