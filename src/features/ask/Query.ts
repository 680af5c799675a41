import { DAYS_PER_WEEK, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { EAR_SYMPTOMS, type EarSymptom } from '~/domain/records/earCheck';
import type { PresetSymptom } from '~/domain/records/episode';

/** Subjects whose entries are counted and have no value. */
export const EVENT_SUBJECTS = ['episode', 'dose', 'earCheck', 'hearingTest'] as const;
export type EventSubject = (typeof EVENT_SUBJECTS)[number];

/** Subjects of the daily log that have a unit, and so can be summed. */
export const AMOUNT_SUBJECTS = ['sodium', 'caffeine', 'alcohol', 'sleep', 'water'] as const;
export type AmountSubject = (typeof AMOUNT_SUBJECTS)[number];

export type MeasuredSubject = AmountSubject | EarSymptom | 'stress' | 'severity' | 'duration';
export type Subject = EventSubject | MeasuredSubject;

export type QueryKind = 'count' | 'average' | 'last' | 'comparison';

export const INTERVALS = ['day', 'week', 'month', 'year'] as const;
export type Interval = (typeof INTERVALS)[number];

export const DAYS_PER_INTERVAL: Record<Interval, number> = {
  day: 1,
  week: DAYS_PER_WEEK,
  month: 365.25 / 12,
  year: 365.25,
};

/** What a question asks for, apart from its dates. */
export interface Intent {
  kind: QueryKind;
  subject: Subject;
  /** Restricts `episode`, `severity` and `duration` to the episodes with this symptom. */
  symptom?: PresetSymptom;
  /** Counts the days on which the subject occurred, instead of entries or amounts. */
  isDayCount?: true;
  /** Compares sums instead of averages. */
  isTotal?: true;
  /** Asks when the value was last above 0, instead of for the last value. */
  isOccurrence?: true;
  /** The denominator of an average, as in "episodes a month". */
  interval?: Interval;
}

export interface QueryRanges {
  /** Null for the whole diary. */
  range: DateRange | null;
  /** The earlier period of a comparison. */
  baselineRange?: DateRange;
}

export type Query = Intent & QueryRanges;

export interface DateContext {
  currentDate: CalendarDate;
  /** 0 for Sunday through 6 for Saturday. */
  weekStartsOn: number;
}

export function isEventSubject(subject: Subject): subject is EventSubject {
  return EVENT_SUBJECTS.some((candidate) => candidate === subject);
}

export function isAmountSubject(subject: Subject): subject is AmountSubject {
  return AMOUNT_SUBJECTS.some((candidate) => candidate === subject);
}

export function isEarSymptom(name: string | undefined): name is EarSymptom {
  return EAR_SYMPTOMS.some((candidate) => candidate === name);
}
