import { z } from 'zod';

import type { CalendarDate } from '~/domain/calendarDate';
import { MAX_LABEL_LENGTH } from '~/domain/records/commonFields';
import { treatmentSchema } from '~/domain/records/treatment';
import { getText } from '~/i18n/getText';

/** `storedDate` is the date of the treatment being edited. It stays valid, whatever the clock says. */
export function createTreatmentFormSchema(
  currentDate: CalendarDate,
  storedDate: CalendarDate | undefined,
) {
  return treatmentSchema.pick({ kind: true }).extend({
    date: treatmentSchema.shape.date.refine(
      (date) => date === storedDate || date <= currentDate,
      getText('common.validation.futureDate'),
    ),
    label: z
      .string()
      .trim()
      .min(1, getText('treatments.form.labelRequired'))
      .max(MAX_LABEL_LENGTH, getText('common.validation.tooLong', { max: MAX_LABEL_LENGTH })),
  });
}
