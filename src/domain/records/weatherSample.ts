import { z } from 'zod';

import { instantSchema } from '../instant';
import { datedRecordFields } from './commonFields';

/** Degrees, rounded to 0.1. */
export const coarseLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type CoarseLocation = z.infer<typeof coarseLocationSchema>;

/** The id starts with the date of `observedAt`. */
export const weatherSampleSchema = z.object({
  ...datedRecordFields,
  observedAt: instantSchema,
  pressureHpa: z.number().min(500).max(1100),
  humidityPct: z.number().min(0).max(100).nullable(),
  windKmh: z.number().min(0).max(410).nullable(),
  source: z.enum(['observation', 'forecast']),
  location: coarseLocationSchema,
});

export type WeatherSample = z.infer<typeof weatherSampleSchema>;

export function listObservations(samples: readonly WeatherSample[]): WeatherSample[] {
  return samples.filter(({ source }) => source === 'observation');
}
