import { memoize } from 'es-toolkit/function';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { computePureToneAverage } from '~/domain/hearing';
import { getInstantDate, getInstantTime, type Instant } from '~/domain/instant';
import { FREQUENCIES_HZ } from '~/domain/records/hearingTest';
import { getSodiumLevel } from '~/domain/sodium';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import { getText, type TextKey } from '~/i18n/getText';

import type { ExportRecords } from '../exportRecords';
import { createSection, getColumnNames, type CsvSection } from './csvSection';

/** A `getText` call for each cell would dominate the export's time. */
const getLabel = memoize((key: TextKey) => getText(key));

/** Returns the wall-clock time as `YYYY-MM-DD HH:mm`, which spreadsheets read as a date. */
function formatInstant(instant: Instant | null): string | null {
  return instant && `${getInstantDate(instant)} ${getInstantTime(instant)}`;
}

export function buildEpisodeSection({ episodes }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.episodes'),
    getColumnNames('start', 'end', 'duration', 'severity', 'ear', 'symptoms', 'notes'),
    episodes,
    (episode) => {
      const durationMs = getEpisodeDurationMs(episode);
      return [
        formatInstant(episode.startAt),
        formatInstant(episode.endAt),
        durationMs === null ? null : Math.floor(durationMs / MS_PER_MINUTE),
        episode.severity,
        episode.ear === 'unknown' ? null : getLabel(`records.ears.${episode.ear}`),
        episode.symptoms.map(getSymptomLabel).join('; '),
        episode.notes,
      ];
    },
  );
}

export function buildDailyLogSection({ dailyLogs }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.dailyLogs'),
    [
      ...getColumnNames('date', 'sodium', 'sodiumLevel', 'stress'),
      ...getColumnNames('caffeine', 'alcohol', 'sleep', 'water'),
    ],
    dailyLogs,
    (log) => {
      const sodiumLevel = getSodiumLevel(log);
      return [
        log.date,
        log.sodiumGrams,
        sodiumLevel && getLabel(`records.sodiumLevels.${sodiumLevel}`),
        log.stress,
        log.caffeineMg,
        log.alcoholDrinks,
        log.sleepHours,
        log.waterL,
      ];
    },
  );
}

export function buildEarCheckSection({ earChecks }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.earChecks'),
    getColumnNames('time', 'ear', 'ringing', 'fullness', 'muffled'),
    earChecks,
    ({ takenAt, ear, ringing, fullness, muffled }) => [
      formatInstant(takenAt),
      ear === 'unknown' ? null : getLabel(`records.ears.${ear}`),
      ringing,
      fullness,
      muffled,
    ],
  );
}

export function buildHearingTestSection({ hearingTests }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.hearingTests'),
    [
      ...getColumnNames('date', 'ear'),
      ...FREQUENCIES_HZ.map((frequencyHz) => getText('exporting.csv.threshold', { frequencyHz })),
      ...getColumnNames('pureToneAverage', 'wordRecognition', 'notes'),
    ],
    hearingTests,
    ({ date, ear, thresholds, wordRecognitionPct, notes }) => [
      date,
      getLabel(`records.ears.${ear}`),
      ...FREQUENCIES_HZ.map((frequencyHz) => {
        const threshold = thresholds[frequencyHz] ?? null;
        return threshold === 'noResponse' ? getLabel('exporting.csv.noResponse') : threshold;
      }),
      computePureToneAverage(thresholds),
      wordRecognitionPct,
      notes,
    ],
  );
}

export function buildDoseSection({ doseEvents }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.doseEvents'),
    getColumnNames('scheduledFor', 'medication', 'dose', 'status', 'takenAt'),
    doseEvents,
    ({ reminderId, scheduledAt, name, dose, status, takenAt }) => [
      reminderId && formatInstant(scheduledAt),
      name,
      dose,
      getLabel(`exporting.doseStatuses.${status}`),
      formatInstant(takenAt),
    ],
  );
}

export function buildTreatmentSection({ treatments }: ExportRecords): CsvSection {
  return createSection(
    getText('exporting.recordTypes.treatments'),
    getColumnNames('date', 'kind', 'treatment'),
    treatments,
    ({ date, kind, label }) => [date, getLabel(`treatments.kinds.${kind}`), label],
  );
}
