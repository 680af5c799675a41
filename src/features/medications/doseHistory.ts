import type { CalendarDate } from '~/domain/calendarDate';
import { sortDoses } from '~/domain/doses';
import type { DoseEvent } from '~/domain/records/doseEvent';
import { getIdDate } from '~/domain/records/recordTypes';
import { getText, joinParts } from '~/i18n/getText';
import type { DiaryStore } from '~/state/diaryStore';

export interface DoseHistoryDay {
  date: CalendarDate;
  doseEvents: DoseEvent[];
}

/** Returns the latest `maxDayCount` dates that have doses, newest first. It reads no older record. */
export function loadDoseHistory(diary: DiaryStore, maxDayCount: number): DoseHistoryDay[] {
  const eventsByDate = new Map<CalendarDate, DoseEvent[]>();
  for (const id of diary.listIds('doseEvents').reverse()) {
    const date = getIdDate(id);
    if (eventsByDate.size === maxDayCount && !eventsByDate.has(date)) break;
    const doseEvent = diary.getRecord('doseEvents', id);
    if (doseEvent) eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), doseEvent]);
  }
  return [...eventsByDate].map(([date, doseEvents]) => ({
    date,
    doseEvents: sortDoses(doseEvents),
  }));
}

/** Returns `3 taken · 1 skipped`, without a count of zero. */
export function summarizeDoseEvents(doseEvents: readonly DoseEvent[]): string {
  const takenCount = doseEvents.filter(({ status }) => status === 'taken').length;
  const skippedCount = doseEvents.length - takenCount;
  return joinParts(
    takenCount > 0 && getText('medications.takenCount', { value: takenCount }),
    skippedCount > 0 && getText('medications.skippedCount', { value: skippedCount }),
  );
}
