import { z } from 'zod';

import { MAX_LABEL_LENGTH, recordFields } from './commonFields';
import { MAX_AMOUNTS } from './dailyLog';

export const PREFERENCES_ID = 'current';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const SODIUM_UNITS = ['sodiumGrams', 'sodiumMilligrams', 'saltGrams'] as const;
export type SodiumUnit = (typeof SODIUM_UNITS)[number];

export const emergencyContactSchema = z.object({
  name: z.string().max(MAX_LABEL_LENGTH),
  phoneNumber: z.string().regex(/^(?=(\D*\d){3})\+?[\d\s()./\u2010-\u2015-]{3,30}$/),
});

/** The settings that belong to the diary, not to one device. There is one such record. */
export const preferencesSchema = z.object({
  ...recordFields,
  units: z.enum(UNIT_SYSTEMS),
  sodiumUnit: z.enum(SODIUM_UNITS),
  sodiumTargetGrams: z.number().min(0).max(MAX_AMOUNTS.sodiumGrams).nullable(),
  isStreakHidden: z.boolean(),
  emergencyContact: emergencyContactSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  id: PREFERENCES_ID,
  updatedAt: 0,
  units: 'metric',
  sodiumUnit: 'sodiumGrams',
  sodiumTargetGrams: null,
  isStreakHidden: false,
  emergencyContact: null,
};
