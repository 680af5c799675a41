import {
  Bytes,
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { RecordType } from '~/domain/records/recordTypes';

import type { DocumentPage, SyncClient, SyncDocument } from '../SyncBackend';
import { withSyncErrors } from './withSyncErrors';

const PAGE_SIZE = 400;

const bytesSchema = z
  .custom<Bytes>((value) => value instanceof Bytes)
  .transform((bytes) => bytes.toUint8Array());

/** A malformed field gets a value that fails decryption, so that one document fails, not its page. */
const fieldsSchema = z.object({
  updatedAt: z.int().catch(0),
  schemaVersion: z.int().catch(0),
  nonce: bytesSchema.catch(new Uint8Array()),
  ciphertext: bytesSchema.catch(new Uint8Array()),
});

function toSyncDocument(type: RecordType, snapshot: DocumentSnapshot): SyncDocument {
  return { type, documentId: snapshot.id, ...fieldsSchema.parse(snapshot.data()) };
}

/** Firestore breaks ties in `syncedAt` by document id, and `startAfter` continues from both. */
async function getPage(type: RecordType, pageQuery: Query): Promise<DocumentPage> {
  const { docs } = await getDocs(pageQuery);
  const getNextPage = () => getPage(type, query(pageQuery, startAfter(docs.at(-1))));
  return {
    documents: docs.map((snapshot) => ({
      ...toSyncDocument(type, snapshot),
      syncedAtMs: Math.floor(snapshot.get('syncedAt').toMillis()),
    })),
    getNextPage: docs.length === PAGE_SIZE ? withSyncErrors(getNextPage) : null,
  };
}

/** Firestore Lite has no cache and no write queue: a request reaches the server or rejects. */
export function createFirestoreRequests(
  firestore: Firestore,
): Pick<SyncClient, 'getEntitlement' | 'listDocuments' | 'getDocument' | 'writeDocuments'> {
  return {
    getEntitlement: withSyncErrors(async (userId) => {
      const snapshot = await getDoc(doc(firestore, 'users', userId, 'entitlement', 'current'));
      const data = snapshot.data();
      if (!data?.isPro) return null;
      return { productId: data.productId, expiresAtMs: data.expiresAt.toMillis() };
    }),
    listDocuments: withSyncErrors((userId, type, sinceMs) =>
      getPage(
        type,
        query(
          collection(firestore, 'users', userId, type),
          where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
          orderBy('syncedAt'),
          limit(PAGE_SIZE),
        ),
      ),
    ),
    getDocument: withSyncErrors(async (userId, type, documentId) => {
      const snapshot = await getDoc(doc(firestore, 'users', userId, type, documentId));
      return snapshot.exists() ? toSyncDocument(type, snapshot) : null;
    }),
    writeDocuments: withSyncErrors((userId, documents) => {
      const batch = writeBatch(firestore);
      for (const { type, documentId, updatedAt, schemaVersion, nonce, ciphertext } of documents) {
        batch.set(doc(firestore, 'users', userId, type, documentId), {
          updatedAt,
          syncedAt: serverTimestamp(),
          schemaVersion,
          nonce: Bytes.fromUint8Array(nonce),
          ciphertext: Bytes.fromUint8Array(ciphertext),
        });
      }
      return batch.commit();
    }),
  };
}
