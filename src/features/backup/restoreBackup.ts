import { sum, sumBy } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';

import { getInstantDate } from '~/domain/instant';
import { RECORD_TYPES, type DiaryRecord, type RecordType } from '~/domain/records/recordTypes';
import { findFirstEntryDate } from '~/features/export/findFirstEntryDate';
import { explainFailure, TaskError } from '~/features/export/tasks/TaskError';
import { createBatchRunner, type TaskOptions } from '~/state/batchRunner';
import type { DiaryStore } from '~/state/diaryStore';
import type { RecordEntry } from '~/state/recordRepository';
import type { Runtime } from '~/state/runtime';

import type { Backup } from './backupFormat';
import { lastBackupDateValue } from './backupReminder';

/** Stored bytes for each byte of a backup: keys, entry envelopes and MMKV's file doubling. */
const STORAGE_OVERHEAD_FACTOR = 3;

/**
 * Returns the number of records written. A record keeps its `updatedAt`, so that it never overrides
 * a later edit in another backup or on the sync server. Only one that must override a tombstone gets
 * a new `updatedAt`.
 */
function mergeRecords<T extends RecordType>(
  diary: DiaryStore,
  type: T,
  records: readonly DiaryRecord<T>[],
): number {
  const newerEntries: [id: string, entry: RecordEntry<T>][] = [];
  const deletedRecords: DiaryRecord<T>[] = [];
  for (const record of records) {
    const { id, updatedAt } = record;
    const storedEntry = diary.getEntry(type, id);
    if (!storedEntry || updatedAt > storedEntry.updatedAt) {
      const syncedUpdatedAt = storedEntry?.syncedUpdatedAt ?? null;
      newerEntries.push([id, { updatedAt, syncedUpdatedAt, record }]);
    } else if (storedEntry.record === null) {
      deletedRecords.push(record);
    }
  }
  if (newerEntries.length > 0) diary.writeEntries(type, newerEntries);
  if (deletedRecords.length > 0) diary.saveValidatedRecords(type, deletedRecords);
  return newerEntries.length + deletedRecords.length;
}

/**
 * Merges `backup` into the diary and returns the number of records written. It removes nothing and
 * is idempotent, so an interrupted restore can be run again.
 */
export async function restoreBackup(
  { diary, services }: Runtime,
  backup: Backup,
  options: TaskOptions = {},
): Promise<number> {
  if (services.fileService.getAvailableBytes() < backup.sizeBytes * STORAGE_OVERHEAD_FACTOR) {
    throw new TaskError('backup.errors.fullDisk');
  }
  const wasDiaryEmpty = findFirstEntryDate(diary) === undefined;
  const runner = createBatchRunner(
    sumBy(RECORD_TYPES, (type) => backup.records[type].length),
    options,
  );

  let writtenCount = 0;
  for (const type of RECORD_TYPES) {
    const records: readonly DiaryRecord[] = backup.records[type];
    const counts = await runner.mapBatches(records, (batch) =>
      explainFailure('backup.errors.interrupted', () => mergeRecords(diary, type, batch)),
    );
    writtenCount += sum(counts);
  }

  if (wasDiaryEmpty) {
    // This file holds the whole diary. A failed write only brings the reminder forward.
    attempt(() => diary.setDeviceValue(lastBackupDateValue, getInstantDate(backup.createdAt)));
  }
  return writtenCount;
}
