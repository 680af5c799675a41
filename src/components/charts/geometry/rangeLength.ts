import { countDays, DAYS_PER_WEEK, type DateRange } from '~/domain/calendarDate';

/** The greatest day count of each class, in ascending order. */
const RANGE_LENGTHS = [
  { name: 'week', maxDayCount: DAYS_PER_WEEK },
  { name: 'month', maxDayCount: 45 },
  { name: 'quarter', maxDayCount: 124 },
  { name: 'year', maxDayCount: 731 },
] as const;

/** Classifies `range` by its approximate length. Every chart selects its units from this class. */
export function classifyRangeLength(range: DateRange) {
  const dayCount = countDays(range);
  return RANGE_LENGTHS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.name ?? 'multiYear';
}
