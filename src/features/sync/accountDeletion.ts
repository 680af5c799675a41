import { hasSyncErrorCode } from '~/services/sync/SyncError';
import type { Runtime } from '~/state/runtime';

import { readCredentials, writeCredentials, type Credentials } from './credentials';
import { openSession, removeSessionAndCredentials } from './session';
import { unlinkAccount } from './syncAccount';
import { deriveKeys } from './syncKey';
import { requestSync, updateSyncStatus } from './syncStatus';
import { runSyncTask, type SyncTask } from './syncTask';

/** Stops sync and stores that the account must be deleted. A later run sends the request. */
export async function requestAccountDeletion(runtime: Runtime): Promise<void> {
  const { secureStorage } = runtime.services;
  await runSyncTask(runtime, async () => {
    updateSyncStatus(runtime, { failure: null, setupFailure: null });
    const credentials = await readCredentials(secureStorage);
    if (credentials?.status !== 'active') return;
    const { userId, syncKey } = credentials;
    const { authSecret } = deriveKeys(syncKey);
    await writeCredentials(secureStorage, { status: 'deleting', userId, authSecret });
    updateSyncStatus(runtime, { isDeletionPending: true });
  });
}

/** Deletes the synced copy and keeps this device's diary. */
export async function deleteSyncedCopy(runtime: Runtime): Promise<void> {
  await requestAccountDeletion(runtime);
  requestSync(runtime);
  unlinkAccount(runtime.diary);
}

export async function completeAccountDeletion(
  task: SyncTask,
  { userId, authSecret }: Extract<Credentials, { status: 'deleting' }>,
): Promise<void> {
  try {
    await openSession(task, userId, authSecret);
    await task.sendRequest((client) => client.deleteAccount());
  } catch (error) {
    if (!hasSyncErrorCode(error, 'unknownKey')) throw error;
  }
  unlinkAccount(task.diary);
  await removeSessionAndCredentials(task);
  updateSyncStatus(task, { isDeletionPending: false });
}
