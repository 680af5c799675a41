import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { getIdDate } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

/** Returns the date of the oldest record that the user entered, reading one record a dated type. */
export function findFirstEntryDate(diary: DiaryStore): CalendarDate | undefined {
  const firstDatedIds = (['dailyLogs', 'earChecks', 'doseEvents'] as const).flatMap(
    (type) => diary.listIds(type).find((id) => diary.getRecord(type, id)) ?? [],
  );
  return [
    ...firstDatedIds.map(getIdDate),
    ...diary.listRecords('episodes').map(({ startAt }) => getInstantDate(startAt)),
    ...diary.listRecords('hearingTests').map(({ date }) => date),
    ...diary.listRecords('treatments').map(({ date }) => date),
  ].sort()[0];
}
