import { noop } from 'es-toolkit/function';
import { MS_PER_DAY } from '~/domain/calendarDate';
import { FREE_ENTITLEMENT, type Entitlement } from '~/domain/entitlement';
import { createInstant } from '~/domain/instant';
import type { BillingSource, Plan } from '~/services/billing/BillingSource';

import type { FakeOptions } from './FakeOptions';

const YEARLY_PRODUCT_ID = 'stillpoint.pro.yearly';

const PLANS: Plan[] = [
  { productId: YEARLY_PRODUCT_ID, period: 'year', priceText: '$29.99', monthlyPriceText: '$2.50' },
  {
    productId: 'stillpoint.pro.monthly',
    period: 'month',
    priceText: '$4.99',
    monthlyPriceText: null,
  },
];

const PERIOD_DAYS = { month: 30, year: 365 };

const PRO_ENTITLEMENT: Entitlement = { isPro: true, productId: YEARLY_PRODUCT_ID, expiresAt: null };

export interface FakeBillingSource extends BillingSource {
  /** Changes the store's answer, as a renewal, a lapse or an approved purchase does. */
  setEntitlement(entitlement: Entitlement): void;
  setReachable(isReachable: boolean): void;
}

/**
 * Reads the flags `store-unreachable`, `no-plans`, `plans-loading`, `purchase-cancelled`,
 * `purchase-pending`, `purchase-failed`, `restore-finds-pro` and `restore-finds-lapse`.
 */
export function createFakeBillingSource(options: FakeOptions): FakeBillingSource {
  const { clock, flags } = options;
  let entitlement = options.tier === 'pro' ? PRO_ENTITLEMENT : FREE_ENTITLEMENT;
  let isReachable = !flags.includes('store-unreachable');

  function assertReachable(): void {
    if (!isReachable) throw new Error('The store is unreachable');
  }

  return {
    async listPlans() {
      assertReachable();
      if (!options.isOnline) throw new Error('listPlans requires a connection');
      if (flags.includes('plans-loading')) await new Promise(noop);
      return flags.includes('no-plans') ? [] : PLANS;
    },
    async purchasePlan(productId) {
      assertReachable();
      const plan = PLANS.find((candidate) => candidate.productId === productId);
      if (!plan) throw new Error(`productId "${productId}" is unknown`);
      if (flags.includes('purchase-failed')) throw new Error('The payment was declined');
      if (flags.includes('purchase-cancelled')) return { status: 'cancelled' };
      if (flags.includes('purchase-pending')) return { status: 'pending' };
      const expiryMs = clock.getNowMs() + PERIOD_DAYS[plan.period] * MS_PER_DAY;
      entitlement = { isPro: true, productId, expiresAt: createInstant(expiryMs, clock) };
      return { status: 'purchased', entitlement };
    },
    async restorePurchases() {
      assertReachable();
      if (flags.includes('restore-finds-pro')) entitlement = PRO_ENTITLEMENT;
      if (flags.includes('restore-finds-lapse')) entitlement = FREE_ENTITLEMENT;
      return entitlement;
    },
    async getEntitlement() {
      assertReachable();
      return entitlement;
    },
    getReceipt: async () =>
      entitlement.isPro ? `fake-receipt:purchase-1:${entitlement.productId}` : null,
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
  };
}
