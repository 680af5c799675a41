import type { CalendarDate } from '~/domain/calendarDate';

export function DayDoses(_props: { date: CalendarDate }) {
  return null;
}
