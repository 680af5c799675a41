import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import type { SecureStorage } from '~/services/secureStorage/SecureStorage';

const CREDENTIALS_KEY = 'syncCredentials';

const credentialsSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('active'), userId: z.string(), syncKey: z.string() }),
  /** The account is still to be deleted. `authSecret` can sign in but cannot decrypt. */
  z.object({ status: z.literal('deleting'), userId: z.string(), authSecret: z.string() }),
]);

/** Kept in the keychain, so a pending account deletion survives the clearing of the diary. */
export type Credentials = z.infer<typeof credentialsSchema>;

/** Returns null when the stored value is missing or invalid. */
export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | null> {
  const json = await secureStorage.getSecret(CREDENTIALS_KEY);
  return json === null ? null : attempt(() => credentialsSchema.parse(JSON.parse(json)))[1];
}

export function writeCredentials(secureStorage: SecureStorage, credentials: Credentials) {
  return secureStorage.setSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(secureStorage: SecureStorage) {
  return secureStorage.removeSecret(CREDENTIALS_KEY);
}
