import { z } from 'zod';

import { calendarDateSchema } from '../calendarDate';
import { datedRecordFields } from './commonFields';

export const SODIUM_LEVELS = ['low', 'moderate', 'high'] as const;
export type SodiumLevel = (typeof SODIUM_LEVELS)[number];

export const MAX_STRESS = 5;

/** Upper limit of each amount, in its stored unit. Every lower limit is 0. */
export const MAX_AMOUNTS = {
  sodiumGrams: 20,
  caffeineMg: 3000,
  alcoholDrinks: 50,
  sleepHours: 24,
  waterL: 15,
} as const;
export type AmountField = keyof typeof MAX_AMOUNTS;

export const PREFILLABLE_FIELDS = ['sleepHours', 'caffeineMg'] as const;
export type PrefillableField = (typeof PREFILLABLE_FIELDS)[number];

/** The id is the date. A null field is unknown, which differs from 0. */
export const dailyLogSchema = z.object({
  ...datedRecordFields,
  date: calendarDateSchema,
  /** Grams of sodium, not of salt. */
  sodiumGrams: z.number().min(0).max(MAX_AMOUNTS.sodiumGrams).nullable(),
  sodiumLevel: z.enum(SODIUM_LEVELS).nullable(),
  stress: z.int().min(1).max(MAX_STRESS).nullable(),
  caffeineMg: z.int().min(0).max(MAX_AMOUNTS.caffeineMg).nullable(),
  alcoholDrinks: z.number().min(0).max(MAX_AMOUNTS.alcoholDrinks).nullable(),
  sleepHours: z.number().min(0).max(MAX_AMOUNTS.sleepHours).nullable(),
  waterL: z.number().min(0).max(MAX_AMOUNTS.waterL).nullable(),
  /** Fields whose value came from the health store. */
  prefilled: z.array(z.enum(PREFILLABLE_FIELDS)),
});

export type DailyLog = z.infer<typeof dailyLogSchema>;
