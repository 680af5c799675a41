import { FREE_ENTITLEMENT, isEntitlementActive } from '~/domain/entitlement';
import { createInstant, toEpochMs } from '~/domain/instant';
import { storeEntitlement } from '~/features/entitlement/storeEntitlement';
import { billingEntitlementValue, serverEntitlementValue } from '~/features/entitlement/tier';
import type { ServerEntitlement } from '~/services/sync/SyncBackend';
import { hasSyncErrorCode } from '~/services/sync/SyncError';

import type { SignedInTask } from './session';
import { updateSyncAccount } from './syncAccount';

/** Whether this device has a subscription that lasts longer than the server knows. */
function hasUnverifiedRenewal(task: SignedInTask, entitlement: ServerEntitlement | null): boolean {
  const billing = task.diary.getDeviceValue(billingEntitlementValue);
  if (!isEntitlementActive(billing, task.serverTimeMs)) return false;
  const billingExpiryMs = billing.expiresAt ? toEpochMs(billing.expiresAt) : task.serverTimeMs;
  return billingExpiryMs > (entitlement?.expiresAtMs ?? 0);
}

/** Returns whether another account has the purchase. A refusal must not prevent the pull. */
async function submitReceipt(task: SignedInTask): Promise<{ isPurchaseMoved: boolean }> {
  const { billingSource } = task.services;
  const receipt = await task.runOperation(() => billingSource.getReceipt().catch(() => null));
  try {
    if (receipt !== null) await task.sendRequest((client) => client.verifyPurchase(receipt, false));
    return { isPurchaseMoved: false };
  } catch (error) {
    if (!hasSyncErrorCode(error, 'refused', 'purchaseInUse')) throw error;
    return { isPurchaseMoved: error.code === 'purchaseInUse' };
  }
}

/** Submits a renewal, stores the server's entitlement and returns whether uploads are allowed. */
export async function refreshServerEntitlement(task: SignedInTask): Promise<boolean> {
  const fetchEntitlement = () => task.sendRequest((client) => client.getEntitlement(task.userId));
  let entitlement = await fetchEntitlement();
  let isPurchaseMoved = false;
  if (hasUnverifiedRenewal(task, entitlement)) {
    ({ isPurchaseMoved } = await submitReceipt(task));
    entitlement = await fetchEntitlement();
  }
  storeEntitlement(
    task,
    serverEntitlementValue,
    entitlement
      ? {
          isPro: true,
          productId: entitlement.productId,
          expiresAt: createInstant(entitlement.expiresAtMs, task.services.clock),
        }
      : FREE_ENTITLEMENT,
  );
  const canUpload = entitlement !== null && entitlement.expiresAtMs > task.serverTimeMs;
  const restriction = isPurchaseMoved ? 'purchaseMoved' : 'expired';
  updateSyncAccount(task.diary, { uploadRestriction: canUpload ? null : restriction });
  return canUpload;
}
