import type { SyncBackend } from '~/services/sync/SyncBackend';

import type { FakeOptions } from './FakeOptions';

export function createFakeSyncBackend(_options: FakeOptions): SyncBackend {
  return {};
}
