import type { SecureStorage } from '~/services/secureStorage/SecureStorage';

/** The browser has no keychain, so the preview keeps its secrets in localStorage. */
export const browserSecureStorage: SecureStorage = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  removeSecret: async (key) => localStorage.removeItem(key),
  generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
