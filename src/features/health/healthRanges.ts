import { getTrailingRange, type CalendarDate } from '~/domain/calendarDate';
import { getIdDate } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

export const DEFAULT_DAY_COUNT = 30;

/**
 * Returns the first date of the `dayCount` days through `currentDate`. `Infinity` starts at the
 * oldest sample, and spans at least `DEFAULT_DAY_COUNT`.
 */
export function getHealthRangeStart(
  diary: DiaryStore,
  dayCount: number,
  currentDate: CalendarDate,
): CalendarDate {
  if (Number.isFinite(dayCount)) return getTrailingRange(currentDate, dayCount).from;
  const defaultStart = getTrailingRange(currentDate, DEFAULT_DAY_COUNT).from;
  const oldestDate = getIdDate(diary.listRecords('healthSamples')[0]?.id ?? currentDate);
  return oldestDate < defaultStart ? oldestDate : defaultStart;
}

/** Checks the default range first, which avoids listing the ids of every year. */
export function hasHealthSamples(diary: DiaryStore, currentDate: CalendarDate): boolean {
  const defaultRange = getTrailingRange(currentDate, DEFAULT_DAY_COUNT);
  return (
    diary.listRecords('healthSamples', defaultRange).length > 0 ||
    diary.listIds('healthSamples').length > 0
  );
}
