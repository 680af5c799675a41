import type { DateRange } from '~/domain/calendarDate';

export function PressureTrendCard(_props: { range: DateRange }) {
  return null;
}
