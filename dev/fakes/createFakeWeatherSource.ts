import type { WeatherSource } from '~/services/weather/WeatherSource';

import type { FakeOptions } from './FakeOptions';

export function createFakeWeatherSource(_options: FakeOptions): WeatherSource {
  return {};
}
