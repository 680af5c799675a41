import { differenceBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { RECORD_TYPES, SCHEMA_VERSION, type RecordType } from '~/domain/records/recordTypes';
import type { DocumentPage, SyncDocument } from '~/services/sync/SyncBackend';
import type { DiaryStore } from '~/state/diaryStore';
import type { RecordEntry } from '~/state/recordRepository';

import { decryptDocument } from './documentCipher';
import { resolveConflict } from './mergeRecords';
import type { SignedInTask } from './session';
import { getSyncAccount, updateSyncAccount, type SyncAccount } from './syncAccount';
import { updateSyncStatus } from './syncStatus';

/** `syncedAt` is not in commit order: a write can become visible this long after its timestamp. */
const MAX_COMMIT_DELAY_MS = 60_000;

/** Replaces what is stored about `attemptedDocuments` with those of them that were skipped. */
function updateSkippedDocuments(
  diary: DiaryStore,
  attemptedDocuments: readonly { documentId: string }[],
  newlySkipped: SyncAccount['skippedDocuments'],
): void {
  const previous = getSyncAccount(diary).skippedDocuments;
  const others = differenceBy(previous, attemptedDocuments, ({ documentId }) => documentId);
  const skippedDocuments = [...others, ...newlySkipped];
  if (!isEqual(skippedDocuments, previous)) updateSyncAccount(diary, { skippedDocuments });
}

function applyDocuments(
  { diary, keys }: SignedInTask,
  type: RecordType,
  documents: readonly SyncDocument[],
): void {
  const isFirstPull = !getSyncAccount(diary).isFirstPullDone;
  const entries: [string, RecordEntry][] = [];
  const skippedDocuments: SyncAccount['skippedDocuments'] = [];
  for (const document of documents) {
    const version = decryptDocument(document, keys);
    if (!version) {
      const { documentId, schemaVersion } = document;
      skippedDocuments.push({ type, documentId, schemaVersion });
      continue;
    }
    const entry = resolveConflict(diary.getEntry(type, version.id), version, isFirstPull);
    if (entry) entries.push([version.id, entry]);
  }
  if (entries.length > 0) diary.writeEntries(type, entries);
  updateSkippedDocuments(diary, documents, skippedDocuments);
}

/** A document of a newer schema version is retried only after the app has been updated. */
async function retrySkippedDocuments(task: SignedInTask): Promise<void> {
  for (const skipped of getSyncAccount(task.diary).skippedDocuments) {
    if (skipped.schemaVersion > SCHEMA_VERSION) continue;
    const document = await task.sendRequest((client) =>
      client.getDocument(task.userId, skipped.type, skipped.documentId),
    );
    if (document) applyDocuments(task, skipped.type, [document]);
    else updateSkippedDocuments(task.diary, [skipped], []);
  }
}

/** The cursor stays behind the writes that may still commit, so the next pull includes them. */
function advanceCursor(task: SignedInTask, type: RecordType, page: DocumentPage): void {
  const { cursors } = getSyncAccount(task.diary);
  const lastDocument = page.getNextPage && page.documents.at(-1);
  const cursor = Math.min(
    lastDocument?.syncedAtMs ?? Infinity,
    task.serverTimeMs - MAX_COMMIT_DELAY_MS,
  );
  updateSyncAccount(task.diary, { cursors: { ...cursors, [type]: cursor } });
}

/** Stores every change since the cursors. An interrupted pull resumes at its last page. */
export async function pullChanges(task: SignedInTask): Promise<void> {
  const { cursors, isFirstPullDone } = getSyncAccount(task.diary);
  let completedCount = 0;
  await retrySkippedDocuments(task);
  for (const type of RECORD_TYPES) {
    let page: DocumentPage | null = await task.sendRequest((client) =>
      client.listDocuments(task.userId, type, cursors[type] ?? 0),
    );
    while (page) {
      await task.forEachChunk(page.documents, (documents) => applyDocuments(task, type, documents));
      advanceCursor(task, type, page);
      completedCount += page.documents.length;
      if (!isFirstPullDone && completedCount > 0) {
        updateSyncStatus(task, { activity: { kind: 'downloading', completedCount } });
      }
      page = page.getNextPage && (await task.sendRequest(page.getNextPage));
    }
  }
  if (!isFirstPullDone) updateSyncAccount(task.diary, { isFirstPullDone: true });
}
