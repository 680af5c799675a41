import { z } from 'zod';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_LABEL_LENGTH = 60;

export const EARS = ['left', 'right', 'both', 'unknown'] as const;
export const earSchema = z.enum(EARS);
export type Ear = z.infer<typeof earSchema>;

export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const labelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);

export const recordFields = {
  id: z.string().regex(/^[\w.:+-]{1,160}$/),
  /** Epoch milliseconds. */
  updatedAt: z.int().nonnegative(),
};

/** Fields of a record whose id starts with its calendar date, so that it loads by date range. */
export const datedRecordFields = {
  ...recordFields,
  id: z.string().regex(/^\d{4}-\d\d-\d\d[\w.:+-]{0,150}$/),
};
