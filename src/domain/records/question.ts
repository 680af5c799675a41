import { z } from 'zod';

import { instantSchema } from '../instant';
import { recordFields } from './commonFields';

export const MAX_QUESTION_LENGTH = 300;

export const questionSchema = z.object({
  ...recordFields,
  askedAt: instantSchema,
  text: z.string().min(1).max(MAX_QUESTION_LENGTH),
  answer: z.string().max(1000),
  /** ISO week-numbering year and week: `2026-W53`. */
  weekKey: z.string().regex(/^\d{4}-W\d\d$/),
});

export type Question = z.infer<typeof questionSchema>;
