import { refreshEntitlement } from '~/features/entitlement/refreshEntitlement';
import type { Runtime } from '~/state/runtime';

/** Removes everything that the app stored or scheduled, then reloads the entitlement. */
export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { diary, services } = runtime;
  diary.clearAll();
  services.fileService.deleteExportedFiles();
  await Promise.all([services.notifier.cancelAllReminders(), services.lockScreenTimer.hideTimer()]);
  await refreshEntitlement(runtime);
}
