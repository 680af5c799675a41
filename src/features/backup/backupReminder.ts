import {
  addCalendarDays,
  calendarDateSchema,
  getTrailingRange,
  type CalendarDate,
} from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { getIdDate } from '~/domain/records/recordTypes';
import { defineDeviceValue } from '~/state/deviceValue';
import type { DiaryStore } from '~/state/diaryStore';

const REMINDER_INTERVAL_DAYS = 30;

/** Limits the search of dated records to two partitions a type, whatever the diary's age. */
const SEARCH_WINDOW_DAYS = 365;

export const lastBackupDateValue = defineDeviceValue(
  'lastBackupDate',
  calendarDateSchema.nullable(),
  null,
);

export const backupReminderDismissalDateValue = defineDeviceValue(
  'backupReminderDismissalDate',
  calendarDateSchema.nullable(),
  null,
);

/**
 * Returns whether the entries made since the last backup reach back 30 days. A dismissal suppresses
 * the reminder for 30 days.
 */
export function isBackupReminderDue(diary: DiaryStore, currentDate: CalendarDate): boolean {
  const cutoffDate = addCalendarDays(currentDate, 1 - REMINDER_INTERVAL_DAYS);
  const lastBackupDate = diary.getDeviceValue(lastBackupDateValue) ?? '';
  const dismissalDate = diary.getDeviceValue(backupReminderDismissalDateValue) ?? '';
  if (lastBackupDate >= cutoffDate || dismissalDate >= cutoffDate) return false;

  const isOverdue = (date: CalendarDate) => date > lastBackupDate && date <= cutoffDate;
  // Episodes come last, since listing them reads every one.
  return (
    (['dailyLogs', 'earChecks'] as const).some((type) =>
      diary
        .listIds(type, getTrailingRange(cutoffDate, SEARCH_WINDOW_DAYS))
        .some((id) => isOverdue(getIdDate(id)) && diary.getRecord(type, id)),
    ) || diary.listRecords('episodes').some(({ startAt }) => isOverdue(getInstantDate(startAt)))
  );
}
