import { getTrailingRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getIdDate } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

export const HEALTH_RANGE_DAYS = { week: 7, month: 30, year: 365, all: Infinity };

export type HealthRangeName = keyof typeof HEALTH_RANGE_DAYS;

export const HEALTH_RANGE_NAMES = Object.keys(HEALTH_RANGE_DAYS) as HealthRangeName[];

/** `all` starts at the oldest sample, and is never shorter than `month`. */
export function getHealthRange(
  diary: DiaryStore,
  rangeName: HealthRangeName,
  currentDate: CalendarDate,
): DateRange {
  if (rangeName !== 'all') return getTrailingRange(currentDate, HEALTH_RANGE_DAYS[rangeName]);
  const monthRange = getTrailingRange(currentDate, HEALTH_RANGE_DAYS.month);
  const oldestDate = getIdDate(diary.listRecords('healthSamples')[0]?.id ?? currentDate);
  return oldestDate < monthRange.from ? { from: oldestDate, to: currentDate } : monthRange;
}

/** Checks the last month first, which avoids listing the ids of every year. */
export function hasHealthSamples(diary: DiaryStore, currentDate: CalendarDate): boolean {
  const monthRange = getHealthRange(diary, 'month', currentDate);
  return (
    diary.listRecords('healthSamples', monthRange).length > 0 ||
    diary.listIds('healthSamples').length > 0
  );
}
