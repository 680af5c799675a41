import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  createOwnerQuery,
  getDeletionReference,
  getEntitlementReference,
  getUserReference,
} from './references';

/** Every step is idempotent, so a repeated call completes an interrupted one. */
export async function deleteUserData(uid: string): Promise<void> {
  const firestore = getFirestore();
  // Without the entitlement the rules deny every write, and the marker prevents a new entitlement.
  await firestore
    .batch()
    .set(getDeletionReference(uid), {})
    .delete(getEntitlementReference(uid))
    .commit();
  await firestore.recursiveDelete(getUserReference(uid));
  for (const collection of ['purchases', 'syncKeys'] as const) {
    const { docs } = await createOwnerQuery(collection, uid).get();
    await Promise.all(docs.map((document) => document.ref.delete()));
  }
  await getAuth()
    .deleteUser(uid)
    .catch((error) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  await getDeletionReference(uid).delete();
}
