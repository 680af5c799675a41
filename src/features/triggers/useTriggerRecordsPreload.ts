import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { attemptAsync } from 'es-toolkit/util';
import { useEffect, useState } from 'react';

import { useRuntime } from '~/hooks/useRuntime';
import type { DiaryStore } from '~/state/diaryStore';

const PRELOADED_TYPES = ['dailyLogs', 'earChecks', 'weatherSamples'] as const;
const RECORDS_PER_TASK = 500;

const preloadedDiaries = new WeakSet<DiaryStore>();

async function preloadRecords(diary: DiaryStore): Promise<void> {
  for (const type of PRELOADED_TYPES) {
    for (const ids of chunk(diary.listIds(type), RECORDS_PER_TASK)) {
      await delay(0);
      for (const id of ids) diary.getRecord(type, id);
    }
  }
  preloadedDiaries.add(diary);
}

/**
 * Reads the analyzed records into the store's cache in short tasks, so that a long diary does not
 * block touches. Returns whether that has finished.
 */
export function useTriggerRecordsPreload(): boolean {
  const { diary } = useRuntime();
  const [isFinished, setIsFinished] = useState(() => preloadedDiaries.has(diary));
  useEffect(() => {
    if (isFinished) return;
    // A storage error recurs when the analysis reads the records, and reaches the error boundary.
    void attemptAsync(() => preloadRecords(diary)).then(() => setIsFinished(true));
  }, [diary, isFinished]);
  return isFinished;
}
