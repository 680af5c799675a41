import { toDayIndex, type CalendarDate } from '~/domain/calendarDate';
import {
  createHealthSampleId,
  HEALTH_MEASURES,
  roundHealthValue,
} from '~/domain/health/healthValues';
import type { HealthSample, HealthType } from '~/domain/records/healthSample';

import { createRandom } from './createRandom';
import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

const DISTRIBUTIONS: [type: HealthType, min: number, max: number, dailyProbability: number][] = [
  ['steps', 2500, 11000, 1],
  ['sleep', 5.5, 8.5, 1],
  ['heartRate', 66, 76, 1],
  ['hrv', 32, 54, 0.95],
  ['noise', 54, 70, 0.95],
  ['bpSys', 114, 130, 1],
  ['bpDia', 72, 84, 1],
  ['sodium', 1.3, 3.2, 0.4],
  ['caffeine', 40, 220, 0.7],
];

/** The values depend only on `date`, so the sample diary and the fake health store agree. */
export function generateHealthValues(date: CalendarDate): { type: HealthType; value: number }[] {
  const random = createRandom(toDayIndex(date));
  return DISTRIBUTIONS.flatMap(([type, min, max, dailyProbability]) =>
    random.drawBoolean(dailyProbability)
      ? { type, value: roundHealthValue(type, random.drawFloat(min, max)) }
      : [],
  );
}

export function generateHealthSamples({ days }: SampleContext): HealthSample[] {
  return days.slice(0, -1).flatMap((day) =>
    generateHealthValues(day.date).map(({ type, value }) => ({
      id: createHealthSampleId(day.date, type, 'healthKit'),
      updatedAt: getSampleUpdatedAt(day),
      type,
      store: 'healthKit',
      value,
      unit: HEALTH_MEASURES[type].unit,
      start: toSampleInstant(day, '00:00'),
      end: toSampleInstant(day, '23:59'),
    })),
  );
}
