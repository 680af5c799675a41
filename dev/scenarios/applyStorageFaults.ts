import { SCHEMA_VERSION } from '~/domain/records/recordTypes';

import type { MemoryStorage } from '../fakes/createMemoryStorage';

/** Reads the flags `corrupt-record`, `newer-diary`, `unreadable-storage` and `full-disk`. */
export function applyStorageFaults(storage: MemoryStorage, flags: readonly string[]): void {
  if (flags.includes('corrupt-record')) storage.setString('episodes', 'corrupt', '{"updatedAt":');
  if (flags.includes('newer-diary')) {
    storage.setString('meta', 'schemaVersion', String(SCHEMA_VERSION + 1));
  }
  if (flags.includes('unreadable-storage')) {
    storage.listKeys = () => {
      throw new Error('EIO: input/output error');
    };
  }
  if (flags.includes('full-disk')) storage.failWritesAfter(0);
}
