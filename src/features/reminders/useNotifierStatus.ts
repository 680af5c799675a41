import { useStore } from 'zustand';

import { useRuntime } from '~/hooks/useRuntime';

import { getNotifierStatusStore, type NotifierStatus } from './notifierStatus';

export function useNotifierStatus(): NotifierStatus {
  return useStore(getNotifierStatusStore(useRuntime()));
}
