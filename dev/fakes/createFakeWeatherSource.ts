import { noop } from 'es-toolkit/function';
import { addCalendarDays, listDates } from '~/domain/calendarDate';
import { resolveWallTime, toEpochMs } from '~/domain/instant';
import { getCurrentDate } from '~/services/clock/Clock';
import type { WeatherSource } from '~/services/weather/WeatherSource';

import type { FakeOptions } from './FakeOptions';
import { computeSampleWeather } from '../sampleDiary/computeSampleWeather';

const FORECAST_TIMES = ['03:00', '09:00', '15:00', '21:00'];

/**
 * Serves humidity, wind and a forecast, and rejects when the device starts offline. Flags:
 * `barometer-only` serves what the production source does, and `weather-hangs` never responds.
 */
export function createFakeWeatherSource({ clock, isOnline, flags }: FakeOptions): WeatherSource {
  const isBarometerOnly = flags.includes('barometer-only');

  async function simulateRequest(): Promise<void> {
    if (flags.includes('weather-hangs')) await new Promise(noop);
    if (!isOnline) throw new Error('The weather source is unreachable');
  }

  return {
    async getCurrentWeather() {
      await simulateRequest();
      const reading = computeSampleWeather(clock.getNowMs());
      return isBarometerOnly ? { ...reading, humidityPct: null, windKmh: null } : reading;
    },
    async getForecast() {
      await simulateRequest();
      if (isBarometerOnly) return [];
      const from = getCurrentDate(clock);
      return listDates({ from, to: addCalendarDays(from, 6) })
        .flatMap((date) => FORECAST_TIMES.map((time) => resolveWallTime({ date, time }, clock)))
        .map((observedAt) => ({
          observedAt,
          pressureHpa: computeSampleWeather(toEpochMs(observedAt)).pressureHpa,
        }));
    },
  };
}
