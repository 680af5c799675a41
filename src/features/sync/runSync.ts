import { hasSyncErrorCode } from '~/services/sync/SyncError';
import type { DiaryStore } from '~/state/diaryStore';
import type { Runtime } from '~/state/runtime';

import { completeAccountDeletion } from './accountDeletion';
import { readCredentials } from './credentials';
import { pullChanges } from './pullChanges';
import { buildQueue, pushChanges } from './pushChanges';
import { refreshServerEntitlement } from './refreshServerEntitlement';
import { openSession, removeSessionAndCredentials } from './session';
import {
  getSyncAccount,
  isSyncEnabled,
  stopReasonValue,
  unlinkAccount,
  updateSyncAccount,
  type StopReason,
} from './syncAccount';
import { deriveKeys, type SyncKey } from './syncKey';
import { toSyncFailure, updateSyncStatus, type SyncFailure } from './syncStatus';
import { hasActiveSyncTask, runSyncTask, SyncCancelledError, type SyncTask } from './syncTask';

function stopSync(diary: DiaryStore, reason: StopReason): void {
  diary.setDeviceValue(stopReasonValue, reason);
  unlinkAccount(diary);
}

async function exchangeChanges(task: SyncTask, userId: string, syncKey: SyncKey): Promise<void> {
  const { diary, services } = task;
  const keys = deriveKeys(syncKey);
  const signedInTask = { ...task, ...(await openSession(task, userId, keys.authSecret)), keys };
  const canUpload = await refreshServerEntitlement(signedInTask);
  if (!getSyncAccount(diary).isQueueBuilt) await buildQueue(task);
  await pullChanges(signedInTask);
  if (!canUpload) return;
  await pushChanges(signedInTask);
  updateSyncAccount(diary, { lastSyncedAtMs: services.clock.getNowMs() });
}

async function runSyncSteps(task: SyncTask): Promise<void> {
  const { connectivity, secureStorage } = task.services;
  const credentials = await task.runOperation(() => readCredentials(secureStorage));
  if (credentials?.status === 'deleting') {
    updateSyncStatus(task, { isDeletionPending: true });
    if (connectivity.isOnline()) await completeAccountDeletion(task, credentials);
    return;
  }
  if (!isSyncEnabled(task.diary)) return;
  // A transfer to a new Android phone copies the diary but not the keychain.
  if (!credentials) return stopSync(task.diary, 'keyMissing');
  if (!connectivity.isOnline()) return;
  updateSyncStatus(task, { activity: { kind: 'checking' } });
  try {
    await exchangeChanges(task, credentials.userId, credentials.syncKey);
  } catch (error) {
    if (!hasSyncErrorCode(error, 'unknownKey')) throw error;
    stopSync(task.diary, 'accountDeleted');
    await removeSessionAndCredentials(task);
  }
}

/**
 * Completes a pending account deletion, or else pulls and then pushes. It never rejects: it returns
 * the failure. With sync off and no deletion pending, it does not use `SyncBackend`.
 */
export async function runSync(runtime: Runtime): Promise<SyncFailure | null> {
  if (hasActiveSyncTask(runtime)) return null;
  let failure: SyncFailure | null = null;
  try {
    await runSyncTask(runtime, runSyncSteps);
  } catch (error) {
    if (!(error instanceof SyncCancelledError)) failure = toSyncFailure(error);
  }
  updateSyncStatus(runtime, { failure });
  return failure;
}
