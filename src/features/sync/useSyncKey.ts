import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useRuntime';

import { readCredentials } from './credentials';
import type { SyncKey } from './syncKey';

type StoredSyncKey = { status: 'loading' | 'unreadable' } | { status: 'loaded'; syncKey: SyncKey };

export function useSyncKey(): StoredSyncKey {
  const { secureStorage } = useServices();
  const [storedKey, setStoredKey] = useState<StoredSyncKey>({ status: 'loading' });
  useEffect(() => {
    void readCredentials(secureStorage)
      .catch(() => null)
      .then((credentials) =>
        setStoredKey(
          credentials?.status === 'active'
            ? { status: 'loaded', syncKey: credentials.syncKey }
            : { status: 'unreadable' },
        ),
      );
  }, [secureStorage]);
  return storedKey;
}
