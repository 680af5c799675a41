import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** Lets `writeCount` more writes succeed, then makes every write throw. */
  failWritesAfter(writeCount: number): void;
  allowWrites(): void;
}

export function createMemoryStorage(): MemoryStorage {
  const partitions = new Map<string, Map<string, string>>();
  let remainingWriteCount = Infinity;

  function consumeWrite(): void {
    if (remainingWriteCount <= 0) throw new Error('ENOSPC: no space left on device');
    remainingWriteCount -= 1;
  }

  return {
    getString: (partition, key) => partitions.get(partition)?.get(key),
    setString(partition, key, value) {
      consumeWrite();
      partitions.set(partition, (partitions.get(partition) ?? new Map()).set(key, value));
    },
    removeKey(partition, key) {
      consumeWrite();
      partitions.get(partition)?.delete(key);
    },
    listKeys: (partition) => [...(partitions.get(partition)?.keys() ?? [])],
    listPartitions: () => [...partitions.keys()],
    clearAll() {
      consumeWrite();
      partitions.clear();
    },
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
