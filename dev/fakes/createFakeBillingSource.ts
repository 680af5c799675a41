import { FREE_ENTITLEMENT } from '~/domain/entitlement';
import type { BillingSource } from '~/services/billing/BillingSource';

import type { FakeOptions } from './FakeOptions';

export function createFakeBillingSource({ tier }: FakeOptions): BillingSource {
  const isPro = tier === 'pro';
  return {
    getEntitlement: async () =>
      isPro ? { isPro, productId: 'stillpoint.pro.yearly', expiresAt: null } : FREE_ENTITLEMENT,
    getReceipt: async () => (isPro ? 'fake-receipt:purchase-1:stillpoint.pro.yearly' : null),
  };
}
