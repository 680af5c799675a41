import { decryptDocument, encryptRecord } from '~/features/sync/documentCipher';
import { deriveKeys, generateSyncKey } from '~/features/sync/syncKey';

import { createFakeSecureStorage } from '../../../dev/fakes/createFakeSecureStorage';
import { buildEpisode } from '../../support/builders';

const secureStorage = createFakeSecureStorage();
const keys = deriveKeys(generateSyncKey(secureStorage));
const episode = buildEpisode({ notes: 'Ménière 🌀' });
const version = { type: 'episodes', id: episode.id, updatedAt: 1, record: episode } as const;

const encryptVersion = (overrides = {}) =>
  encryptRecord({ ...version, ...overrides }, keys, secureStorage);

it('decrypts an encrypted record', () => {
  expect(decryptDocument(encryptVersion(), keys)).toEqual(version);
});

it('decrypts a tombstone', () => {
  expect(decryptDocument(encryptVersion({ record: null }), keys)?.record).toBeNull();
});

it('uses a new nonce for each encryption', () => {
  expect(encryptVersion().nonce).not.toEqual(encryptVersion().nonce);
});

it('pads records of similar size to one length', () => {
  const encryptNotes = (notes) => encryptVersion({ record: { ...episode, notes } }).ciphertext;

  expect(encryptNotes('a'.repeat(50))).toHaveLength(encryptNotes('a'.repeat(60)).length);
});

it('returns null under another sync key', () => {
  const otherKeys = deriveKeys(generateSyncKey(secureStorage));

  expect(decryptDocument(encryptVersion(), otherKeys)).toBeNull();
});

it.each([
  ['updatedAt', 2],
  ['documentId', 'other'],
  ['ciphertext', new Uint8Array(272)],
])('returns null after the server changes %s', (field, value) => {
  expect(decryptDocument({ ...encryptVersion(), [field]: value }, keys)).toBeNull();
});

it('returns null for a tombstone that was moved to another collection', () => {
  const document = encryptVersion({ record: null });

  expect(decryptDocument({ ...document, type: 'medications' }, keys)).toBeNull();
});

it('returns null for a record that fails its schema', () => {
  const document = encryptVersion({ record: { ...episode, severity: 99 } });

  expect(decryptDocument(document, keys)).toBeNull();
});
