import { getInstantDate } from '~/domain/instant';
import type { DailyLog } from '~/domain/records/dailyLog';
import type { EarCheck } from '~/domain/records/earCheck';
import type { Episode } from '~/domain/records/episode';
import { createDatedId } from '~/domain/records/recordTypes';
import { createRecordId } from '~/state/createRecordId';

export function buildEpisode(overrides: Partial<Episode> = {}): Episode {
  const startAt = overrides.startAt ?? '2027-03-10T08:00:00+01:00';
  return {
    id: createRecordId(),
    updatedAt: 1,
    createdAt: startAt,
    startAt,
    endAt: startAt,
    severity: 5,
    symptoms: ['vertigo'],
    ear: 'left',
    notes: '',
    ...overrides,
  };
}

export function buildEarCheck(overrides: Partial<EarCheck> = {}): EarCheck {
  const takenAt = overrides.takenAt ?? '2027-03-10T20:00:00+01:00';
  return {
    id: createDatedId(getInstantDate(takenAt), createRecordId()),
    updatedAt: 1,
    takenAt,
    ringing: 3,
    fullness: 2,
    muffled: 1,
    ear: 'left',
    ...overrides,
  };
}

export function buildDailyLog(overrides: Partial<DailyLog> = {}): DailyLog {
  const date = overrides.date ?? '2027-03-10';
  return {
    id: date,
    updatedAt: 1,
    date,
    sodiumGrams: null,
    sodiumLevel: null,
    stress: null,
    caffeineMg: null,
    alcoholDrinks: null,
    sleepHours: null,
    waterL: null,
    prefilled: [],
    ...overrides,
  };
}
