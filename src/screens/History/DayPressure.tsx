import type { CalendarDate } from '~/domain/calendarDate';

export function DayPressure(_props: { date: CalendarDate }) {
  return null;
}
