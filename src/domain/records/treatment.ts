import { z } from 'zod';

import { calendarDateSchema } from '../calendarDate';
import { labelSchema, recordFields } from './commonFields';

export const TREATMENT_KINDS = ['medicationChange', 'injection', 'surgery', 'dietChange'] as const;
export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export const treatmentSchema = z.object({
  ...recordFields,
  date: calendarDateSchema,
  kind: z.enum(TREATMENT_KINDS),
  label: labelSchema,
});

export type Treatment = z.infer<typeof treatmentSchema>;
