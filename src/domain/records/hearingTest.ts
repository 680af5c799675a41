import { z } from 'zod';

import { calendarDateSchema } from '../calendarDate';
import { notesSchema, recordFields } from './commonFields';

export const FREQUENCIES_HZ = ['250', '500', '1000', '2000', '3000', '4000', '8000'] as const;
export type FrequencyHz = (typeof FREQUENCIES_HZ)[number];

export const TESTED_EARS = ['left', 'right'] as const;
export type TestedEar = (typeof TESTED_EARS)[number];

export const MIN_THRESHOLD_DB = -10;
export const MAX_THRESHOLD_DB = 120;
const MAX_WORD_RECOGNITION_PCT = 100;

export const thresholdSchema = z.union([
  z.int().min(MIN_THRESHOLD_DB).max(MAX_THRESHOLD_DB),
  z.literal('noResponse'),
]);

/** One ear at one visit. A frequency that was not tested is absent from `thresholds`. */
export const hearingTestSchema = z.object({
  ...recordFields,
  date: calendarDateSchema,
  ear: z.enum(TESTED_EARS),
  thresholds: z.partialRecord(z.enum(FREQUENCIES_HZ), thresholdSchema),
  wordRecognitionPct: z.int().min(0).max(MAX_WORD_RECOGNITION_PCT).nullable(),
  notes: notesSchema,
});

export type HearingTest = z.infer<typeof hearingTestSchema>;
export type Threshold = z.infer<typeof thresholdSchema>;
export type Thresholds = HearingTest['thresholds'];
