import {
  signInAnonymously,
  signInWithCustomToken,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

import type { SyncClient, SyncSession } from '../SyncBackend';
import { createFirestoreRequests } from './createFirestoreRequests';
import { withSyncErrors } from './withSyncErrors';

const endedSessionSchema = z.object({
  code: z.enum([
    'auth/invalid-refresh-token',
    'auth/invalid-user-token',
    'auth/user-not-found',
    'auth/user-token-expired',
  ]),
});

/** The issue time of an ID token is a server time that costs no Firestore operation. */
async function getSession(user: User, shouldRefresh = false): Promise<SyncSession> {
  const { issuedAtTime } = await user.getIdTokenResult(shouldRefresh);
  return { userId: user.uid, serverTimeMs: Date.parse(issuedAtTime) };
}

export function createFirebaseSyncClient(
  auth: Auth,
  firestore: Firestore,
  functions: Functions,
): SyncClient {
  async function callFunction<Result = void>(name: string, input?: object): Promise<Result> {
    return (await httpsCallable<unknown, Result>(functions, name)(input)).data;
  }

  async function refreshSession(): Promise<SyncSession | null> {
    await auth.authStateReady();
    try {
      return auth.currentUser && (await getSession(auth.currentUser, true));
    } catch (error) {
      if (!endedSessionSchema.safeParse(error).success) throw error;
      await signOut(auth);
      return null;
    }
  }

  return {
    ...createFirestoreRequests(firestore),
    refreshSession: withSyncErrors(refreshSession),
    signInAnonymously: withSyncErrors(async () => getSession((await signInAnonymously(auth)).user)),
    signInWithSecret: withSyncErrors(async (authSecret) => {
      const { token } = await callFunction<{ token: string }>('createSyncToken', { authSecret });
      return getSession((await signInWithCustomToken(auth, token)).user);
    }),
    signOut: withSyncErrors(() => signOut(auth)),
    verifyPurchase: withSyncErrors((receipt, shouldMove) =>
      callFunction('verifyPurchase', { receipt, shouldMove }),
    ),
    registerSyncKey: withSyncErrors((authSecret) =>
      callFunction('registerSyncKey', { authSecret }),
    ),
    deleteAccount: withSyncErrors(() => callFunction('deleteAccount')),
  };
}
