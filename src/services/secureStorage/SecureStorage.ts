/** The platform's keychain and the random source for the secrets that it holds. */
export interface SecureStorage {
  /** `key` may contain letters, digits, `.`, `-` and `_`. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  /** Returns cryptographically secure random bytes. */
  generateRandomBytes(byteCount: number): Uint8Array;
}
