import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './KeyValueStorage';

/** MMKV cannot list its instances, so this instance holds one key for each partition. */
const INDEX_ID = 'partitions';

/** Stores each partition in its own MMKV file, which is opened on first use. */
export function createMmkvStorage(): KeyValueStorage {
  const instances = new Map<string, MMKV>();

  function openInstance(id: string): MMKV {
    // The default strategy discards the whole file when one byte is corrupt.
    const instance = instances.get(id) ?? createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    instances.set(id, instance);
    return instance;
  }

  function findPartition(partition: string): MMKV | undefined {
    const exists = instances.has(partition) || openInstance(INDEX_ID).contains(partition);
    return exists ? openInstance(partition) : undefined;
  }

  function createPartition(partition: string): MMKV {
    openInstance(INDEX_ID).set(partition, true);
    return openInstance(partition);
  }

  const listPartitions = () => openInstance(INDEX_ID).getAllKeys();

  return {
    getString: (partition, key) => findPartition(partition)?.getString(key),
    setString(partition, key, value) {
      (findPartition(partition) ?? createPartition(partition)).set(key, value);
    },
    removeKey(partition, key) {
      findPartition(partition)?.remove(key);
    },
    listKeys: (partition) => findPartition(partition)?.getAllKeys() ?? [],
    listPartitions,
    clearAll() {
      // The index is cleared last, so an interrupted call can be repeated.
      for (const id of [...listPartitions(), INDEX_ID]) openInstance(id).clearAll();
      instances.clear();
    },
  };
}
