import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '~/services/Services';

import { createDiaryStore, type DiaryStore } from './diaryStore';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Everything that a use case needs. One instance exists for each mounted App. */
export interface Runtime {
  services: Services;
  diary: DiaryStore;
  /** The message in the snackbar. */
  notices: StoreApi<{ notice: Notice | null }>;
  openDialogCount: StoreApi<number>;
}

export function createRuntime(services: Services): Runtime {
  return {
    services,
    diary: createDiaryStore(services.storage, services.clock),
    notices: createStore<{ notice: Notice | null }>(() => ({ notice: null })),
    openDialogCount: createStore(() => 0),
  };
}

export function dismissNotice({ notices }: Runtime): void {
  notices.setState({ notice: null });
}

export function showNotice({ notices }: Runtime, notice: Notice): void {
  notices.setState({ notice });
}
