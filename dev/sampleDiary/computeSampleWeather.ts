import { round, sumBy } from 'es-toolkit/math';
import { MS_PER_DAY } from '~/domain/calendarDate';
import type { CoarseLocation } from '~/domain/records/weatherSample';
import type { WeatherReading } from '~/services/weather/WeatherSource';

export const SAMPLE_LOCATION: CoarseLocation = { lat: 52.5, lon: 13.4 };

const MEAN_PRESSURE_HPA = 1013;

/** Their sum drops by 5 hPa or more on about one day in five. */
const PRESSURE_WAVES = [
  { periodDays: 0.5, amplitudeHpa: 0.6 },
  { periodDays: 3.3, amplitudeHpa: 4 },
  { periodDays: 8.2, amplitudeHpa: 6 },
  { periodDays: 17, amplitudeHpa: 4 },
];

/** Depends only on `epochMs`, so that the fake source continues a sample diary's series. */
export function computeSampleWeather(epochMs: number): WeatherReading {
  const computeWave = (periodDays: number) =>
    Math.sin((2 * Math.PI * epochMs) / (periodDays * MS_PER_DAY));
  const deviationHpa = sumBy(
    PRESSURE_WAVES,
    ({ periodDays, amplitudeHpa }) => amplitudeHpa * computeWave(periodDays),
  );
  return {
    pressureHpa: round(MEAN_PRESSURE_HPA + deviationHpa, 1),
    humidityPct: Math.round(68 - 1.5 * deviationHpa),
    windKmh: Math.round(15 + 10 * computeWave(2.3)),
  };
}
