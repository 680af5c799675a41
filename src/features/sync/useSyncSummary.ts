import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';

import { buildSyncSummary, type SyncSummary } from './buildSyncSummary';
import type { SyncState } from './useSyncState';

export function useSyncSummary(state: SyncState): SyncSummary {
  // Re-renders at midnight, when "today" in the time of the last sync becomes a date.
  useCurrentDate();
  return buildSyncSummary(state, useFormatter(), useServices().clock);
}
