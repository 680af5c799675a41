import { z } from 'zod';

import { calendarDateSchema } from '../calendarDate';
import { notesSchema, recordFields } from './commonFields';

export const FREQUENCIES_HZ = ['250', '500', '1000', '2000', '3000', '4000', '8000'] as const;
export type FrequencyHz = (typeof FREQUENCIES_HZ)[number];

export const MIN_THRESHOLD_DB = -10;
export const MAX_THRESHOLD_DB = 120;

export const thresholdSchema = z.union([
  z.int().min(MIN_THRESHOLD_DB).max(MAX_THRESHOLD_DB),
  z.literal('noResponse'),
]);

/** One ear at one visit. A frequency that was not tested is absent from `thresholds`. */
export const hearingTestSchema = z.object({
  ...recordFields,
  date: calendarDateSchema,
  ear: z.enum(['left', 'right']),
  thresholds: z.partialRecord(z.enum(FREQUENCIES_HZ), thresholdSchema),
  wordRecognitionPct: z.int().min(0).max(100).nullable(),
  notes: notesSchema,
});

export type HearingTest = z.infer<typeof hearingTestSchema>;
