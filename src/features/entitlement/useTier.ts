import { TIER_LIMITS, type Tier, type TierLimits } from '~/domain/entitlement';
import { useClockValue } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';

import { getTier } from './tier';

/** Re-renders when an entitlement is stored or expires. */
export function useTier(): Tier {
  const runtime = useRuntime();
  useClockValue(() => getTier(runtime));
  return useDiarySelector(() => getTier(runtime));
}

export function useTierLimits(): TierLimits {
  return TIER_LIMITS[useTier()];
}
