import { sortBy } from 'es-toolkit/array';
import type {
  DocumentPage,
  StoredSyncDocument,
  SyncBackend,
  SyncClient,
  SyncSession,
} from '~/services/sync/SyncBackend';
import { SyncError } from '~/services/sync/SyncError';

import { createFakeSyncServer, type FakeSyncUser } from './createFakeSyncServer';
import type { FakeOptions } from './FakeOptions';
import { applySyncFaults } from '../scenarios/applySyncFaults';

const PAGE_SIZE = 400;

function createPage(documents: StoredSyncDocument[], startIndex = 0): DocumentPage {
  const endIndex = startIndex + PAGE_SIZE;
  return {
    documents: documents.slice(startIndex, endIndex),
    getNextPage: endIndex < documents.length ? async () => createPage(documents, endIndex) : null,
  };
}

/** Returns one device's connection to `server`. It reads the flags of `applySyncFaults`. */
export function createFakeSyncBackend(
  { clock, flags }: Pick<FakeOptions, 'clock' | 'flags'>,
  server = createFakeSyncServer(clock),
): SyncBackend {
  let session: { userId: string; isAnonymous: boolean } | null = null;

  const findSessionUser = () => (session ? server.users.get(session.userId) : undefined);

  function getSessionUser(userId = session?.userId): FakeSyncUser {
    const user = findSessionUser();
    if (!user || user.userId !== userId) throw new SyncError('refused');
    return user;
  }

  function startSession({ userId }: FakeSyncUser, isAnonymous: boolean): SyncSession {
    session = { userId, isAnonymous };
    return { userId, serverTimeMs: server.clock.getNowMs() };
  }

  const client: SyncClient = {
    async refreshSession() {
      const user = findSessionUser();
      return user ? { userId: user.userId, serverTimeMs: server.clock.getNowMs() } : null;
    },
    async signInAnonymously() {
      const anonymousUser = session?.isAnonymous ? findSessionUser() : undefined;
      return startSession(anonymousUser ?? server.createUser(), true);
    },
    async signInWithSecret(authSecret) {
      const owner = server.findUser((user) => user.authSecret === authSecret);
      if (!owner) throw new SyncError('unknownKey');
      return startSession(owner, false);
    },
    async signOut() {
      session = null;
    },
    verifyPurchase: async (receipt, shouldMove) =>
      server.verifyPurchase(getSessionUser(), receipt, shouldMove),
    registerSyncKey: async (authSecret) => server.registerSyncKey(getSessionUser(), authSecret),
    deleteAccount: async () => void server.users.delete(getSessionUser().userId),
    getEntitlement: async (userId) => getSessionUser(userId).entitlement,
    async listDocuments(userId, type, sinceMs) {
      const documents = [...getSessionUser(userId).documentById.values()].filter(
        (document) => document.type === type && document.syncedAtMs >= sinceMs,
      );
      return createPage(sortBy(documents, ['syncedAtMs', 'documentId']));
    },
    getDocument: async (userId, _type, documentId) =>
      getSessionUser(userId).documentById.get(documentId) ?? null,
    writeDocuments: async (userId, documents) =>
      server.writeDocuments(getSessionUser(userId), documents),
  };
  applySyncFaults(client, flags);
  return { getClient: () => client };
}
