import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  isEntitlementActive,
  TIER_LIMITS,
  type Entitlement,
  type Tier,
  type TierLimits,
} from '~/domain/entitlement';
import { defineDeviceValue } from '~/state/deviceValue';
import type { DiaryStore } from '~/state/diaryStore';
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

export function listEntitlements(diary: DiaryStore): Entitlement[] {
  return [billingEntitlementValue, serverEntitlementValue].map(diary.getDeviceValue);
}

export function getTier({ diary, services }: Runtime): Tier {
  const nowMs = services.clock.getNowMs();
  const isPro = listEntitlements(diary).some((entitlement) =>
    isEntitlementActive(entitlement, nowMs),
  );
  return isPro ? 'pro' : 'free';
}

export function getTierLimits(runtime: Runtime): TierLimits {
  return TIER_LIMITS[getTier(runtime)];
}

/** Returns the tier of the last answers. Unlike `getTier`, it ignores an unconfirmed expiry. */
export function getConfirmedTier(diary: DiaryStore): Tier {
  return listEntitlements(diary).some(({ isPro }) => isPro) ? 'pro' : 'free';
}
