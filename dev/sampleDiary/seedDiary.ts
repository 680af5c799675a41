import { RECORD_TYPES, type DiaryRecords, type RecordType } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

function seedRecords<T extends RecordType>(
  diary: DiaryStore,
  type: T,
  records: DiaryRecords[T],
): void {
  diary.writeEntries(
    type,
    records.map(
      (record) =>
        [record.id, { updatedAt: record.updatedAt, syncedUpdatedAt: null, record }] as const,
    ),
  );
}

/** Stores `records` with their own `updatedAt`. */
export function seedDiary(diary: DiaryStore, records: Partial<DiaryRecords>): void {
  for (const type of RECORD_TYPES) seedRecords(diary, type, records[type] ?? []);
}
