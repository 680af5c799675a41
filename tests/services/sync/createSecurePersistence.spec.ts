import * as SecureStore from 'expo-secure-store';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInAnonymously, signOut } from 'firebase/auth';

import { systemSecureStorage } from '~/services/secureStorage/systemSecureStorage';
import { createSecurePersistence } from '~/services/sync/firebase/createSecurePersistence';

const mockKeychain = new Map<string, { value: string; options: SecureStore.SecureStoreOptions }>();

// The presets resolve these packages to ES modules, which Jest cannot parse. Each one is replaced
// by its own CommonJS build.
jest.mock('@firebase/util', () => jest.requireActual('../../../node_modules/@firebase/util'));
jest.mock('firebase/app', () => jest.requireActual('@firebase/app'));
jest.mock('firebase/auth', () => jest.requireActual('@firebase/auth'));
// Only the native module is replaced, so expo-secure-store still validates each key.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

const SIGN_IN_RESPONSE = {
  localId: 'user-1',
  idToken: 'id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'user-1' }],
};

let app: ReturnType<typeof initializeApp>;

function launchAuth() {
  app = initializeApp({ apiKey: 'api-key' });
  return initializeAuth(app, { persistence: createSecurePersistence(systemSecureStorage) });
}

beforeEach(() => {
  mockKeychain.clear();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ ok: true, json: async () => SIGN_IN_RESPONSE } as Response);
});

afterEach(() => deleteApp(app));

it('restores the session after a relaunch', async () => {
  await signInAnonymously(launchAuth());
  await deleteApp(app);

  const auth = launchAuth();
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('user-1');
});

it('stores the session so that it is readable while the phone is locked', async () => {
  await signInAnonymously(launchAuth());

  expect([...mockKeychain.values()]).toMatchObject([
    { options: { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK } },
  ]);
});

it('leaves nothing in the keychain after sign-out', async () => {
  const auth = launchAuth();
  await signInAnonymously(auth);

  await signOut(auth);

  expect(mockKeychain.size).toBe(0);
});
