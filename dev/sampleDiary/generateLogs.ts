import { round } from 'es-toolkit/math';
import type { DailyLog } from '~/domain/records/dailyLog';
import type { EarCheck } from '~/domain/records/earCheck';
import { createDatedId } from '~/domain/records/recordTypes';
import { classifySodiumGrams } from '~/domain/sodium';

import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

/** The log of the current date lacks alcohol, so that Today shows an unfinished log. */
export function generateDailyLogs({ days, random }: SampleContext): DailyLog[] {
  const currentDay = days.at(-1);
  return days
    .filter((day) => day.isLogged || day === currentDay)
    .map((day) => {
      const sodiumGrams = round(
        day.isHighSodium ? random.drawFloat(4.2, 5.5) : random.drawFloat(1.2, 3.4),
        1,
      );
      return {
        id: day.date,
        updatedAt: getSampleUpdatedAt(day),
        date: day.date,
        sodiumGrams: random.drawBoolean(0.4) ? sodiumGrams : null,
        sodiumLevel: classifySodiumGrams(sodiumGrams),
        stress: random.drawItem([1, 2, 2, 2, 3, 3, 4, 5]),
        caffeineMg: random.drawItem([0, 45, 95, 95, 140, 235]),
        alcoholDrinks: day === currentDay ? null : random.drawItem([0, 0, 0, 0, 1, 2]),
        sleepHours: random.drawItem([5, 5.5, 6.5, 7, 7, 7.5, 8, 8.5]),
        waterL: random.drawItem([1, 1.25, 1.5, 1.75, 2, 2.25]),
        prefilled: [],
      };
    });
}

export function generateEarChecks({ days, random }: SampleContext): EarCheck[] {
  return days
    .slice(0, -1)
    .filter((day) => day.isLogged && random.drawBoolean(0.85))
    .map((day) => {
      const baseRating = day.isInFlare ? 4 : 1;
      return {
        id: createDatedId(day.date, random.drawUuid()),
        updatedAt: getSampleUpdatedAt(day),
        takenAt: toSampleInstant(day, '20:15'),
        ringing: baseRating + random.drawInteger(1, 3),
        fullness: baseRating + random.drawInteger(0, 2),
        muffled: baseRating + random.drawInteger(-1, 1),
        ear: 'left',
      };
    });
}
