import { createStore, type StoreApi } from 'zustand/vanilla';

import { SyncError, type SyncErrorCode } from '~/services/sync/SyncError';
import type { DiaryStore } from '~/state/diaryStore';
import type { Runtime } from '~/state/runtime';

export type SyncFailure = SyncErrorCode | 'storage';

export type SetupFailure = SyncFailure | 'offline' | 'noReceipt';

export type SyncActivity =
  | { kind: 'settingUp' | 'checking' }
  | { kind: 'downloading'; completedCount: number }
  | { kind: 'uploading'; completedCount: number; totalCount: number };

export interface SyncStatus {
  activity: SyncActivity | null;
  /** Why the last run failed. */
  failure: SyncFailure | null;
  /** Why the last attempt to turn sync on failed. */
  setupFailure: SetupFailure | null;
  isDeletionPending: boolean;
  /** Increases with each `requestSync`. */
  requestCount: number;
}

const INITIAL_STATUS: SyncStatus = {
  activity: null,
  failure: null,
  setupFailure: null,
  isDeletionPending: false,
  requestCount: 0,
};

const statusStores = new WeakMap<DiaryStore, StoreApi<SyncStatus>>();

/** Returns the in-memory sync status of `diary`. */
export function getSyncStatusStore(diary: DiaryStore): StoreApi<SyncStatus> {
  const store = statusStores.get(diary) ?? createStore(() => INITIAL_STATUS);
  statusStores.set(diary, store);
  return store;
}

export function updateSyncStatus({ diary }: Runtime, changes: Partial<SyncStatus>): void {
  getSyncStatusStore(diary).setState(changes);
}

/** Asks the scheduler for a run without delay. */
export function requestSync({ diary }: Runtime): void {
  getSyncStatusStore(diary).setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}

/** Every request rejects with a `SyncError`, so any other error came from this device's storage. */
export function toSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.code : 'storage';
}
