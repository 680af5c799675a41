import type { DailyLog, SodiumLevel } from './records/dailyLog';

export const MODERATE_SODIUM_MIN_GRAMS = 2;
export const MODERATE_SODIUM_MAX_GRAMS = 4;

export function classifySodiumGrams(sodiumGrams: number): SodiumLevel {
  if (sodiumGrams < MODERATE_SODIUM_MIN_GRAMS) return 'low';
  return sodiumGrams <= MODERATE_SODIUM_MAX_GRAMS ? 'moderate' : 'high';
}

/** Returns the level of `sodiumGrams`, or the chosen level when no amount was entered. */
export function getSodiumLevel(
  log: Pick<DailyLog, 'sodiumGrams' | 'sodiumLevel'>,
): SodiumLevel | null {
  return log.sodiumGrams === null ? log.sodiumLevel : classifySodiumGrams(log.sodiumGrams);
}
