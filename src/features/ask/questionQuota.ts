import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, DAYS_PER_WEEK, type CalendarDate } from '~/domain/calendarDate';
import type { TierLimits } from '~/domain/entitlement';
import type { Question } from '~/domain/records/question';

import { getLatestWeekday } from './parser/periods';

const MONDAY = 1;

export interface QuestionQuota {
  remainingCount: number;
  maxCount: number;
  /** The next Monday. */
  renewalDate: CalendarDate;
}

/** Returns the ISO week-numbering year and week of `date`, as in `2026-W53`. */
export function getWeekKey(date: CalendarDate): string {
  const localDate = parseISO(date);
  return `${getISOWeekYear(localDate)}-W${String(getISOWeek(localDate)).padStart(2, '0')}`;
}

/** Returns null for a tier without a limit. Only matched questions are stored, and so counted. */
export function getQuestionQuota(
  questions: readonly Question[],
  { maxQuestionsPerWeek: maxCount }: TierLimits,
  currentDate: CalendarDate,
): QuestionQuota | null {
  if (maxCount === Infinity) return null;
  const currentWeekKey = getWeekKey(currentDate);
  const askedCount = questions.filter(({ weekKey }) => weekKey === currentWeekKey).length;
  return {
    remainingCount: Math.max(0, maxCount - askedCount),
    maxCount,
    renewalDate: addCalendarDays(getLatestWeekday(currentDate, MONDAY), DAYS_PER_WEEK),
  };
}
