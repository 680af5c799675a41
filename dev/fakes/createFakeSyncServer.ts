import type { Clock } from '~/services/clock/Clock';
import type {
  ServerEntitlement,
  StoredSyncDocument,
  SyncDocument,
} from '~/services/sync/SyncBackend';
import { SyncError } from '~/services/sync/SyncError';

import { parseFakeReceipt } from '../functions/parseFakeReceipt';

export interface FakeSyncUser {
  userId: string;
  authSecret: string | null;
  purchaseId: string | null;
  entitlement: ServerEntitlement | null;
  documentById: Map<string, StoredSyncDocument>;
}

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

/** Mirrors the Cloud Functions and the write rules in memory. Several devices can share it. */
export function createFakeSyncServer(clock: Clock) {
  const users = new Map<string, FakeSyncUser>();
  let userCount = 0;

  function findUser(predicate: (user: FakeSyncUser) => boolean): FakeSyncUser | undefined {
    return [...users.values()].find(predicate);
  }

  function createUser(): FakeSyncUser {
    userCount += 1;
    const userId = `user-${userCount}`;
    const user = {
      userId,
      authSecret: null,
      purchaseId: null,
      entitlement: null,
      documentById: new Map(),
    };
    users.set(userId, user);
    return user;
  }

  function verifyPurchase(user: FakeSyncUser, receipt: string, shouldMove: boolean): void {
    const purchase = parseFakeReceipt(receipt, clock.getNowMs());
    if (!purchase || purchase.expiresAtMs <= clock.getNowMs()) throw new SyncError('refused');
    const { purchaseId, ...entitlement } = purchase;
    const otherOwner = findUser((other) => other !== user && other.purchaseId === purchaseId);
    if (otherOwner && !shouldMove) throw new SyncError('purchaseInUse');
    if (otherOwner) Object.assign(otherOwner, { purchaseId: null, entitlement: null });
    Object.assign(user, { purchaseId, entitlement });
  }

  function assertEntitled({ entitlement }: FakeSyncUser): void {
    if ((entitlement?.expiresAtMs ?? 0) <= clock.getNowMs()) throw new SyncError('refused');
  }

  function registerSyncKey(user: FakeSyncUser, authSecret: string): void {
    assertEntitled(user);
    if (user.authSecret !== null && user.authSecret !== authSecret) throw new SyncError('refused');
    user.authSecret = authSecret;
  }

  function writeDocuments(user: FakeSyncUser, documents: readonly SyncDocument[]): void {
    assertEntitled(user);
    const hasStaleDocument = documents.some(({ documentId, updatedAt, schemaVersion }) => {
      const stored = user.documentById.get(documentId);
      return stored && (updatedAt <= stored.updatedAt || schemaVersion < stored.schemaVersion);
    });
    if (hasStaleDocument) throw new SyncError('refused');
    for (const document of documents) {
      user.documentById.set(document.documentId, { ...document, syncedAtMs: clock.getNowMs() });
    }
  }

  return { clock, users, findUser, createUser, verifyPurchase, registerSyncKey, writeDocuments };
}
