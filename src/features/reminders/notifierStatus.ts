import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionState } from '~/services/PermissionState';
import type { Runtime } from '~/state/runtime';

/** The result of the last reconciliation. */
export interface NotifierStatus {
  /** Null until the first reconciliation. */
  permission: PermissionState | null;
  canScheduleExactAlarms: boolean;
  hasFailed: boolean;
}

const storeByRuntime = new WeakMap<Runtime, StoreApi<NotifierStatus>>();

/** The status is read from the system on each foreground, so it is kept in memory only. */
export function getNotifierStatusStore(runtime: Runtime): StoreApi<NotifierStatus> {
  const store =
    storeByRuntime.get(runtime) ??
    createStore<NotifierStatus>(() => ({
      permission: null,
      canScheduleExactAlarms: true,
      hasFailed: false,
    }));
  storeByRuntime.set(runtime, store);
  return store;
}
