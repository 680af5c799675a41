import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { MS_PER_DAY } from '~/domain/calendarDate';

// Importing the production entry point initializes the Admin SDK, which these variables redirect.
import '../../../functions/src';

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset: run npm test');
}

export const adminFirestore = getFirestore();

afterAll(() => adminFirestore.terminate());

export function setEntitlement(uid: string, remainingDays: number, isPro = true) {
  return adminFirestore.doc(`users/${uid}/entitlement/current`).set({
    isPro,
    productId: 'stillpoint.pro.yearly',
    expiresAt: Timestamp.fromMillis(Date.now() + remainingDays * MS_PER_DAY),
  });
}

export async function readEntitlement(uid: string) {
  return (await adminFirestore.doc(`users/${uid}/entitlement/current`).get()).data();
}

/** Returns every document that belongs to `uid` or refers to it. */
export async function listUserDocuments(uid: string) {
  const queries = [
    ...(await adminFirestore.doc(`users/${uid}`).listCollections()),
    adminFirestore.collection('syncKeys').where('uid', '==', uid),
    adminFirestore.collection('purchases').where('uid', '==', uid),
    adminFirestore.collection('accountDeletions').where('__name__', '==', uid),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

export async function hasAuthUser(uid: string) {
  return (await getAuth().getUsers([{ uid }])).users.length > 0;
}
