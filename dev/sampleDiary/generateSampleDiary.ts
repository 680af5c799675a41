import { getTrailingRange, listDates } from '~/domain/calendarDate';
import type { DiaryRecords } from '~/domain/records/recordTypes';
import { getCurrentDate, type Clock } from '~/services/clock/Clock';

import { createRandom, type Random } from './createRandom';
import { generateEpisodes } from './generateEpisodes';
import { generateHealthSamples } from './generateHealthSamples';
import { generateHearingRecords } from './generateHearingRecords';
import { generateDailyLogs, generateEarChecks } from './generateLogs';
import { generateMedicationRecords } from './generateMedicationRecords';
import { generateWeatherSamples } from './generateWeatherSamples';
import { getNoonOffset, type SampleDay } from './SampleContext';

export const ONE_YEAR_DAYS = 365;
export const TEN_YEARS_DAYS = 3652;

/** Flares and logging gaps each follow a two-state Markov chain. */
function generateDays(dayCount: number, random: Random, clock: Clock): SampleDay[] {
  let isInFlare = false;
  let isLogged = true;
  return listDates(getTrailingRange(getCurrentDate(clock), dayCount)).map((date) => {
    isInFlare = random.drawBoolean(isInFlare ? 0.92 : 0.035);
    isLogged = random.drawBoolean(isLogged ? 0.95 : 0.35);
    const isHighSodium = random.drawBoolean(0.18);
    return { date, offset: getNoonOffset(date, clock), isInFlare, isLogged, isHighSodium };
  });
}

/** Returns a synthetic diary of `dayCount` days that ends on the current date of `clock`. */
export function generateSampleDiary(dayCount: number, clock: Clock, seed = 1): DiaryRecords {
  const random = createRandom(seed);
  const context = { days: generateDays(dayCount, random, clock), random, clock };
  return {
    episodes: generateEpisodes(context),
    dailyLogs: generateDailyLogs(context),
    earChecks: generateEarChecks(context),
    ...generateHearingRecords(context),
    ...generateMedicationRecords(context),
    weatherSamples: generateWeatherSamples(context),
    healthSamples: generateHealthSamples(context),
    questions: [],
    milestones: [],
    preferences: [],
  };
}
