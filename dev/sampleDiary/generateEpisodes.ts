import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { shiftInstant } from '~/domain/instant';
import type { Episode, PresetSymptom } from '~/domain/records/episode';

import {
  getSampleUpdatedAt,
  toSampleInstant,
  type SampleContext,
  type SampleDay,
} from './SampleContext';

/** The diary ends with this many episode-free days, so that Today shows a streak. */
const FINAL_STREAK_DAYS = 12;

const SYMPTOM_PROBABILITIES: [PresetSymptom, number][] = [
  ['vertigo', 0.92],
  ['ringing', 0.7],
  ['fullness', 0.6],
  ['nausea', 0.5],
  ['muffled', 0.35],
  ['unsteadiness', 0.25],
  ['vomiting', 0.15],
  ['headache', 0.1],
  ['dropAttack', 0.02],
];

const NOTES = [
  '',
  '',
  '',
  'Began after breakfast. Lying still helped.',
  'Ear felt full the evening before.',
  'Slept for two hours afterwards.',
];

function generateEpisode({ random, clock }: SampleContext, day: SampleDay, time: string): Episode {
  const startAt = toSampleInstant(day, time);
  const durationMinutes = random.drawItem([12, 25, 40, 45, 70, 105, 150, 210, 320]);
  return {
    id: random.drawUuid(),
    updatedAt: getSampleUpdatedAt(day),
    createdAt: startAt,
    startAt,
    endAt: shiftInstant(startAt, durationMinutes * MS_PER_MINUTE, clock),
    severity: random.drawInteger(3, 6) + random.drawInteger(0, 3),
    symptoms: SYMPTOM_PROBABILITIES.filter(([, probability]) =>
      random.drawBoolean(probability),
    ).map(([symptom]) => symptom),
    ear: random.drawBoolean(0.85) ? 'left' : 'unknown',
    notes: random.drawItem(NOTES),
  };
}

/** Episodes cluster in flares, and are more likely in the two days after a high-sodium day. */
export function generateEpisodes(context: SampleContext): Episode[] {
  const { days, random } = context;
  const eligibleDays = days.slice(0, -FINAL_STREAK_DAYS - 1);
  const lastEpisodeDay = days.at(-FINAL_STREAK_DAYS - 1);
  const episodes = eligibleDays.flatMap((day, index) => {
    const followsHighSodium = days[index - 1]?.isHighSodium || days[index - 2]?.isHighSodium;
    const probability = (day.isInFlare ? 0.12 : 0.025) * (followsHighSodium ? 4.5 : 1);
    if (!random.drawBoolean(probability)) return [];
    const times = random.drawBoolean(0.15)
      ? ['07:20', '18:40']
      : [random.drawItem(['06:45', '08:17', '11:30', '14:05', '17:50', '21:40'])];
    return times.map((time) => generateEpisode(context, day, time));
  });
  return lastEpisodeDay
    ? [...episodes, generateEpisode(context, lastEpisodeDay, '03:10')]
    : episodes;
}
