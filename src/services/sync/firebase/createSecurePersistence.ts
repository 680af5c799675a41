import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { SecureStorage } from '../../secureStorage/SecureStorage';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the package's typings omit it.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Firebase's keys contain colons and brackets, which the keychain rejects. */
function encodeKey(key: string): string {
  return key.replace(/[^a-z\d.-]/gi, (character) => `_${character.charCodeAt(0).toString(16)}`);
}

/** Keeps the Auth session in the keychain. */
export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getSecret(encodeKey(key)),
    setItem: (key, value) => secureStorage.setSecret(encodeKey(key), value),
    removeItem: (key) => secureStorage.removeSecret(encodeKey(key)),
  });
}
