import { toEpochMs } from '~/domain/instant';
import { createDatedId } from '~/domain/records/recordTypes';
import type { WeatherSample } from '~/domain/records/weatherSample';

import { computeSampleWeather, SAMPLE_LOCATION } from './computeSampleWeather';
import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

const OBSERVATION_TIMES = ['06:30', '08:00', '12:30', '16:00', '19:00', '22:00'];

export function generateWeatherSamples({ days, clock }: SampleContext): WeatherSample[] {
  return days
    .flatMap((day) =>
      OBSERVATION_TIMES.map((time): WeatherSample => {
        const observedAt = toSampleInstant(day, time);
        return {
          id: createDatedId(day.date, time),
          updatedAt: getSampleUpdatedAt(day),
          observedAt,
          ...computeSampleWeather(toEpochMs(observedAt)),
          source: 'observation',
          location: SAMPLE_LOCATION,
        };
      }),
    )
    .filter(({ observedAt }) => toEpochMs(observedAt) <= clock.getNowMs());
}
