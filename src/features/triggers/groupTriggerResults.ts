import { MIN_EPISODES, MIN_FACTOR_DAYS } from '~/domain/analyzeFactor';

import type { TriggerAnalysis, TriggerResult } from './analyzeTriggers';

export interface DataProgress {
  /** The most days that any diary factor has a value for. */
  dayCount: number;
  episodeCount: number;
}

/** Splits the results into the sections of the Triggers pane. Pressure has its own card. */
export function groupTriggerResults({ results, episodeCount }: TriggerAnalysis) {
  const diaryResults = results.filter(({ factorId }) => factorId !== 'pressureDrop');
  const dayCount = Math.max(...diaryResults.map(({ factorDayCount }) => factorDayCount));
  const hasEnoughData = dayCount >= MIN_FACTOR_DAYS && episodeCount >= MIN_EPISODES;
  const progress: DataProgress | null = hasEnoughData ? null : { dayCount, episodeCount };
  const selectResults = (...associations: TriggerResult['association'][]) =>
    diaryResults.filter(({ association }) => associations.includes(association));
  return {
    /** Set while no diary factor can be analyzed. */
    progress,
    linked: selectResults('moreLikely', 'lessLikely'),
    unlinked: selectResults('none'),
    incomplete: selectResults('notEnoughData'),
    pressure: results.find(({ factorId }) => factorId === 'pressureDrop'),
  };
}
