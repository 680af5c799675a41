import { getText } from '~/i18n/getText';

import { buildSyncNotes } from './buildSyncNotes';
import type { SyncState } from './useSyncState';

/** Returns the state of sync in a word or two, or null when only a subscription would unlock it. */
export function getSyncLabel(state: SyncState, canSync: boolean): string | null {
  if (!state.isAvailable) return getText('sync.status.unavailable');
  if (buildSyncNotes(state).length > 0) return getText('sync.status.needsAttention');
  if (state.account?.isEnabled) return getText('sync.status.on');
  return canSync || state.account ? getText('sync.status.off') : null;
}
