import type { Entitlement } from '~/domain/entitlement';

export interface Plan {
  productId: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store in the user's currency. */
  priceText: string;
  /** The price divided into months. Null for a monthly plan. */
  monthlyPriceText: string | null;
}

/** `pending` awaits approval or payment. `getEntitlement` reports its completion. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

export interface BillingSource {
  /** Returns no plans when this build or this store sells none. */
  listPlans(): Promise<Plan[]>;
  /** Rejects when the purchase fails. */
  purchasePlan(productId: string): Promise<PurchaseResult>;
  /** Reloads the purchases of the store account. It may ask the user to sign in. */
  restorePurchases(): Promise<Entitlement>;
  /** Rejects when the store cannot be reached, which differs from having no entitlement. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns the store's receipt of the current subscription, or null without one. */
  getReceipt(): Promise<string | null>;
}
