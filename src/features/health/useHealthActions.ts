import { attemptAsync } from 'es-toolkit/util';

import { useRuntime } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';

import { getStoreName } from './describeHealthStatus';
import { getImportState, historyImportDateValue, isHealthEnabledValue } from './healthState';
import { importHealthData } from './importHealthData';

export function useHealthActions() {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const { healthSource } = runtime.services;
  const importState = getImportState(runtime);
  const storeName = getStoreName(healthSource.store);

  /** Resolves when the permission sheet closes. The whole history is then read again. */
  async function enableHealth(): Promise<void> {
    const isSaved = runSave(({ diary }) => {
      diary.setDeviceValue(historyImportDateValue, null);
      diary.setDeviceValue(isHealthEnabledValue, true);
    });
    if (!isSaved) return;
    importState.setState({ status: 'importing' });
    // The import reports why a request failed: the store is unavailable or nothing is readable.
    await attemptAsync(() => healthSource.requestPermission());
    void importHealthData(runtime);
  }

  function retryImport(): void {
    importState.setState({ status: 'importing' });
    void importHealthData(runtime);
  }

  /** Keeps the values that were already imported. */
  function disableHealth(): void {
    runSave(({ diary }) => diary.setDeviceValue(isHealthEnabledValue, false));
  }

  function openStoreSettings(): void {
    const message = getText('health.openFailed', { store: storeName });
    healthSource.openSettings().catch(() => showNotice(runtime, { message }));
  }

  return { storeName, enableHealth, disableHealth, retryImport, openStoreSettings };
}
