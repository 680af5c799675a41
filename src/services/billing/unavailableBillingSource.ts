import { FREE_ENTITLEMENT } from '~/domain/entitlement';

import type { BillingSource } from './BillingSource';

/** The source of a build without a billing library. It sells nothing and grants nothing. */
export const unavailableBillingSource: BillingSource = {
  listPlans: async () => [],
  async purchasePlan(productId) {
    throw new Error(`productId "${productId}" cannot be purchased: this build has no billing`);
  },
  restorePurchases: async () => FREE_ENTITLEMENT,
  getEntitlement: async () => FREE_ENTITLEMENT,
  getReceipt: async () => null,
};
