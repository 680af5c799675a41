import { refreshEntitlement } from '~/features/entitlement/refreshEntitlement';
import { requestAccountDeletion } from '~/features/sync/accountDeletion';
import { getSyncStatusStore, requestSync } from '~/features/sync/syncStatus';
import { cancelSyncTask } from '~/features/sync/syncTask';
import { getText } from '~/i18n/getText';
import { showNotice, type Runtime } from '~/state/runtime';

async function clearDevice(runtime: Runtime): Promise<void> {
  const { diary, services } = runtime;
  cancelSyncTask(runtime);
  diary.clearAll();
  requestSync(runtime);
  // The store may be unreachable, so its answer is not awaited.
  void refreshEntitlement(runtime);
  services.fileService.deleteExportedFiles();
  await Promise.all([services.notifier.cancelAllReminders(), services.lockScreenTimer.hideTimer()]);
}

/**
 * Removes everything that the app stored or scheduled, then reloads the entitlement. It never waits
 * for the network: the synced copy is deleted in the background, also after a relaunch.
 */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  try {
    await requestAccountDeletion(runtime);
  } finally {
    await clearDevice(runtime);
  }
  const { isDeletionPending } = getSyncStatusStore(runtime.diary).getState();
  if (isDeletionPending && !runtime.services.connectivity.isOnline()) {
    showNotice(runtime, { message: getText('sync.notes.deletionPendingNotice') });
  }
}
