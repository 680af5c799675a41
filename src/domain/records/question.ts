import { z } from 'zod';

import { instantSchema } from '../instant';
import { recordFields } from './commonFields';

export const MAX_QUESTION_LENGTH = 300;

const headlineSchema = z.object({
  value: z.string().max(100),
  unit: z.string().max(200),
  /** `unit` is a phrase such as "yesterday", which holds only on the date of `askedAt`. */
  isUnitRelative: z.boolean().optional(),
});

export const questionSchema = z.object({
  ...recordFields,
  askedAt: instantSchema,
  text: z.string().min(1).max(MAX_QUESTION_LENGTH),
  answer: z.string().max(1000),
  /** The figure shown above `answer`. Absent when the period has no entries. */
  headline: headlineSchema.optional(),
  /** ISO week-numbering year and week: `2026-W53`. */
  weekKey: z.string().regex(/^\d{4}-W\d\d$/),
});

export type Question = z.infer<typeof questionSchema>;
export type Answer = Pick<Question, 'answer' | 'headline'>;
export type AnswerHeadline = z.infer<typeof headlineSchema>;
