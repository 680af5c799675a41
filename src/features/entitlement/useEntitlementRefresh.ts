import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useRuntime } from '~/hooks/useRuntime';

import { refreshEntitlement } from './refreshEntitlement';
import { getConfirmedTier } from './tier';
import { useTier } from './useTier';

/** Asks the store on each foreground, on reconnection, and when the entitlement expires. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  const isExpiryUnconfirmed = useTier() !== getConfirmedTier(runtime.diary);
  const startRefresh = useCallback(() => void refreshEntitlement(runtime), [runtime]);

  useForegroundEffect(startRefresh);

  useEffect(() => {
    if (isExpiryUnconfirmed) startRefresh();
  }, [isExpiryUnconfirmed, startRefresh]);

  useEffect(
    () =>
      runtime.services.connectivity.subscribeToConnectivity((isOnline) => {
        if (isOnline) startRefresh();
      }),
    [runtime, startRefresh],
  );
}
