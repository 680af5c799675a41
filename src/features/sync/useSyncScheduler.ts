import { useCallback, useEffect } from 'react';

import { billingEntitlementValue } from '~/features/entitlement/tier';
import { useDeviceValue } from '~/hooks/useDiary';
import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useRuntime } from '~/hooks/useRuntime';

import { startSyncScheduler } from './startSyncScheduler';
import { requestSync } from './syncStatus';

/** Syncs at launch, on each return to the foreground and after a purchase or a renewal. */
export function useSyncScheduler(): void {
  const runtime = useRuntime();
  const { isPro, expiresAt } = useDeviceValue(billingEntitlementValue);
  const requestRun = useCallback(() => requestSync(runtime), [runtime]);
  useEffect(requestRun, [requestRun, isPro, expiresAt]);
  // The scheduler starts after the effect above, so that mounting causes one run and not two.
  useEffect(() => startSyncScheduler(runtime), [runtime]);
  useForegroundEffect(requestRun);
}
