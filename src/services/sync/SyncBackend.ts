import type { RecordType } from '~/domain/records/recordTypes';

export interface SyncSession {
  userId: string;
  /** A server time that is not later than the moment at which the session was returned. */
  serverTimeMs: number;
}

export interface ServerEntitlement {
  productId: string;
  expiresAtMs: number;
}

/** One encrypted record or tombstone. */
export interface SyncDocument {
  type: RecordType;
  documentId: string;
  updatedAt: number;
  schemaVersion: number;
  nonce: Uint8Array;
  ciphertext: Uint8Array;
}

export interface StoredSyncDocument extends SyncDocument {
  /** The server's time of the write. */
  syncedAtMs: number;
}

export interface DocumentPage {
  documents: StoredSyncDocument[];
  /** Null on the last page. */
  getNextPage: (() => Promise<DocumentPage>) | null;
}

/** The requests of the sync protocol. Each one rejects with a `SyncError`. */
export interface SyncClient {
  /** Returns null when nobody is signed in or the server has ended the session. */
  refreshSession(): Promise<SyncSession | null>;
  /** Keeps an existing anonymous session, so that an interrupted setup continues as the same user. */
  signInAnonymously(): Promise<SyncSession>;
  signInWithSecret(authSecret: string): Promise<SyncSession>;
  signOut(): Promise<void>;
  /** With `shouldMove`, takes the purchase from the user who has it. */
  verifyPurchase(receipt: string, shouldMove: boolean): Promise<void>;
  registerSyncKey(authSecret: string): Promise<void>;
  deleteAccount(): Promise<void>;
  getEntitlement(userId: string): Promise<ServerEntitlement | null>;
  /** Lists the documents synced at or after `sinceMs`, ordered by sync time and then by id. */
  listDocuments(userId: string, type: RecordType, sinceMs: number): Promise<DocumentPage>;
  getDocument(userId: string, type: RecordType, documentId: string): Promise<SyncDocument | null>;
  /** Writes all of `documents` or none. */
  writeDocuments(userId: string, documents: readonly SyncDocument[]): Promise<void>;
}

export interface SyncBackend {
  /** The first call loads the vendor's SDK, so it must not be called while sync is off. */
  getClient(): SyncClient;
}
