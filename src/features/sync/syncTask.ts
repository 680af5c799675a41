import { chunk } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';

import type { SyncClient } from '~/services/sync/SyncBackend';
import { SyncError } from '~/services/sync/SyncError';
import type { DiaryStore } from '~/state/diaryStore';
import type { Runtime } from '~/state/runtime';

import { updateSyncStatus } from './syncStatus';

export const REQUEST_TIMEOUT_MS = 30_000;

/** The number of records to process before the UI gets the thread back. */
const CHUNK_SIZE = 50;

export class SyncCancelledError extends Error {}

export type SyncTask = ReturnType<typeof createSyncTask>;

const activeTasks = new WeakMap<DiaryStore, SyncTask>();

/**
 * Sync code awaits only through these methods. After `cancel` they reject, so the task writes
 * nothing more.
 */
function createSyncTask(runtime: Runtime) {
  let isCancelled = false;
  /** A task awaits one operation at a time. */
  let rejectPendingOperation: (error: Error) => void = noop;

  function assertActive(): void {
    if (isCancelled) throw new SyncCancelledError();
  }

  async function runOperation<T>(startOperation: () => Promise<T>): Promise<T> {
    assertActive();
    const result = await new Promise<T>((resolve, reject) => {
      rejectPendingOperation = reject;
      startOperation().then(resolve, reject);
    });
    assertActive();
    return result;
  }

  async function sendRequest<T>(startRequest: (client: SyncClient) => Promise<T>): Promise<T> {
    const { syncBackend } = runtime.services;
    if (!syncBackend) throw new SyncError('unavailable');
    const timeoutId = setTimeout(
      () => rejectPendingOperation(new SyncError('unavailable')),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return await runOperation(() => startRequest(syncBackend.getClient()));
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function forEachChunk<T>(items: readonly T[], processChunk: (items: T[]) => void) {
    for (const [index, chunkItems] of chunk(items, CHUNK_SIZE).entries()) {
      if (index > 0) await runOperation(() => delay(0));
      assertActive();
      processChunk(chunkItems);
    }
  }

  function cancel(): void {
    isCancelled = true;
    rejectPendingOperation(new SyncCancelledError());
  }

  return { ...runtime, runOperation, sendRequest, forEachChunk, cancel };
}

export function hasActiveSyncTask({ diary }: Runtime): boolean {
  return activeTasks.has(diary);
}

export function cancelSyncTask(runtime: Runtime): void {
  activeTasks.get(runtime.diary)?.cancel();
  activeTasks.delete(runtime.diary);
  updateSyncStatus(runtime, { activity: null });
}

/** Cancels the active task, then runs `runSteps` as the only one. */
export async function runSyncTask<T>(
  runtime: Runtime,
  runSteps: (task: SyncTask) => Promise<T>,
): Promise<T> {
  cancelSyncTask(runtime);
  const task = createSyncTask(runtime);
  activeTasks.set(runtime.diary, task);
  try {
    return await runSteps(task);
  } finally {
    if (activeTasks.get(runtime.diary) === task) cancelSyncTask(runtime);
  }
}
