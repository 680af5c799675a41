import { bytesToHex, concatBytes, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base32crockford } from '@scure/base';
import { chunk } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { getText } from '~/i18n/getText';
import type { SecureStorage } from '~/services/secureStorage/SecureStorage';

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const DERIVED_BYTE_COUNT = 32;
const SYNC_KEY_LENGTH = 32;
const GROUP_LENGTH = 4;

/** Crockford base32 of a 128-bit secret and its checksum, without separators. */
export type SyncKey = string;

export interface DerivedKeys {
  /** Hexadecimal. The only derived value that leaves the device. */
  authSecret: string;
  encryptionKey: Uint8Array;
  documentIdKey: Uint8Array;
}

function appendChecksum(secret: Uint8Array): Uint8Array {
  return concatBytes(secret, sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT));
}

function hasValidChecksum(text: string): boolean {
  const [, bytes] = attempt(() => base32crockford.decode(text));
  return !!bytes && equalBytes(bytes, appendChecksum(bytes.subarray(0, SECRET_BYTE_COUNT)));
}

export function generateSyncKey(secureStorage: SecureStorage): SyncKey {
  const secret = secureStorage.generateRandomBytes(SECRET_BYTE_COUNT);
  return base32crockford.encode(appendChecksum(secret));
}

/** Parses a typed key. It ignores case, spaces and dashes, and reads O as 0 and I or L as 1. */
export const syncKeySchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\u2010-\u2015-]/g, ''))
  .length(SYNC_KEY_LENGTH, {
    abort: true,
    error: ({ input }) => getText('sync.join.wrongLength', { length: String(input).length }),
  })
  .refine(hasValidChecksum, { error: () => getText('sync.join.mistyped') })
  .transform((text): SyncKey => base32crockford.encode(base32crockford.decode(text)));

export function splitSyncKey(syncKey: SyncKey): string[] {
  return chunk([...syncKey], GROUP_LENGTH).map((characters) => characters.join(''));
}

export function deriveKeys(syncKey: SyncKey): DerivedKeys {
  const secret = base32crockford.decode(syncKey).subarray(0, SECRET_BYTE_COUNT);
  const deriveKey = (purpose: keyof DerivedKeys) =>
    hkdf(sha256, secret, undefined, utf8ToBytes(`stillpoint/v1/${purpose}`), DERIVED_BYTE_COUNT);
  return {
    authSecret: bytesToHex(deriveKey('authSecret')),
    encryptionKey: deriveKey('encryptionKey'),
    documentIdKey: deriveKey('documentIdKey'),
  };
}
