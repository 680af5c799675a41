import { z } from 'zod';

import { compareInstants, instantSchema } from '../instant';
import { earSchema, labelSchema, notesSchema, recordFields } from './commonFields';

export const PRESET_SYMPTOMS = [
  'vertigo',
  'dizziness',
  'ringing',
  'fullness',
  'muffled',
  'nausea',
  'vomiting',
  'unsteadiness',
  'dropAttack',
  'headache',
  'sensitivity',
] as const;
export type PresetSymptom = (typeof PRESET_SYMPTOMS)[number];

export const MIN_SEVERITY = 1;
export const MAX_SEVERITY = 10;

export const episodeFieldsSchema = z.object({
  startAt: instantSchema,
  /** Null while the episode is open. */
  endAt: instantSchema.nullable(),
  severity: z.int().min(MIN_SEVERITY).max(MAX_SEVERITY).nullable(),
  /** Each entry is a `PresetSymptom` or the user's own text. */
  symptoms: z.array(labelSchema),
  ear: earSchema,
  notes: notesSchema,
});

export const episodeSchema = episodeFieldsSchema
  .extend({ ...recordFields, createdAt: instantSchema })
  .refine(({ startAt, endAt }) => endAt === null || compareInstants(endAt, startAt) >= 0, {
    path: ['endAt'],
    error: 'endAt must be at or after startAt',
  });

export type Episode = z.infer<typeof episodeSchema>;

export function isPresetSymptom(symptom: string): symptom is PresetSymptom {
  return PRESET_SYMPTOMS.some((preset) => preset === symptom);
}
