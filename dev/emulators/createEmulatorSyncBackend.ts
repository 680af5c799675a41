import { once } from 'es-toolkit/function';
import { createFirebaseSyncClient } from '~/services/sync/firebase/createFirebaseSyncClient';
import type { SyncBackend } from '~/services/sync/SyncBackend';

import { connectToEmulators } from './connectToEmulators';

/** Its session is in memory, so each launch signs in with the stored sync key. */
export function createEmulatorSyncBackend(host: string): SyncBackend {
  return {
    getClient: once(() => {
      const { auth, firestore, functions } = connectToEmulators(host);
      return createFirebaseSyncClient(auth, firestore, functions);
    }),
  };
}
