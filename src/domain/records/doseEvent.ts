import { z } from 'zod';

import { instantSchema } from '../instant';
import { datedRecordFields, labelSchema } from './commonFields';
import { doseTextSchema } from './medication';

export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

/**
 * The id is `<date>_<reminderId>` for a scheduled dose and `<date>_<uuid>` otherwise. A pending
 * dose is derived from the schedule and never stored.
 */
export const doseEventSchema = z.object({
  ...datedRecordFields,
  /** Null for a rescue dose without a saved medication. */
  medicationId: z.string().nullable(),
  /** Null for a dose outside the schedule. */
  reminderId: z.string().nullable(),
  /** The medication's name and dose at the time, so that later edits leave history unchanged. */
  name: labelSchema,
  dose: doseTextSchema,
  scheduledAt: instantSchema,
  status: z.enum(DOSE_STATUSES),
  takenAt: instantSchema.nullable(),
});

export type DoseEvent = z.infer<typeof doseEventSchema>;
