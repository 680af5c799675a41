import { toDayIndex, type CalendarDate } from './calendarDate';
import { computeTrendZScore } from './computeTrendZScore';

export const MIN_FACTOR_DAYS = 30;
export const MIN_EPISODES = 5;

const MIN_OUTCOMES_FOR_EVIDENCE = 5;
const STRONG_EVIDENCE_Z_SCORE = 2.9;
const WEAK_EVIDENCE_Z_SCORE = 2.3;

export interface FactorDay {
  date: CalendarDate;
  isInBucket: boolean;
}

export interface FactorInput {
  /** One entry for each date on which the factor has a value. */
  factorDays: readonly FactorDay[];
  /** One entry for each episode. */
  episodeStartDates: readonly CalendarDate[];
  currentDate: CalendarDate;
}

/** A day has the outcome when an episode starts on one of the next two calendar days. */
interface OutcomeCounts {
  bucketDayCount: number;
  bucketOutcomeCount: number;
  otherDayCount: number;
  otherOutcomeCount: number;
}

export type Association = 'moreLikely' | 'lessLikely' | 'none';

export const EVIDENCE_LEVELS = ['none', 'weak', 'strong'] as const;
export type EvidenceLevel = (typeof EVIDENCE_LEVELS)[number];

export interface FactorComparison extends OutcomeCounts {
  association: Association;
  /** The bucket's outcome rate over the other days' rate. Null when the latter is 0. */
  ratio: number | null;
  zScore: number;
  evidenceLevel: EvidenceLevel;
}

export type FactorAnalysis = FactorComparison | { association: 'notEnoughData' };

/** Counts only the days whose two-day outcome window ended before `currentDay`. */
function countOutcomes(
  isInBucketByDay: ReadonlyMap<number, boolean>,
  episodeDays: ReadonlySet<number>,
  currentDay: number,
): OutcomeCounts {
  const bucket = { dayCount: 0, outcomeCount: 0 };
  const other = { dayCount: 0, outcomeCount: 0 };
  isInBucketByDay.forEach((isInBucket, day) => {
    if (day + 2 >= currentDay) return;
    const group = isInBucket ? bucket : other;
    group.dayCount += 1;
    if (episodeDays.has(day + 1) || episodeDays.has(day + 2)) group.outcomeCount += 1;
  });
  return {
    bucketDayCount: bucket.dayCount,
    bucketOutcomeCount: bucket.outcomeCount,
    otherDayCount: other.dayCount,
    otherOutcomeCount: other.outcomeCount,
  };
}

/** Compares integers, since a floating-point ratio misplaces exactly 1.25 (5/4) and 0.8 (4/5). */
function classifyRatio(numerator: number, denominator: number): Association {
  if (4 * numerator > 5 * denominator) return 'moreLikely';
  return 5 * numerator < 4 * denominator ? 'lessLikely' : 'none';
}

function classifyEvidence(
  association: Association,
  zScore: number,
  counts: OutcomeCounts,
): EvidenceLevel {
  if (association === 'none') return 'none';
  const isMoreLikely = association === 'moreLikely';
  const outcomeCount = isMoreLikely ? counts.bucketOutcomeCount : counts.otherOutcomeCount;
  if (outcomeCount < MIN_OUTCOMES_FOR_EVIDENCE) return 'none';
  const directedZScore = isMoreLikely ? zScore : -zScore;
  if (directedZScore >= STRONG_EVIDENCE_Z_SCORE) return 'strong';
  return directedZScore >= WEAK_EVIDENCE_Z_SCORE ? 'weak' : 'none';
}

/** Compares how often episodes follow the days in a bucket and the others. See docs/analytics.md. */
export function analyzeFactor({
  factorDays,
  episodeStartDates,
  currentDate,
}: FactorInput): FactorAnalysis {
  if (factorDays.length < MIN_FACTOR_DAYS || episodeStartDates.length < MIN_EPISODES) {
    return { association: 'notEnoughData' };
  }
  const isInBucketByDay = new Map<number, boolean>();
  factorDays.forEach((day) => isInBucketByDay.set(toDayIndex(day.date), day.isInBucket));
  const episodeDays = new Set(episodeStartDates.map(toDayIndex));
  const currentDay = toDayIndex(currentDate);

  const counts = countOutcomes(isInBucketByDay, episodeDays, currentDay);
  if (counts.bucketDayCount === 0 || counts.otherDayCount === 0) {
    return { association: 'notEnoughData' };
  }
  const numerator = counts.bucketOutcomeCount * counts.otherDayCount;
  const denominator = counts.otherOutcomeCount * counts.bucketDayCount;
  const association = classifyRatio(numerator, denominator);
  const zScore = computeTrendZScore({ isInBucketByDay, episodeDays, currentDay });
  return {
    association,
    ...counts,
    ratio: denominator === 0 ? null : numerator / denominator,
    zScore,
    evidenceLevel: classifyEvidence(association, zScore, counts),
  };
}
