import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { createInstant } from '~/domain/instant';
import type { Episode } from '~/domain/records/episode';
import { MILESTONE_DAYS } from '~/domain/records/milestone';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { getCurrentInstant, type Clock } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';

import type { LaunchOptions } from './launchOptions';
import {
  generateSampleDiary,
  ONE_YEAR_DAYS,
  TEN_YEARS_DAYS,
} from '../sampleDiary/generateSampleDiary';

type SampleDiaryName = Exclude<LaunchOptions['diary'], 'stored'>;

function buildOpenEpisode(ageMinutes: number, clock: Clock): Episode {
  const startAt = createInstant(clock.getNowMs() - ageMinutes * MS_PER_MINUTE, clock);
  return {
    id: createRecordId(),
    updatedAt: clock.getNowMs(),
    createdAt: startAt,
    startAt,
    endAt: null,
    severity: null,
    symptoms: ['vertigo', 'nausea'],
    ear: 'left',
    notes: '',
  };
}

function buildSampleRecords(diary: SampleDiaryName, clock: Clock): Partial<DiaryRecords> {
  if (diary === 'empty') return {};
  const records = generateSampleDiary(
    diary === 'ten-years' ? TEN_YEARS_DAYS : ONE_YEAR_DAYS,
    clock,
  );
  if (diary !== 'one-entry') return records;
  return {
    episodes: records.episodes.slice(-1),
    earChecks: records.earChecks.slice(-1),
    dailyLogs: records.dailyLogs.slice(-1),
    hearingTests: records.hearingTests.slice(-1),
    weatherSamples: records.weatherSamples.slice(-1),
    healthSamples: records.healthSamples.slice(-1),
  };
}

/** Flag `milestone-due` leaves the milestones unrecorded, so that one is celebrated at launch. */
export function buildScenarioRecords(
  diary: SampleDiaryName,
  { openMinutes, flags, clock }: LaunchOptions & { clock: Clock },
): Partial<DiaryRecords> {
  const records = buildSampleRecords(diary, clock);
  const reachedAt = getCurrentInstant(clock);
  const reachedDays =
    diary === 'empty' || flags.includes('milestone-due') ? [] : MILESTONE_DAYS.slice(0, 3);
  return {
    ...records,
    episodes: [
      ...(records.episodes ?? []),
      ...openMinutes.map((ageMinutes) => buildOpenEpisode(ageMinutes, clock)),
    ],
    milestones: reachedDays.map((days) => ({ id: String(days), updatedAt: 1, days, reachedAt })),
  };
}
