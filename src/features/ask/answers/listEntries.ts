import { uniqBy } from 'es-toolkit/array';

import { isDateInRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { getStartDate } from '~/domain/episodeStatistics';
import type { Instant } from '~/domain/instant';
import type { SodiumLevel } from '~/domain/records/dailyLog';
import type { Episode } from '~/domain/records/episode';
import { getIdDate } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

import type { Intent } from '../Query';

export const LOG_FIELDS = {
  sodium: 'sodiumGrams',
  stress: 'stress',
  caffeine: 'caffeineMg',
  alcohol: 'alcoholDrinks',
  sleep: 'sleepHours',
  water: 'waterL',
} as const;

/** One record, reduced to what an answer needs. */
export interface Entry {
  date: CalendarDate;
  /** Null for an event, an unrated or open episode, and sodium that was logged as a level. */
  value: number | null;
  instant?: Instant;
  medicationName?: string;
  sodiumLevel?: SodiumLevel | null;
}

export function listEpisodes({ symptom }: Intent, diary: DiaryStore): readonly Episode[] {
  const episodes = diary.listRecords('episodes');
  return symptom ? episodes.filter(({ symptoms }) => symptoms.includes(symptom)) : episodes;
}

function getEpisodeValue(episode: Episode, { subject }: Intent): number | null {
  if (subject === 'duration') return getEpisodeDurationMs(episode);
  return subject === 'severity' ? episode.severity : null;
}

/** Filters and sorts the entries of a record type that the store does not load by date. */
function selectInRange(entries: Entry[], range: DateRange | null): Entry[] {
  return entries
    .filter(({ date }) => range === null || isDateInRange(date, range))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/**
 * Returns the entries of the subject in `range`, in date order. An episode belongs to its
 * start date, a blank field of the daily log is no entry, and a skipped dose is none either.
 */
export function listEntries(intent: Intent, range: DateRange | null, diary: DiaryStore): Entry[] {
  const { subject } = intent;
  switch (subject) {
    case 'episode':
    case 'severity':
    case 'duration':
      return selectInRange(
        listEpisodes(intent, diary).map((episode) => ({
          date: getStartDate(episode),
          instant: episode.startAt,
          value: getEpisodeValue(episode, intent),
        })),
        range,
      );
    case 'hearingTest':
      // Each ear is a record of its own, and one visit is one test.
      return selectInRange(
        uniqBy(diary.listRecords('hearingTests'), ({ date }) => date).map(({ date }) => ({
          date,
          value: null,
        })),
        range,
      );
    case 'dose':
      return diary
        .listRecords('doseEvents', range ?? undefined)
        .filter(({ status }) => status === 'taken')
        .map(({ id, name, takenAt, scheduledAt }) => ({
          date: getIdDate(id),
          instant: takenAt ?? scheduledAt,
          medicationName: name,
          value: null,
        }));
    case 'earCheck':
    case 'ringing':
    case 'fullness':
    case 'muffled':
      return diary.listRecords('earChecks', range ?? undefined).map((check) => ({
        date: getIdDate(check.id),
        instant: check.takenAt,
        value: subject === 'earCheck' ? null : check[subject],
      }));
    default:
      return diary
        .listRecords('dailyLogs', range ?? undefined)
        .map((log) => ({
          date: log.date,
          value: log[LOG_FIELDS[subject]],
          sodiumLevel: subject === 'sodium' ? log.sodiumLevel : null,
        }))
        .filter(({ value, sodiumLevel }) => value !== null || sodiumLevel !== null);
  }
}
