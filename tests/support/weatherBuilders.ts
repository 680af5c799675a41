import { getInstantDate } from '~/domain/instant';
import { createDatedId } from '~/domain/records/recordTypes';
import type { WeatherSample } from '~/domain/records/weatherSample';
import { createRecordId } from '~/state/createRecordId';

import { SAMPLE_LOCATION } from '../../dev/sampleDiary/computeSampleWeather';

export const OTHER_LOCATION = { lat: 47.4, lon: 11 };

export function buildWeatherSample(
  observedAt: string,
  pressureHpa: number,
  overrides: Partial<WeatherSample> = {},
): WeatherSample {
  return {
    id: createDatedId(getInstantDate(observedAt), createRecordId()),
    updatedAt: 1,
    observedAt,
    pressureHpa,
    humidityPct: null,
    windKmh: null,
    source: 'observation',
    location: SAMPLE_LOCATION,
    ...overrides,
  };
}
