import type { SecureStorage } from '~/services/secureStorage/SecureStorage';

import type { FakeOptions } from './FakeOptions';

export function createFakeSecureStorage(_options: FakeOptions): SecureStorage {
  return {};
}
