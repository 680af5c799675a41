import { zip } from 'es-toolkit/array';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import { parseWholeNumber } from '~/domain/parseDecimal';
import { MAX_NOTES_LENGTH } from '~/domain/records/commonFields';
import {
  FREQUENCIES_HZ,
  hearingTestSchema,
  TESTED_EARS,
  thresholdSchema,
  type HearingTest,
  type TestedEar,
  type Thresholds,
} from '~/domain/records/hearingTest';
import { getText } from '~/i18n/getText';
import { createRecordId } from '~/state/createRecordId';

import { getVisitNotes } from './describeHearing';

type HearingTestFormSchema = ReturnType<typeof createHearingTestFormSchema>;
export type HearingTestFormInput = z.input<HearingTestFormSchema>;
export type HearingTestFormOutput = z.output<HearingTestFormSchema>;
type EarFields = z.output<typeof earFieldsSchema>;

const NO_RESPONSE_PATTERN = /^\s*(nr|no response)\s*$/i;

/** Reads a whole number as a report prints it, such as `−5`, `+10`, `45 dB HL` or `84%`. */
function parseReportedNumber(text: string, unitPattern: RegExp): number | null {
  return parseWholeNumber(
    text.trim().replace(unitPattern, '').replace(/^\+/, '').replace(/^[−–]/, '-'),
  );
}

/** Outputs undefined for a frequency that was not tested. */
const thresholdFieldSchema = z
  .object({ text: z.string(), isNoResponse: z.boolean() })
  .transform(({ text, isNoResponse }, context) => {
    if (isNoResponse || NO_RESPONSE_PATTERN.test(text)) return 'noResponse';
    if (text.trim() === '') return undefined;
    const { success, data } = thresholdSchema.safeParse(parseReportedNumber(text, /db( ?hl)?$/i));
    if (!success) context.addIssue(getText('hearing.form.thresholdError'));
    return data;
  });

const wordRecognitionFieldSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const { success, data } = hearingTestSchema.shape.wordRecognitionPct
    .unwrap()
    .safeParse(parseReportedNumber(text, /%$/));
  if (!success) context.addIssue(getText('hearing.form.wordRecognitionError'));
  return data ?? null;
});

const earFieldsSchema = z.object({
  /** Assigned when the form opens, so that saving again after a failed write adds no duplicate. */
  id: z.string(),
  /** One entry for each of `FREQUENCIES_HZ`. */
  thresholds: z
    .array(thresholdFieldSchema)
    .transform((thresholds): Thresholds =>
      Object.fromEntries(
        zip(FREQUENCIES_HZ, thresholds).filter(([, threshold]) => threshold !== undefined),
      ),
    ),
  wordRecognitionPct: wordRecognitionFieldSchema,
});

export function hasResults({ thresholds, wordRecognitionPct }: EarFields): boolean {
  return Object.keys(thresholds).length > 0 || wordRecognitionPct !== null;
}

interface SchemaOptions {
  /** Every stored test. */
  tests: readonly HearingTest[];
  currentDate: CalendarDate;
  /** The date of the visit that is being edited. It stays valid, whatever the clock says. */
  storedDate: CalendarDate | undefined;
}

export function createHearingTestFormSchema({ tests, currentDate, storedDate }: SchemaOptions) {
  const isEarTaken = (date: CalendarDate, ear: TestedEar, fields: EarFields) =>
    hasResults(fields) &&
    tests.some((test) => test.date === date && test.ear === ear && test.id !== fields.id);
  return z
    .object({
      date: calendarDateSchema.refine(
        (date) => date === storedDate || date <= currentDate,
        getText('common.validation.futureDate'),
      ),
      ears: z
        .object({ left: earFieldsSchema, right: earFieldsSchema })
        .refine((ears) => Object.values(ears).some(hasResults), getText('hearing.form.emptyError')),
      notes: z.string().trim().max(MAX_NOTES_LENGTH),
    })
    .refine(
      ({ date, ears }) =>
        date === storedDate || !TESTED_EARS.some((ear) => isEarTaken(date, ear, ears[ear])),
      { path: ['date'], error: getText('hearing.form.duplicateError') },
    );
}

function buildEarInput(ear: TestedEar, visit: HearingVisit | undefined) {
  const test = visit?.results.find((result) => result.test.ear === ear)?.test;
  return {
    id: test?.id ?? createRecordId(),
    thresholds: FREQUENCIES_HZ.map((frequencyHz) => {
      const threshold = test?.thresholds[frequencyHz];
      const isNoResponse = threshold === 'noResponse';
      return { text: isNoResponse ? '' : String(threshold ?? ''), isNoResponse };
    }),
    wordRecognitionPct: String(test?.wordRecognitionPct ?? ''),
  };
}

/** Returns the fields of `visit`, or blank fields for a new visit on `date`. */
export function buildHearingTestFormInput(
  date: CalendarDate,
  visit: HearingVisit | undefined,
): HearingTestFormInput {
  return {
    date,
    ears: { left: buildEarInput('left', visit), right: buildEarInput('right', visit) },
    notes: visit ? getVisitNotes(visit) : '',
  };
}
