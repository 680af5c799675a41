import type { DailyLog } from '~/domain/records/dailyLog';
import { getSodiumLevel } from '~/domain/sodium';

const FACTORS = ['sodium', 'stress', 'sleep', 'caffeine', 'water', 'alcohol'] as const;

export type Factor = (typeof FACTORS)[number];

export const FACTOR_COUNT = FACTORS.length;

export function listMissingFactors(log: Omit<DailyLog, 'updatedAt'>): Factor[] {
  const valueByFactor = {
    sodium: getSodiumLevel(log),
    stress: log.stress,
    sleep: log.sleepHours,
    caffeine: log.caffeineMg,
    water: log.waterL,
    alcohol: log.alcoholDrinks,
  };
  return FACTORS.filter((factor) => valueByFactor[factor] === null);
}
