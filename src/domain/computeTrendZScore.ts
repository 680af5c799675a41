import { sumBy } from 'es-toolkit/math';

const BLOCK_LENGTH_DAYS = 14;

/** Every key and bound is a day index, as `toDayIndex` returns it. */
interface TrendInput {
  isInBucketByDay: ReadonlyMap<number, boolean>;
  episodeDays: ReadonlySet<number>;
  currentDay: number;
}

/**
 * Returns U = Σ (x − x̄) y and V = Σ (x − x̄)² · Σ (y − ȳ)² / (n − 1) over the days of one block.
 * `x` is the share of a day's two previous days, where known, that are in the bucket. `y` is 1 if
 * an episode starts on the day, else 0, so Σ y² equals Σ y.
 */
function scoreBlock(blockIndex: number, { isInBucketByDay, episodeDays, currentDay }: TrendInput) {
  const firstDay = blockIndex * BLOCK_LENGTH_DAYS;
  const endDay = Math.min(firstDay + BLOCK_LENGTH_DAYS, currentDay);
  let dayCount = 0;
  let sumX = 0;
  let sumXSquared = 0;
  let sumY = 0;
  let sumXY = 0;
  for (let day = firstDay; day < endDay; day += 1) {
    const oneDayBefore = isInBucketByDay.get(day - 1);
    const twoDaysBefore = isInBucketByDay.get(day - 2);
    const knownValue = oneDayBefore ?? twoDaysBefore;
    if (knownValue === undefined) continue;
    const isMixed = twoDaysBefore !== undefined && twoDaysBefore !== knownValue;
    const x = isMixed ? 0.5 : knownValue ? 1 : 0;
    dayCount += 1;
    sumX += x;
    sumXSquared += x * x;
    if (episodeDays.has(day)) {
      sumY += 1;
      sumXY += x;
    }
  }
  if (dayCount < 2) return { score: 0, variance: 0 };
  const xDeviation = sumXSquared - sumX ** 2 / dayCount;
  const yDeviation = sumY - sumY ** 2 / dayCount;
  return {
    score: sumXY - (sumX * sumY) / dayCount,
    variance: (xDeviation * yDeviation) / (dayCount - 1),
  };
}

/**
 * Returns the z-score of a Mantel trend test of episode starts against exposure. Stratifying by
 * 14-day blocks keeps a flare from being attributed to a factor that changed at the same time.
 */
export function computeTrendZScore(input: TrendInput): number {
  // A block without an episode adds 0 to both sums.
  const blockIndexes = new Set(
    Array.from(input.episodeDays, (day) => Math.floor(day / BLOCK_LENGTH_DAYS)),
  );
  const blocks = Array.from(blockIndexes, (blockIndex) => scoreBlock(blockIndex, input));
  const variance = sumBy(blocks, (block) => block.variance);
  return variance === 0 ? 0 : sumBy(blocks, (block) => block.score) / Math.sqrt(variance);
}
