import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { VerifiedPurchase } from './ReceiptVerifier';
import { getDeletionReference, getEntitlementReference, getPurchaseReference } from './references';

/** Returns 0 for a user without an entitlement. */
export async function readExpiryMs(transaction: Transaction, uid: string): Promise<number> {
  const entitlement = await transaction.get(getEntitlementReference(uid));
  return entitlement.get('isPro') ? entitlement.get('expiresAt').toMillis() : 0;
}

/**
 * An ID token outlives its user by up to an hour. The deletion marker is read first because
 * `deleteAccount` removes it after the Auth user.
 */
async function assertUserExists(transaction: Transaction, uid: string): Promise<void> {
  const deletion = await transaction.get(getDeletionReference(uid));
  const { users } = await getAuth().getUsers([{ uid }]);
  if (deletion.exists || users.length === 0) {
    throw new HttpsError('unauthenticated', 'The calling user was deleted');
  }
}

/** Links `purchase` to `uid`. With `shouldMove`, a previous owner loses its entitlement. */
export async function grantEntitlement(
  uid: string,
  { purchaseId, productId, expiresAtMs }: VerifiedPurchase,
  shouldMove: boolean,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    await assertUserExists(transaction, uid);
    const storedExpiryMs = await readExpiryMs(transaction, uid);
    const link = await transaction.get(getPurchaseReference(purchaseId));
    if (link.exists && link.get('uid') !== uid) {
      if (!shouldMove) {
        throw new HttpsError('already-exists', 'The purchase belongs to another user', {
          reason: 'purchaseInUse',
        });
      }
      transaction.delete(getEntitlementReference(link.get('uid')));
    }
    transaction.set(link.ref, { uid });
    // Two devices can each have a subscription. The later expiry wins.
    if (expiresAtMs > storedExpiryMs) {
      const expiresAt = Timestamp.fromMillis(expiresAtMs);
      transaction.set(getEntitlementReference(uid), { isPro: true, productId, expiresAt });
    }
  });
}
