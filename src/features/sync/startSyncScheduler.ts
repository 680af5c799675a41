import { random } from 'es-toolkit/math';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import type { Runtime } from '~/state/runtime';

import { runSync } from './runSync';
import { getSyncStatusStore } from './syncStatus';
import { cancelSyncTask } from './syncTask';

/** Changes within this period share one run. */
export const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

/** Doubles with each failure. Jitter keeps devices from retrying together after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return random(limitMs / 2, limitMs);
}

/** Runs sync on request, on reconnection, after a change and after a failure, until stopped. */
export function startSyncScheduler(runtime: Runtime): () => void {
  const { diary, services } = runtime;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let state: 'idle' | 'running' | 'rerunRequested' | 'stopped' = 'idle';
  let failureCount = 0;

  function clearScheduledRun(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  /** Keeps a run that is already scheduled, so that changes do not shorten a backoff. */
  function scheduleRun(delayMs: number): void {
    timeoutId ??= setTimeout(startRun, delayMs);
  }

  function finishRun(hasFailed: boolean): void {
    if (state === 'stopped') return;
    const shouldRerun = state === 'rerunRequested';
    state = 'idle';
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (hasFailed) {
      clearScheduledRun();
      scheduleRun(computeRetryDelayMs(failureCount));
    } else if (shouldRerun) {
      startRun();
    }
  }

  function startRun(): void {
    clearScheduledRun();
    if (state !== 'idle') {
      state = 'rerunRequested';
      return;
    }
    state = 'running';
    void runSync(runtime).then((failure) => finishRun(failure !== null));
  }

  const unsubscribeFunctions = [
    getSyncStatusStore(diary).subscribe((status, previousStatus) => {
      if (status.requestCount !== previousStatus.requestCount) startRun();
    }),
    services.connectivity.subscribeToConnectivity((isOnline) => isOnline && startRun()),
    diary.syncQueue.subscribeToAdditions(() => scheduleRun(CHANGE_DELAY_MS)),
  ];

  return () => {
    state = 'stopped';
    clearScheduledRun();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    cancelSyncTask(runtime);
  };
}
