import { dropRightWhile, sortBy } from 'es-toolkit/array';

import { analyzeFactor, EVIDENCE_LEVELS, type FactorAnalysis } from '~/domain/analyzeFactor';
import { addCalendarDays, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { getIdDate, type DiaryRecords } from '~/domain/records/recordTypes';
import type { DiaryStore } from '~/state/diaryStore';

import { FACTOR_IDS, listFactorDays, type FactorId, type FactorRecords } from './factors';

export type TriggerRecords = FactorRecords & Pick<DiaryRecords, 'episodes'>;

export type TriggerResult = FactorAnalysis & {
  factorId: FactorId;
  /** The number of days on which the factor has a value. */
  factorDayCount: number;
  episodeCount: number;
};

export interface TriggerAnalysis {
  /** From the first analyzed record through `lastDate`. */
  period: DateRange;
  /** The number of daily logs in `period`. */
  loggedDayCount: number;
  episodeCount: number;
  /** One result for each factor: by evidence, `moreLikely` before `lessLikely`, `notEnoughData` last. */
  results: TriggerResult[];
}

export function loadTriggerRecords(diary: DiaryStore): TriggerRecords {
  return {
    episodes: diary.listRecords('episodes'),
    dailyLogs: diary.listRecords('dailyLogs'),
    earChecks: diary.listRecords('earChecks'),
    weatherSamples: diary.listRecords('weatherSamples'),
  };
}

function takeThroughDate<T extends { id: string }>(records: readonly T[], lastDate: CalendarDate) {
  return dropRightWhile(records, ({ id }) => getIdDate(id) > lastDate);
}

function getSortRank(result: TriggerResult): number {
  if (result.association === 'notEnoughData') return 2;
  if (result.association === 'none') return 1;
  return -EVIDENCE_LEVELS.indexOf(result.evidenceLevel);
}

/**
 * Analyzes every factor from the start of the diary through `lastDate`, and ignores later records.
 * Each dated record list must be in id order, as the store returns it.
 */
export function analyzeTriggers(
  records: TriggerRecords,
  currentDate: CalendarDate,
  lastDate = currentDate,
): TriggerAnalysis {
  const factorRecords = {
    dailyLogs: takeThroughDate(records.dailyLogs, lastDate),
    earChecks: takeThroughDate(records.earChecks, lastDate),
    weatherSamples: takeThroughDate(records.weatherSamples, lastDate),
  };
  const episodeStartDates = records.episodes
    .map(({ startAt }) => getInstantDate(startAt))
    .filter((date) => date <= lastDate);
  const episodeCount = episodeStartDates.length;

  const factorDaysById = listFactorDays(factorRecords);
  const results = FACTOR_IDS.map((factorId): TriggerResult => {
    const factorDays = factorDaysById[factorId];
    const analysis = analyzeFactor({
      factorDays,
      episodeStartDates,
      // An outcome window that extends past `lastDate` is still open.
      currentDate: lastDate < currentDate ? addCalendarDays(lastDate, 1) : currentDate,
    });
    return { ...analysis, factorId, factorDayCount: factorDays.length, episodeCount };
  });

  const firstRecordDates = Object.values(factorRecords).flatMap(([firstRecord]) =>
    firstRecord ? [getIdDate(firstRecord.id)] : [],
  );
  const [firstDate = lastDate] = [...firstRecordDates, ...episodeStartDates].sort();
  return {
    period: { from: firstDate, to: lastDate },
    loggedDayCount: factorRecords.dailyLogs.length,
    episodeCount,
    results: sortBy(results, [getSortRank, ({ association }) => association === 'lessLikely']),
  };
}
