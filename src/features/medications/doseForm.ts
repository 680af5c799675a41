import { z } from 'zod';

import type { CalendarDate } from '~/domain/calendarDate';
import type { Dose } from '~/domain/doses';
import { getInstantDate, instantSchema, resolveWallTime, toEpochMs } from '~/domain/instant';
import { listActiveMedications } from '~/domain/medications';
import { DOSE_STATUSES } from '~/domain/records/doseEvent';
import { createDatedId, getIdDate } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant, type Clock } from '~/services/clock/Clock';
import type { Runtime } from '~/state/runtime';

import { loadDoses } from './loadDoses';
import { shortTextSchema } from './medicationForm';
import { createUnscheduledDose } from './unscheduledDoses';

const doseFieldsSchema = z.object({
  /** The index into the list from `listDoseOptions`. */
  optionIndex: z.int(),
  dose: shortTextSchema,
  status: z.enum(DOSE_STATUSES),
  takenAt: instantSchema,
});

export type DoseFormValues = z.infer<typeof doseFieldsSchema>;

export type DoseOptions = [Dose, ...Dose[]];

export function createDoseFormSchema(clock: Clock) {
  return doseFieldsSchema.refine(
    ({ status, takenAt }) => status === 'skipped' || toEpochMs(takenAt) <= clock.getNowMs(),
    { path: ['takenAt'], error: getText('common.validation.futureTime') },
  );
}

/**
 * Returns the doses that the form offers, with the initial choice first. A logged scheduled dose
 * has no alternative, and a logged unscheduled dose can change to another as-needed medication.
 */
export function listDoseOptions(
  runtime: Runtime,
  date: CalendarDate,
  doseId?: string,
): DoseOptions {
  const { clock } = runtime.services;
  const doses = loadDoses(runtime, date);
  const asNeeded = listActiveMedications(runtime.diary.listRecords('medications'), 'asNeeded');
  const requestedDose = doses.find(({ id }) => id === doseId);

  if (requestedDose?.reminderId) return [requestedDose];
  if (requestedDose) {
    const alternatives = asNeeded
      .filter(({ id }) => id !== requestedDose.medicationId)
      .map(({ id, name, dose }) => ({ ...requestedDose, medicationId: id, name, dose }));
    return [requestedDose, ...alternatives];
  }

  const initialInstant =
    date === getCurrentDate(clock)
      ? getCurrentInstant(clock)
      : resolveWallTime({ date, time: '12:00' }, clock);
  const namedDoses = [
    ...doses.filter(({ status }) => status === 'pending'),
    ...asNeeded.map((medication) => createUnscheduledDose(medication, initialInstant)),
  ];
  const rescueDose = createUnscheduledDose(null, initialInstant);
  const [firstDose, ...otherDoses] = namedDoses;
  return firstDose ? [firstDose, ...otherDoses, rescueDose] : [rescueDose];
}

export function getDoseFormValues(option: Dose, optionIndex: number, clock: Clock): DoseFormValues {
  const isUpcoming = toEpochMs(option.scheduledAt) > clock.getNowMs();
  return {
    optionIndex,
    dose: option.dose,
    status: option.status === 'skipped' ? 'skipped' : 'taken',
    takenAt: option.takenAt ?? (isUpcoming ? getCurrentInstant(clock) : option.scheduledAt),
  };
}

/** An unscheduled dose moves to the date of `values.takenAt`. Throws on a failed write. */
export function saveDoseForm({ diary }: Runtime, option: Dose, values: DoseFormValues): void {
  const { dose, status, takenAt } = values;
  const event = { ...option, dose, status, takenAt: status === 'taken' ? takenAt : null };
  if (option.reminderId) return diary.saveRecord('doseEvents', event);

  const idSuffix = option.id.slice(createDatedId(getIdDate(option.id), '').length);
  const id = createDatedId(getInstantDate(takenAt), idSuffix);
  diary.saveRecord('doseEvents', { ...event, id, scheduledAt: takenAt });
  if (id !== option.id && option.status !== 'pending') diary.deleteRecord('doseEvents', option.id);
}
