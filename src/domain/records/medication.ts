import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from '../instant';
import { labelSchema, MAX_LABEL_LENGTH, recordFields } from './commonFields';

export const MEDICATION_KINDS = ['scheduled', 'asNeeded'] as const;

export const doseTextSchema = z.string().max(MAX_LABEL_LENGTH);

export const medicationSchema = z.object({
  ...recordFields,
  createdAt: instantSchema,
  name: labelSchema,
  dose: doseTextSchema,
  active: z.boolean(),
  kind: z.enum(MEDICATION_KINDS),
  /** A reminder keeps its id when its time changes. Empty for an as-needed medication. */
  reminders: z.array(z.object({ id: z.uuid(), time: timeOfDaySchema })),
});

export type Medication = z.infer<typeof medicationSchema>;
