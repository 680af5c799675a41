import { hkdfSync } from 'node:crypto';

import { bytesToHex } from '@noble/ciphers/utils.js';
import fc from 'fast-check';

import { deriveKeys, generateSyncKey, splitSyncKey, syncKeySchema } from '~/features/sync/syncKey';

import { createFakeSecureStorage } from '../../../dev/fakes/createFakeSecureStorage';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const ZERO_KEY = '00000000000000000000000000VME27Z';

const syncKeyArbitrary = fc
  .uint8Array({ minLength: 16, maxLength: 16 })
  .map((secret) =>
    generateSyncKey({ ...createFakeSecureStorage(), generateRandomBytes: () => secret }),
  );

const getErrorMessage = (text) => syncKeySchema.safeParse(text).error?.issues[0]?.message;

it('parses a displayed key in any case and with any separator', () => {
  fc.assert(
    fc.property(syncKeyArbitrary, fc.constantFrom('', ' ', '-', '–', '\n'), (key, separator) => {
      const text = ` ${splitSyncKey(key).join(separator).toLowerCase()} `;

      expect(syncKeySchema.parse(text)).toBe(key);
    }),
  );
});

it('reads the letter O as zero', () => {
  expect(syncKeySchema.parse(ZERO_KEY.replaceAll('0', 'o'))).toBe(ZERO_KEY);
});

it('rejects a key with one changed character', () => {
  fc.assert(
    fc.property(syncKeyArbitrary, fc.nat(31), fc.constantFrom(...ALPHABET), (key, index, typo) => {
      fc.pre(key[index] !== typo);

      expect(getErrorMessage(key.slice(0, index) + typo + key.slice(index + 1))).toMatch(/typo/);
    }),
  );
});

it('rejects a character outside the alphabet', () => {
  expect(getErrorMessage(ZERO_KEY.replace('0', 'é'))).toMatch(/typo/);
});

it('states the length of an incomplete key', () => {
  expect(getErrorMessage('ABCD-EF')).toBe('A sync key has 32 letters and numbers. This has 6.');
});

it('derives the HKDF-SHA-256 values that node:crypto derives', () => {
  const deriveHex = (purpose) =>
    Buffer.from(hkdfSync('sha256', Buffer.alloc(16), '', `stillpoint/v1/${purpose}`, 32)).toString(
      'hex',
    );

  const { authSecret, encryptionKey, documentIdKey } = deriveKeys(ZERO_KEY);

  expect([authSecret, bytesToHex(encryptionKey), bytesToHex(documentIdKey)]).toEqual(
    ['authSecret', 'encryptionKey', 'documentIdKey'].map(deriveHex),
  );
});
