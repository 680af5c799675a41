import { z } from 'zod';

import { instantSchema } from '../instant';
import { datedRecordFields, earSchema } from './commonFields';

export const EAR_SYMPTOMS = ['ringing', 'fullness', 'muffled'] as const;
export type EarSymptom = (typeof EAR_SYMPTOMS)[number];

export const MAX_EAR_RATING = 10;

const ratingSchema = z.int().min(0).max(MAX_EAR_RATING);

/** The id is `<date of takenAt>_<uuid>`. */
export const earCheckSchema = z.object({
  ...datedRecordFields,
  takenAt: instantSchema,
  ringing: ratingSchema,
  fullness: ratingSchema,
  muffled: ratingSchema,
  ear: earSchema,
});

export type EarCheck = z.infer<typeof earCheckSchema>;
