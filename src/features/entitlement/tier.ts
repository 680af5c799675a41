import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  isEntitlementActive,
  TIER_LIMITS,
  type Tier,
  type TierLimits,
} from '~/domain/entitlement';
import { defineDeviceValue } from '~/state/deviceValue';
import type { Runtime } from '~/state/runtime';

/** The last answer of `BillingSource`. */
export const billingEntitlementValue = defineDeviceValue(
  'billingEntitlement',
  entitlementSchema,
  FREE_ENTITLEMENT,
);

/** The last entitlement document read from the sync server. */
export const serverEntitlementValue = defineDeviceValue(
  'serverEntitlement',
  entitlementSchema,
  FREE_ENTITLEMENT,
);

export function getTier({ diary, services }: Runtime): Tier {
  const isPro = [billingEntitlementValue, serverEntitlementValue].some((definition) =>
    isEntitlementActive(diary.getDeviceValue(definition), services.clock.getNowMs()),
  );
  return isPro ? 'pro' : 'free';
}

export function getTierLimits(runtime: Runtime): TierLimits {
  return TIER_LIMITS[getTier(runtime)];
}
