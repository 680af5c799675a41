import { round } from 'es-toolkit/math';

import { toEpochMs } from '~/domain/instant';
import { createDatedId } from '~/domain/records/recordTypes';
import type { WeatherSample } from '~/domain/records/weatherSample';

import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

const OBSERVATION_TIMES = ['06:30', '08:00', '12:30', '16:00', '19:00', '22:00'];

export function generateWeatherSamples({ days, random, clock }: SampleContext): WeatherSample[] {
  let pressureHpa = 1013;
  return days
    .flatMap((day) =>
      OBSERVATION_TIMES.map((time): WeatherSample => {
        pressureHpa += (1013 - pressureHpa) * 0.04 + random.drawFloat(-3.5, 3.5);
        return {
          id: createDatedId(day.date, time),
          updatedAt: getSampleUpdatedAt(day),
          observedAt: toSampleInstant(day, time),
          pressureHpa: round(pressureHpa, 1),
          humidityPct: random.drawInteger(45, 90),
          windKmh: random.drawInteger(3, 30),
          source: 'observation',
          location: { lat: 52.5, lon: 13.4 },
        };
      }),
    )
    .filter(({ observedAt }) => toEpochMs(observedAt) <= clock.getNowMs());
}
