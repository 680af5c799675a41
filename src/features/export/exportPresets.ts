import { getTrailingRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import type { DiaryStore } from '~/state/diaryStore';

import { findFirstEntryDate } from './findFirstEntryDate';

export const EXPORT_PRESETS = ['month', 'quarter', 'year', 'all'] as const;
export type ExportPreset = (typeof EXPORT_PRESETS)[number];

const PRESET_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

export function getPresetRange(
  preset: ExportPreset,
  diary: DiaryStore,
  currentDate: CalendarDate,
): DateRange {
  if (preset !== 'all') return getTrailingRange(currentDate, PRESET_DAY_COUNTS[preset]);
  const firstDate = findFirstEntryDate(diary) ?? currentDate;
  return { from: firstDate < currentDate ? firstDate : currentDate, to: currentDate };
}
