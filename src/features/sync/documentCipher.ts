import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { recordFields } from '~/domain/records/commonFields';
import { RECORD_SCHEMAS, SCHEMA_VERSION, type DiaryRecord } from '~/domain/records/recordTypes';
import type { SecureStorage } from '~/services/secureStorage/SecureStorage';
import type { SyncDocument } from '~/services/sync/SyncBackend';
import type { RecordKey } from '~/state/syncQueue';

import type { DerivedKeys } from './syncKey';

const PADDING_BLOCK_SIZE = 256;
const SPACE_CODE = 0x20;

/** One version of a record. `record` is null for a tombstone. */
export interface RecordVersion extends RecordKey {
  updatedAt: number;
  record: DiaryRecord | null;
}

const plaintextSchema = z.object({ id: recordFields.id, record: z.unknown() });

/** Binds a ciphertext to its location and version, so that the server cannot move or redate it. */
function getAssociatedData(header: Pick<SyncDocument, 'type' | 'documentId' | 'updatedAt'>) {
  return utf8ToBytes(`${header.type}/${header.documentId}/${header.updatedAt}`);
}

/** Appends spaces, which JSON ignores. An exact length would reveal values such as a dose status. */
function padJson(json: string): Uint8Array {
  const bytes = utf8ToBytes(json);
  const paddedLength = Math.ceil(bytes.length / PADDING_BLOCK_SIZE) * PADDING_BLOCK_SIZE;
  const paddedBytes = new Uint8Array(paddedLength).fill(SPACE_CODE);
  paddedBytes.set(bytes);
  return paddedBytes;
}

export function encryptRecord(
  { type, id, updatedAt, record }: RecordVersion,
  keys: DerivedKeys,
  secureStorage: SecureStorage,
): SyncDocument {
  const documentId = bytesToHex(hmac(sha256, keys.documentIdKey, utf8ToBytes(`${type}/${id}`)));
  const header = { type, documentId, updatedAt };
  const nonce = secureStorage.generateRandomBytes(xchacha20poly1305.nonceLength);
  const cipher = xchacha20poly1305(keys.encryptionKey, nonce, getAssociatedData(header));
  const ciphertext = cipher.encrypt(padJson(JSON.stringify({ id, record })));
  return { ...header, schemaVersion: SCHEMA_VERSION, nonce, ciphertext };
}

/** Returns null for a document that is tampered with, invalid or from a newer schema version. */
export function decryptDocument(document: SyncDocument, keys: DerivedKeys): RecordVersion | null {
  const { type, updatedAt, schemaVersion, nonce, ciphertext } = document;
  if (schemaVersion > SCHEMA_VERSION) return null;
  const [, version] = attempt(() => {
    const cipher = xchacha20poly1305(keys.encryptionKey, nonce, getAssociatedData(document));
    const json = bytesToUtf8(cipher.decrypt(ciphertext));
    const { id, record } = plaintextSchema.parse(JSON.parse(json));
    return {
      type,
      id,
      updatedAt,
      record: record === null ? null : RECORD_SCHEMAS[type].parse(record),
    };
  });
  return version;
}
