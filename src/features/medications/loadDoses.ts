import type { CalendarDate } from '~/domain/calendarDate';
import { listDoses, type Dose } from '~/domain/doses';
import type { Runtime } from '~/state/runtime';

/** Returns the logged and the pending doses of `date`, in time order. */
export function loadDoses({ diary, services }: Runtime, date: CalendarDate): Dose[] {
  const doseEvents = diary.listRecords('doseEvents', { from: date, to: date });
  return listDoses(diary.listRecords('medications'), doseEvents, date, services.clock);
}
