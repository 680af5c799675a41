import type { z } from 'zod';

import type { CalendarDate } from '../calendarDate';
import { dailyLogSchema } from './dailyLog';
import { doseEventSchema } from './doseEvent';
import { earCheckSchema } from './earCheck';
import { episodeSchema } from './episode';
import { healthSampleSchema } from './healthSample';
import { hearingTestSchema } from './hearingTest';
import { medicationSchema } from './medication';
import { milestoneSchema } from './milestone';
import { preferencesSchema } from './preferences';
import { questionSchema } from './question';
import { treatmentSchema } from './treatment';
import { weatherSampleSchema } from './weatherSample';

/** Version of the record formats in storage, backups and sync. */
export const SCHEMA_VERSION = 1;

const schemas = {
  episodes: episodeSchema,
  earChecks: earCheckSchema,
  dailyLogs: dailyLogSchema,
  hearingTests: hearingTestSchema,
  treatments: treatmentSchema,
  medications: medicationSchema,
  doseEvents: doseEventSchema,
  weatherSamples: weatherSampleSchema,
  healthSamples: healthSampleSchema,
  questions: questionSchema,
  milestones: milestoneSchema,
  preferences: preferencesSchema,
};

export type RecordType = keyof typeof schemas;

type RecordByType = { [T in RecordType]: z.infer<(typeof schemas)[T]> };

export type DiaryRecord<T extends RecordType = RecordType> = RecordByType[T];

/** A record before the store assigns its `updatedAt`. */
export type RecordDraft<T extends RecordType> = Omit<DiaryRecord<T>, 'updatedAt'> & { id: string };

export type DiaryRecords = { [T in RecordType]: readonly DiaryRecord<T>[] };

export const RECORD_SCHEMAS: { [T in RecordType]: z.ZodType<DiaryRecord<T>> } = schemas;

export const RECORD_TYPES = Object.keys(schemas) as RecordType[];

const DATED_RECORD_TYPES = [
  'earChecks',
  'dailyLogs',
  'doseEvents',
  'weatherSamples',
  'healthSamples',
] as const satisfies RecordType[];

/** A record type whose ids start with a calendar date. */
export type DatedRecordType = (typeof DATED_RECORD_TYPES)[number];

const datedRecordTypes = new Set<RecordType>(DATED_RECORD_TYPES);

export function isDatedRecordType(type: RecordType): type is DatedRecordType {
  return datedRecordTypes.has(type);
}

export function createDatedId(date: CalendarDate, suffix: string): string {
  return `${date}_${suffix}`;
}

export function getIdDate(datedId: string): CalendarDate {
  return datedId.slice(0, 10);
}
