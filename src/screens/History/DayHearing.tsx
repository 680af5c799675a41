import type { CalendarDate } from '~/domain/calendarDate';

export function DayHearing(_props: { date: CalendarDate }) {
  return null;
}
