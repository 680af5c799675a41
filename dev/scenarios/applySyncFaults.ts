import { SCHEMA_VERSION } from '~/domain/records/recordTypes';
import type { SyncClient } from '~/services/sync/SyncBackend';
import { SyncError, type SyncErrorCode } from '~/services/sync/SyncError';

const STALL_AFTER_BATCH_COUNT = 6;

const rejectWith = (code: SyncErrorCode) => () => Promise.reject(new SyncError(code));
const waitForever = () => new Promise<never>(() => {});

function createUnreadablePage(schemaVersion: number): SyncClient['listDocuments'] {
  const bytes = new Uint8Array();
  const fields = { documentId: 'unreadable', updatedAt: 1, syncedAtMs: 1, schemaVersion };
  return async (_userId, type) => ({
    documents: [{ ...fields, type, nonce: bytes, ciphertext: bytes }],
    getNextPage: null,
  });
}

/** For each flag, the requests of `client` that it replaces. */
const FAULTS: Record<string, (client: SyncClient) => Partial<SyncClient>> = {
  'sync-refused': () => ({ signInAnonymously: rejectWith('refused') }),
  'sync-timeout': () => ({ signInAnonymously: rejectWith('unavailable') }),
  'sync-slow': () => ({ signInAnonymously: waitForever }),
  'sync-outage': () => ({ writeDocuments: rejectWith('unavailable') }),
  'sync-expired': () => ({ getEntitlement: async () => null }),
  'sync-tampered': () => ({ listDocuments: createUnreadablePage(SCHEMA_VERSION) }),
  'sync-newer': () => ({ listDocuments: createUnreadablePage(SCHEMA_VERSION + 1) }),
  'sync-undeletable': () => ({ deleteAccount: rejectWith('unavailable') }),
  'sync-deleted': () => ({
    refreshSession: async () => null,
    signInWithSecret: rejectWith('unknownKey'),
  }),
  'sync-purchase-in-use': ({ verifyPurchase }) => ({
    verifyPurchase: (receipt, shouldMove) =>
      shouldMove ? verifyPurchase(receipt, true) : rejectWith('purchaseInUse')(),
  }),
  'sync-stalled': ({ writeDocuments }) => {
    let batchCount = 0;
    return {
      writeDocuments(userId, documents) {
        batchCount += 1;
        if (batchCount > STALL_AFTER_BATCH_COUNT) return waitForever();
        return writeDocuments(userId, documents);
      },
    };
  },
};

export function applySyncFaults(client: SyncClient, flags: readonly string[]): void {
  for (const flag of flags) Object.assign(client, FAULTS[flag]?.(client));
}
