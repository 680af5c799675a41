import { randomInt } from 'es-toolkit/math';
import type { SecureStorage } from '~/services/secureStorage/SecureStorage';

import type { FakeOptions } from './FakeOptions';

/** Keeps secrets in memory. Its random bytes are not cryptographically secure. */
export function createFakeSecureStorage(_options?: FakeOptions): SecureStorage {
  const secrets = new Map<string, string>();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    removeSecret: async (key) => void secrets.delete(key),
    generateRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => randomInt(256)),
  };
}
