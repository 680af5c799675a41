import { z } from 'zod';

import { instantSchema } from '../instant';
import { recordFields } from './commonFields';

export const MILESTONE_DAYS = [7, 14, 30, 60, 90, 180, 365] as const;
export type MilestoneDays = (typeof MILESTONE_DAYS)[number];

/** The id is the number of days. */
export const milestoneSchema = z.object({
  ...recordFields,
  days: z.literal(MILESTONE_DAYS),
  reachedAt: instantSchema,
});

export type Milestone = z.infer<typeof milestoneSchema>;
