import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { isDateInRange, type DateRange } from '~/domain/calendarDate';
import { listEpisodesInRange } from '~/domain/episodes';
import { toEpochMs } from '~/domain/instant';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { getCurrentDate } from '~/services/clock/Clock';
import type { TaskOptions } from '~/state/batchRunner';
import { preloadRecords } from '~/state/readRecords';
import type { Runtime } from '~/state/runtime';

export const EXPORTED_TYPES = [
  'episodes',
  'dailyLogs',
  'earChecks',
  'hearingTests',
  'doseEvents',
  'treatments',
] as const;

/** The records of one date range, each list oldest first. */
export type ExportRecords = Pick<DiaryRecords, (typeof EXPORTED_TYPES)[number]>;

export interface ExportRequest {
  range: DateRange;
  shouldIncludeNotes: boolean;
}

export function countExportRecords(records: ExportRecords): number {
  return sumBy(EXPORTED_TYPES, (type) => records[type].length);
}

export function applyNotesChoice<T extends { notes: string }>(
  records: readonly T[],
  { shouldIncludeNotes }: ExportRequest,
): readonly T[] {
  return shouldIncludeNotes ? records : records.map((record) => ({ ...record, notes: '' }));
}

/** Computes each key once, unlike a comparator. */
function sortByInstant<T>(records: readonly T[], getInstant: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, epochMs: toEpochMs(getInstant(record)) }))
    .sort((first, second) => first.epochMs - second.epochMs)
    .map(({ record }) => record);
}

/** Returns the records within `range`, and the episodes that overlap it. */
export async function loadExportRecords(
  { diary, services }: Runtime,
  request: ExportRequest,
  options: TaskOptions = {},
): Promise<ExportRecords> {
  const { range } = request;
  await preloadRecords(diary, ['dailyLogs', 'earChecks', 'doseEvents'], range, options);
  const isInRange = ({ date }: { date: string }) => isDateInRange(date, range);
  const currentDate = getCurrentDate(services.clock);
  const episodes = listEpisodesInRange(diary.listRecords('episodes'), range, currentDate);
  const hearingTests = diary.listRecords('hearingTests').filter(isInRange);
  return {
    episodes: applyNotesChoice(episodes, request),
    dailyLogs: diary.listRecords('dailyLogs', range),
    earChecks: sortByInstant(diary.listRecords('earChecks', range), (check) => check.takenAt),
    hearingTests: applyNotesChoice(sortBy(hearingTests, ['date', 'ear']), request),
    doseEvents: sortByInstant(diary.listRecords('doseEvents', range), (dose) => dose.scheduledAt),
    treatments: sortBy(diary.listRecords('treatments').filter(isInRange), ['date']),
  };
}
