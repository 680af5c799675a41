import { maxBy } from 'es-toolkit/array';
import type { z } from 'zod';

import { getTrailingRange, type CalendarDate } from '~/domain/calendarDate';
import { compareInstants, getInstantDate, resolveWallTime, toEpochMs } from '~/domain/instant';
import { earCheckSchema, type EarCheck } from '~/domain/records/earCheck';
import { createDatedId } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant, type Clock } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import type { Runtime } from '~/state/runtime';

const PREVIOUS_CHECK_WINDOW_DAYS = 60;

const fieldsSchema = earCheckSchema.omit({ id: true, updatedAt: true });

export type EarCheckFormValues = z.infer<typeof fieldsSchema>;

export function findLatestEarCheck(checks: readonly EarCheck[]): EarCheck | undefined {
  return maxBy(checks, ({ takenAt }) => toEpochMs(takenAt));
}

/** Returns the form's first values and the check before them. A new check starts from that one. */
export function loadEarCheckForm(
  { diary, services }: Runtime,
  date?: CalendarDate,
  original?: EarCheck,
) {
  const { clock } = services;
  const isPastDate = date !== undefined && date < getCurrentDate(clock);
  const takenAt =
    original?.takenAt ??
    (isPastDate ? resolveWallTime({ date, time: '12:00' }, clock) : getCurrentInstant(clock));
  const previousCheck = findLatestEarCheck(
    diary
      .listRecords(
        'earChecks',
        getTrailingRange(getInstantDate(takenAt), PREVIOUS_CHECK_WINDOW_DAYS),
      )
      .filter((check) => check !== original && compareInstants(check.takenAt, takenAt) <= 0),
  );
  const { ringing = 0, fullness = 0, muffled = 0, ear = 'both' } = original ?? previousCheck ?? {};
  const values: EarCheckFormValues = { takenAt, ringing, fullness, muffled, ear };
  return { values, previousCheck, isTimeEditable: isPastDate || original !== undefined };
}

export function createEarCheckFormSchema(clock: Clock, initialValues: EarCheckFormValues) {
  return fieldsSchema.refine(
    ({ takenAt }) => takenAt === initialValues.takenAt || toEpochMs(takenAt) <= clock.getNowMs(),
    { path: ['takenAt'], error: () => getText('common.validation.futureTime') },
  );
}

export function saveEarCheck({ diary }: Runtime, values: EarCheckFormValues, original?: EarCheck) {
  const id = original?.id ?? createDatedId(getInstantDate(values.takenAt), createRecordId());
  diary.saveRecord('earChecks', { ...values, id });
}
