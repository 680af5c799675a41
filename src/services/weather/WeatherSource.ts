import type { PressureSample } from '~/domain/pressure';
import type { CoarseLocation, WeatherSample } from '~/domain/records/weatherSample';

/** A field that the source does not measure is null. */
export type WeatherReading = Pick<WeatherSample, 'pressureHpa' | 'humidityPct' | 'windKmh'>;

export interface WeatherSource {
  /** Rejects when no reading is available. It may open a system permission prompt on first use. */
  getCurrentWeather(location: CoarseLocation): Promise<WeatherReading>;
  /** Returns several samples a day for up to 7 days, or none if the source has no forecast. */
  getForecast(location: CoarseLocation): Promise<PressureSample[]>;
}
