import type { Entitlement } from '~/domain/entitlement';

export interface BillingSource {
  /** Rejects when the store cannot be reached, which differs from having no entitlement. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns the store's receipt of the current subscription, or null without one. */
  getReceipt(): Promise<string | null>;
}
