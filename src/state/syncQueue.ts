import { createStore } from 'zustand/vanilla';

import type { RecordType } from '~/domain/records/recordTypes';
import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

const QUEUE_PARTITION = 'syncQueue';
const SETTINGS_PARTITION = 'meta';
const IS_ENABLED_KEY = 'isSyncQueueEnabled';

export interface RecordKey {
  type: RecordType;
  id: string;
}

/**
 * An index of the records to upload, so that finding them reads no record. A key is added before
 * its entry is written and removed afterwards: process death can leave a stale key, never lose one.
 * Nothing is added until `setEnabled(true)`, so a diary without sync stores no index.
 */
export function createSyncQueue(storage: KeyValueStorage) {
  const additions = createStore(() => 0);
  const isEnabled = () => storage.getString(SETTINGS_PARTITION, IS_ENABLED_KEY) === 'true';

  return {
    setEnabled(shouldEnable: boolean): void {
      storage.setString(SETTINGS_PARTITION, IS_ENABLED_KEY, String(shouldEnable));
    },
    addKey({ type, id }: RecordKey): void {
      if (!isEnabled()) return;
      storage.setString(QUEUE_PARTITION, `${type}/${id}`, '1');
      additions.setState((additionCount) => additionCount + 1);
    },
    removeKey({ type, id }: RecordKey): void {
      if (isEnabled()) storage.removeKey(QUEUE_PARTITION, `${type}/${id}`);
    },
    listKeys(): RecordKey[] {
      return storage.listKeys(QUEUE_PARTITION).map((key) => {
        const [type, id] = key.split('/') as [RecordType, string];
        return { type, id };
      });
    },
    countKeys: () => storage.listKeys(QUEUE_PARTITION).length,
    subscribeToAdditions: (listener: () => void) => additions.subscribe(listener),
  };
}
