import { useStore } from 'zustand';

import type { DateRange } from '~/domain/calendarDate';
import type { Preferences } from '~/domain/records/preferences';
import type { DatedRecordType, DiaryRecord, RecordType } from '~/domain/records/recordTypes';
import type { DeviceValue } from '~/state/deviceValue';
import type { DiaryStore } from '~/state/diaryStore';
import { getPreferences } from '~/state/preferences';

import { useRuntime } from './useRuntime';

/** Re-renders when `selector` returns another value. It must not create an object on each call. */
export function useDiarySelector<T>(selector: (diary: DiaryStore) => T): T {
  const { diary } = useRuntime();
  return useStore(diary.changes, () => selector(diary));
}

export function useRecords<T extends RecordType>(
  type: T,
  range?: T extends DatedRecordType ? DateRange : never,
): readonly DiaryRecord<T>[] {
  return useDiarySelector((diary) => diary.listRecords(type, range));
}

export function useRecord<T extends RecordType>(
  type: T,
  id: string | undefined,
): DiaryRecord<T> | undefined {
  return useDiarySelector((diary) => (id === undefined ? undefined : diary.getRecord(type, id)));
}

export function useDeviceValue<T>(definition: DeviceValue<T>): T {
  return useDiarySelector((diary) => diary.getDeviceValue(definition));
}

export function usePreferences(): Preferences {
  return useDiarySelector(getPreferences);
}
