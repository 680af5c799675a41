import { getRandomValues } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from './SecureStorage';

export const systemSecureStorage: SecureStorage = {
  getSecret: (key) => getItemAsync(key),
  // With the default accessibility, a sync that continues after the phone locks could not read it.
  setSecret: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  removeSecret: (key) => deleteItemAsync(key),
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
