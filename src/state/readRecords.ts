import { sumBy } from 'es-toolkit/math';

import type { DateRange } from '~/domain/calendarDate';
import type { DatedRecordType, DiaryRecord, RecordType } from '~/domain/records/recordTypes';

import { createBatchRunner, type TaskOptions } from './batchRunner';
import type { DiaryStore } from './diaryStore';

/** Returns the records with `ids`, without tombstones and invalid records. */
export function readRecords<T extends RecordType>(
  diary: DiaryStore,
  type: T,
  ids: readonly string[],
): DiaryRecord<T>[] {
  return ids.map((id) => diary.getRecord(type, id)).filter((record) => record !== undefined);
}

/** Fills the store's cache in batches, so that a following `listRecords` does not block the UI. */
export async function preloadRecords(
  diary: DiaryStore,
  types: readonly DatedRecordType[],
  range: DateRange | undefined,
  options: TaskOptions,
): Promise<void> {
  const idLists = types.map((type) => ({ type, ids: diary.listIds(type, range) }));
  const runner = createBatchRunner(
    sumBy(idLists, ({ ids }) => ids.length),
    options,
  );
  for (const { type, ids } of idLists) {
    await runner.mapBatches(ids, (batch) => readRecords(diary, type, batch));
  }
}
