import { z } from 'zod';

import { instantSchema } from '../instant';
import { datedRecordFields } from './commonFields';

export const HEALTH_TYPES = [
  'steps',
  'sleep',
  'heartRate',
  'hrv',
  'noise',
  'bpSys',
  'bpDia',
  'sodium',
  'caffeine',
] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

const HEALTH_STORES = ['healthKit', 'healthConnect'] as const;
export type HealthStore = (typeof HEALTH_STORES)[number];

/** One day's value of one type from one health store. The id is `<date>_<type>_<store>`. */
export const healthSampleSchema = z.object({
  ...datedRecordFields,
  type: z.enum(HEALTH_TYPES),
  store: z.enum(HEALTH_STORES),
  value: z.number().nonnegative(),
  unit: z.string().max(16),
  start: instantSchema,
  end: instantSchema,
});

export type HealthSample = z.infer<typeof healthSampleSchema>;
