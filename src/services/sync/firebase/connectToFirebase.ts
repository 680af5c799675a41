import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import type { SecureStorage } from '../../secureStorage/SecureStorage';
import type { SyncClient } from '../SyncBackend';
import { createFirebaseSyncClient } from './createFirebaseSyncClient';
import { createSecurePersistence } from './createSecurePersistence';

export function connectToFirebase(
  options: FirebaseOptions,
  secureStorage: SecureStorage,
): SyncClient {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence: createSecurePersistence(secureStorage) });
  return createFirebaseSyncClient(auth, getFirestore(app), getFunctions(app));
}
