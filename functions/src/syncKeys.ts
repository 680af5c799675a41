import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { readExpiryMs } from './entitlement';
import { createOwnerQuery, getSyncKeyReference } from './references';

/** A user has one sync key, because records under a second key would be unreadable to the first. */
export async function storeSyncKey(uid: string, authSecret: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    if ((await readExpiryMs(transaction, uid)) <= Date.now()) {
      throw new HttpsError('permission-denied', 'The calling user has no unexpired entitlement');
    }
    const syncKey = await transaction.get(getSyncKeyReference(authSecret));
    if (syncKey.get('uid') === uid) return;
    if (syncKey.exists) {
      throw new HttpsError('already-exists', 'authSecret belongs to another user');
    }
    if (!(await transaction.get(createOwnerQuery('syncKeys', uid))).empty) {
      throw new HttpsError('failed-precondition', 'The calling user already has a sync key');
    }
    transaction.create(syncKey.ref, { uid });
  });
}

export async function createOwnerToken(authSecret: string): Promise<string> {
  const syncKey = await getSyncKeyReference(authSecret).get();
  if (!syncKey.exists) {
    throw new HttpsError('not-found', 'authSecret is not registered', { reason: 'unknownKey' });
  }
  return getAuth().createCustomToken(syncKey.get('uid'));
}
