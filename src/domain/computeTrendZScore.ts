import { sum } from 'es-toolkit/math';

const BLOCK_LENGTH_DAYS = 14;

/** Every key and bound is a day index, as `toDayIndex` returns it. */
interface TrendInput {
  isInBucketByDay: ReadonlyMap<number, boolean>;
  episodeDays: ReadonlySet<number>;
  currentDay: number;
}

/** Sums over the days of one block. `x` is the exposure; `y` is 1 if an episode starts, else 0. */
interface BlockSums {
  dayCount: number;
  sumX: number;
  sumXSquared: number;
  sumY: number;
  sumXY: number;
}

function sumBlocks({ isInBucketByDay, episodeDays, currentDay }: TrendInput): BlockSums[] {
  const sumsByBlock = new Map<number, BlockSums>();

  function addDay(day: number, exposure: number): void {
    if (day >= currentDay) return;
    const blockIndex = Math.floor(day / BLOCK_LENGTH_DAYS);
    let sums = sumsByBlock.get(blockIndex);
    if (!sums) {
      sums = { dayCount: 0, sumX: 0, sumXSquared: 0, sumY: 0, sumXY: 0 };
      sumsByBlock.set(blockIndex, sums);
    }
    sums.dayCount += 1;
    sums.sumX += exposure;
    sums.sumXSquared += exposure * exposure;
    if (episodeDays.has(day)) {
      sums.sumY += 1;
      sums.sumXY += exposure;
    }
  }

  // A day's exposure is the share of its two previous days, where known, that are in the bucket.
  isInBucketByDay.forEach((isInBucket, day) => {
    const wasInBucket = isInBucketByDay.get(day - 1) ?? isInBucket;
    addDay(day + 1, (Number(wasInBucket) + Number(isInBucket)) / 2);
    // Otherwise the iteration for `day + 1` adds `day + 2`.
    if (!isInBucketByDay.has(day + 1)) addDay(day + 2, Number(isInBucket));
  });
  return [...sumsByBlock.values()];
}

/** Returns Σ (x − x̄) y. */
function computeScore({ dayCount, sumX, sumY, sumXY }: BlockSums): number {
  return sumXY - (sumX * sumY) / dayCount;
}

/** Returns Σ (x − x̄)² · Σ (y − ȳ)² / (n − 1). Since `y` is 0 or 1, Σ y² equals Σ y. */
function computeVariance({ dayCount, sumX, sumXSquared, sumY }: BlockSums): number {
  const xDeviation = sumXSquared - sumX ** 2 / dayCount;
  const yDeviation = sumY - sumY ** 2 / dayCount;
  return (xDeviation * yDeviation) / (dayCount - 1);
}

/**
 * Returns the z-score of a Mantel trend test of episode starts against exposure. Stratifying by
 * 14-day blocks keeps a flare from being attributed to a factor that changed at the same time.
 */
export function computeTrendZScore(input: TrendInput): number {
  const blocks = sumBlocks(input).filter(({ dayCount }) => dayCount > 1);
  const variance = sum(blocks.map(computeVariance));
  return variance === 0 ? 0 : sum(blocks.map(computeScore)) / Math.sqrt(variance);
}
