import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useDeviceValue, useDiarySelector } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';

import {
  stopReasonValue,
  syncAccountValue,
  type StopReason,
  type SyncAccount,
} from './syncAccount';
import { getSyncStatusStore, type SyncStatus } from './syncStatus';

/** Everything that the sync screens show. */
export interface SyncState extends Omit<SyncStatus, 'requestCount'> {
  isAvailable: boolean;
  isOnline: boolean;
  account: SyncAccount | null;
  stopReason: StopReason | null;
  /** 0 while sync is off or running. */
  pendingCount: number;
}

export function useSyncState(): SyncState {
  const { diary, services } = useRuntime();
  const { subscribeToConnectivity, isOnline } = services.connectivity;
  const status = useStore(getSyncStatusStore(diary));
  const account = useDeviceValue(syncAccountValue);
  const isIdle = account?.isEnabled && status.activity === null;
  return {
    ...status,
    isAvailable: services.syncBackend !== null,
    isOnline: useSyncExternalStore(subscribeToConnectivity, isOnline),
    account,
    stopReason: useDeviceValue(stopReasonValue),
    pendingCount: useDiarySelector(() => (isIdle ? diary.syncQueue.countKeys() : 0)),
  };
}
