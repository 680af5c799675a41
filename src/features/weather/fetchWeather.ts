import { withTimeout } from 'es-toolkit/promise';
import { attemptAsync } from 'es-toolkit/util';
import { z } from 'zod';

import { createInstant, getInstantDate, toEpochMs } from '~/domain/instant';
import type { PressureSample } from '~/domain/pressure';
import { createDatedId } from '~/domain/records/recordTypes';
import {
  coarseLocationSchema,
  weatherSampleSchema,
  type CoarseLocation,
  type WeatherSample,
} from '~/domain/records/weatherSample';
import { getCurrentInstant } from '~/services/clock/Clock';
import type { Services } from '~/services/Services';
import { createRecordId } from '~/state/createRecordId';

import { forecastSampleSchema } from './weatherState';

export const SOURCE_TIMEOUT_MS = 20_000;

const { pressureHpa, humidityPct, windKmh } = weatherSampleSchema.shape;

/** An impossible pressure rejects the reading. An impossible humidity or wind becomes null. */
const readingSchema = z.object({
  pressureHpa,
  humidityPct: humidityPct.catch(null),
  windKmh: windKmh.catch(null),
});

/** Rejects when a source fails, times out, or returns an impossible location or pressure. */
export async function fetchObservation(services: Services): Promise<WeatherSample> {
  const { clock, locationSource, weatherSource } = services;
  const location = coarseLocationSchema.parse(
    await withTimeout(() => locationSource.getCoarseLocation(), SOURCE_TIMEOUT_MS),
  );
  const reading = readingSchema.parse(
    await withTimeout(() => weatherSource.getCurrentWeather(location), SOURCE_TIMEOUT_MS),
  );
  const observedAt = getCurrentInstant(clock);
  return {
    id: createDatedId(getInstantDate(observedAt), createRecordId()),
    updatedAt: clock.getNowMs(),
    observedAt,
    ...reading,
    source: 'observation',
    location,
  };
}

/** Returns the valid samples, dated in the device's time zone, or null when the source fails. */
export async function fetchForecast(
  { clock, weatherSource }: Services,
  location: CoarseLocation,
): Promise<PressureSample[] | null> {
  const [, samples] = await attemptAsync(async () =>
    (await withTimeout(() => weatherSource.getForecast(location), SOURCE_TIMEOUT_MS))
      .flatMap((sample) => forecastSampleSchema.safeParse(sample).data ?? [])
      .map((sample) => ({
        ...sample,
        observedAt: createInstant(toEpochMs(sample.observedAt), clock),
      })),
  );
  return samples;
}
