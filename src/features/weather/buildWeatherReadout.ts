import { sortBy } from 'es-toolkit/array';

import { MS_PER_DAY } from '~/domain/calendarDate';
import { toEpochMs } from '~/domain/instant';
import { computePressureTrend, isSameLocation, type PressureTrend } from '~/domain/pressure';
import type { WeatherSample } from '~/domain/records/weatherSample';

import {
  formatHectopascals,
  formatHumidity,
  formatImperialPressure,
  formatTrend,
  formatWind,
  type WeatherFormat,
} from './formatWeather';

/** A null field is one that the source or the history lacks, and is not shown. */
export interface WeatherReadout {
  pressure: string;
  imperialPressure: string | null;
  trend: { direction: PressureTrend['direction']; text: string } | null;
  humidity: string | null;
  wind: string | null;
  /** The pressure of the last 24 hours, oldest first. */
  history: { time: number; value: number }[];
}

/** Compares `latest` only with the `samples` from its location. */
export function buildWeatherReadout(
  latest: WeatherSample,
  samples: readonly WeatherSample[],
  format: WeatherFormat,
): WeatherReadout {
  const latestMs = toEpochMs(latest.observedAt);
  const localSamples = samples.filter(({ location }) => isSameLocation(location, latest.location));
  const trend = computePressureTrend(latest, localSamples);
  const history = localSamples
    .map(({ observedAt, pressureHpa }) => ({ time: toEpochMs(observedAt), value: pressureHpa }))
    .filter(({ time }) => time >= latestMs - MS_PER_DAY && time <= latestMs);
  return {
    pressure: formatHectopascals(latest.pressureHpa, format.formatter),
    imperialPressure: formatImperialPressure(latest.pressureHpa, format),
    trend: trend && { direction: trend.direction, text: formatTrend(trend, format.formatter) },
    humidity: latest.humidityPct === null ? null : formatHumidity(latest.humidityPct),
    wind: latest.windKmh === null ? null : formatWind(latest.windKmh, format.units),
    history: sortBy(history, ['time']),
  };
}
