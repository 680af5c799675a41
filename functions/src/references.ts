import { createHash } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export const getUserReference = (uid: string) => getFirestore().collection('users').doc(uid);

export const getEntitlementReference = (uid: string) =>
  getUserReference(uid).collection('entitlement').doc('current');

/** The document exists while `deleteAccount` is removing the user. */
export const getDeletionReference = (uid: string) =>
  getFirestore().collection('accountDeletions').doc(uid);

export const getSyncKeyReference = (authSecret: string) =>
  getFirestore().collection('syncKeys').doc(computeSha256(authSecret));

export const getPurchaseReference = (purchaseId: string) =>
  getFirestore().collection('purchases').doc(computeSha256(purchaseId));

export const createOwnerQuery = (collection: 'syncKeys' | 'purchases', uid: string) =>
  getFirestore().collection(collection).where('uid', '==', uid);
