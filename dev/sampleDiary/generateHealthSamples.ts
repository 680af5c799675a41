import { round } from 'es-toolkit/math';

import type { HealthSample, HealthType } from '~/domain/records/healthSample';
import { createDatedId } from '~/domain/records/recordTypes';

import { getSampleUpdatedAt, toSampleInstant, type SampleContext } from './SampleContext';

const VALUE_RANGES: [type: HealthType, unit: string, min: number, max: number][] = [
  ['steps', 'count', 2500, 11000],
  ['sleep', 'h', 5, 9],
  ['heartRate', 'bpm', 62, 78],
  ['hrv', 'ms', 28, 60],
  ['noise', 'dB', 48, 72],
  ['bpSys', 'mmHg', 112, 132],
  ['bpDia', 'mmHg', 70, 86],
  ['caffeine', 'mg', 40, 220],
];

export function generateHealthSamples({ days, random }: SampleContext): HealthSample[] {
  return days.slice(0, -1).flatMap((day) =>
    VALUE_RANGES.map(([type, unit, min, max]) => ({
      id: createDatedId(day.date, `${type}_healthKit`),
      updatedAt: getSampleUpdatedAt(day),
      type,
      store: 'healthKit',
      value: round(random.drawFloat(min, max), type === 'sleep' ? 1 : 0),
      unit,
      start: toSampleInstant(day, '00:00'),
      end: toSampleInstant(day, '23:59'),
    })),
  );
}
