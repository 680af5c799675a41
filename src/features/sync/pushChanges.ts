import { chunk } from 'es-toolkit/array';

import { RECORD_TYPES } from '~/domain/records/recordTypes';
import type { SyncDocument } from '~/services/sync/SyncBackend';
import { hasSyncErrorCode, SyncError } from '~/services/sync/SyncError';
import { isEntryQueued } from '~/state/recordRepository';
import type { RecordKey } from '~/state/syncQueue';

import { encryptRecord } from './documentCipher';
import { pullChanges } from './pullChanges';
import { refreshServerEntitlement } from './refreshServerEntitlement';
import type { SignedInTask } from './session';
import { updateSyncAccount } from './syncAccount';
import { updateSyncStatus } from './syncStatus';
import type { SyncTask } from './syncTask';

export const BATCH_SIZE = 400;

/** Queues every record for a new account, whatever an earlier account received. */
export async function buildQueue(task: SyncTask): Promise<void> {
  const { diary } = task;
  diary.syncQueue.setEnabled(true);
  for (const type of RECORD_TYPES) {
    await task.forEachChunk(diary.listIds(type), (ids) => {
      for (const id of ids) diary.setSyncedUpdatedAt(type, id, null);
    });
  }
  updateSyncAccount(diary, { isQueueBuilt: true });
}

/** Writes the records that are still queued in one batch. Returns false when it is refused. */
async function uploadRecords(task: SignedInTask, recordKeys: readonly RecordKey[]) {
  const { diary, keys, services } = task;
  const uploads: (RecordKey & { document: SyncDocument })[] = [];
  await task.forEachChunk(recordKeys, (chunkKeys) => {
    for (const key of chunkKeys) {
      const entry = diary.getEntry(key.type, key.id);
      if (entry && isEntryQueued(entry)) {
        const document = encryptRecord({ ...key, ...entry }, keys, services.secureStorage);
        uploads.push({ ...key, document });
      } else {
        diary.syncQueue.removeKey(key);
      }
    }
  });
  if (uploads.length === 0) return true;
  try {
    const documents = uploads.map(({ document }) => document);
    await task.sendRequest((client) => client.writeDocuments(task.userId, documents));
  } catch (error) {
    if (hasSyncErrorCode(error, 'refused')) return false;
    throw error;
  }
  // A record that was edited during the request has a later updatedAt, so it stays queued.
  await task.forEachChunk(uploads, (chunkUploads) => {
    for (const { type, id, document } of chunkUploads) {
      diary.setSyncedUpdatedAt(type, id, document.updatedAt);
    }
  });
  return true;
}

/**
 * Returns the number of refused records. One refused write rejects its whole batch, and its usual
 * cause is a newer version on the server, which a pull resolves.
 */
async function pushBatch(task: SignedInTask, recordKeys: readonly RecordKey[]): Promise<number> {
  if (await uploadRecords(task, recordKeys)) return 0;
  if (!(await refreshServerEntitlement(task))) throw new SyncError('refused');
  await pullChanges(task);
  if (await uploadRecords(task, recordKeys)) return 0;
  let refusedCount = 0;
  for (const key of recordKeys) {
    if (!(await uploadRecords(task, [key]))) refusedCount += 1;
  }
  return refusedCount;
}

/** Uploads the queue. Refused records stay queued, and reject the call after the others are sent. */
export async function pushChanges(task: SignedInTask): Promise<void> {
  const recordKeys = task.diary.syncQueue.listKeys();
  const totalCount = recordKeys.length;
  let refusedCount = 0;
  for (const [batchIndex, batchKeys] of chunk(recordKeys, BATCH_SIZE).entries()) {
    const completedCount = batchIndex * BATCH_SIZE;
    updateSyncStatus(task, { activity: { kind: 'uploading', completedCount, totalCount } });
    refusedCount += await pushBatch(task, batchKeys);
    // A server that refuses everything must not receive one request for each record of the diary.
    if (refusedCount >= BATCH_SIZE) break;
  }
  if (refusedCount > 0) throw new SyncError('refused');
}
