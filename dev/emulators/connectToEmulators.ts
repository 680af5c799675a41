import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createRecordId } from '~/state/createRecordId';

import { EMULATOR_PROJECT_ID } from './emulatorProject';
import devConfig from '../../firebase.dev.json';

/** Returns the SDK instances of a new Firebase app that uses the emulators on `host`. */
export function connectToEmulators(host: string) {
  const { emulators } = devConfig;
  const app = initializeApp({ apiKey: 'demo', projectId: EMULATOR_PROJECT_ID }, createRecordId());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
  return { app, auth, firestore, functions };
}
