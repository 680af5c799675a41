import { attempt, attemptAsync } from 'es-toolkit/util';

import { isEntitlementActive, type Entitlement } from '~/domain/entitlement';
import type { Runtime } from '~/state/runtime';

import { storeEntitlement } from './storeEntitlement';
import { billingEntitlementValue } from './tier';

export type BillingOutcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'unsaved';

/** Returns whether the write succeeded. */
function tryStoreEntitlement(runtime: Runtime, entitlement: Entitlement): boolean {
  const [error] = attempt(() => storeEntitlement(runtime, billingEntitlementValue, entitlement));
  return !error;
}

/** Only the outcome `purchased` changes the entitlement. */
export async function purchasePlan(runtime: Runtime, productId: string): Promise<BillingOutcome> {
  const [, result] = await attemptAsync(() =>
    runtime.services.billingSource.purchasePlan(productId),
  );
  if (!result) return 'purchaseFailed';
  if (result.status !== 'purchased') return result.status;
  return tryStoreEntitlement(runtime, result.entitlement) ? 'purchased' : 'unsaved';
}

export async function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  const { billingSource, clock } = runtime.services;
  const [, entitlement] = await attemptAsync(() => billingSource.restorePurchases());
  if (!entitlement) return 'restoreFailed';
  if (!tryStoreEntitlement(runtime, entitlement)) return 'unsaved';
  return isEntitlementActive(entitlement, clock.getNowMs()) ? 'restored' : 'nothingToRestore';
}
