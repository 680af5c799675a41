import { once } from 'es-toolkit/function';

import type { SecureStorage } from '../secureStorage/SecureStorage';
import type * as FirebaseModule from './firebase/connectToFirebase';
import type { SyncBackend } from './SyncBackend';

/** Returns null when the build has no Firebase configuration. */
export function createFirebaseSyncBackend(secureStorage: SecureStorage): SyncBackend | null {
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  if (!apiKey || !projectId || !appId) return null;
  return {
    getClient: once(() => {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate Firebase at launch.
      const { connectToFirebase }: typeof FirebaseModule = require('./firebase/connectToFirebase');
      return connectToFirebase({ apiKey, projectId, appId }, secureStorage);
    }),
  };
}
