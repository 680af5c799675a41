import type { AnswerHeadline } from '~/domain/records/question';

/** The result of a count or an average over one period. */
export interface Summary {
  /** Null when the period has nothing to measure, which differs from 0. */
  value: number | null;
  /** Formats `value`, or a difference between two values. */
  formatValue(value: number): AnswerHeadline;
  /** Restates the value, the period and the number of entries. */
  statement: string;
  notes: string[];
}
