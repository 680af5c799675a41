import { hasSyncErrorCode } from '~/services/sync/SyncError';
import type { Runtime } from '~/state/runtime';

import { completeAccountDeletion } from './accountDeletion';
import { readCredentials, writeCredentials } from './credentials';
import { removeSessionAndCredentials } from './session';
import {
  NEW_SYNC_ACCOUNT,
  stopReasonValue,
  syncAccountValue,
  unlinkAccount,
  updateSyncAccount,
} from './syncAccount';
import { deriveKeys, generateSyncKey, type SyncKey } from './syncKey';
import { requestSync, toSyncFailure, updateSyncStatus, type SetupFailure } from './syncStatus';
import { cancelSyncTask, runSyncTask, SyncCancelledError, type SyncTask } from './syncTask';

export type SetupResult = 'enabled' | 'cancelled' | SetupFailure;

/** `storedKey` is the sync key in the keychain, which on iOS survives a reinstall. */
type SetupSteps = (task: SyncTask, storedKey: SyncKey | null) => Promise<SetupResult>;

/** The old account's cursors are removed first, so that they are never used with the new key. */
async function storeSyncKey(task: SyncTask, userId: string, syncKey: SyncKey): Promise<void> {
  unlinkAccount(task.diary);
  await task.runOperation(() =>
    writeCredentials(task.services.secureStorage, { status: 'active', userId, syncKey }),
  );
}

function enableSync(runtime: Runtime): 'enabled' {
  const { diary } = runtime;
  updateSyncStatus(runtime, { setupFailure: null });
  const account = diary.getDeviceValue(syncAccountValue) ?? NEW_SYNC_ACCOUNT;
  diary.setDeviceValue(stopReasonValue, null);
  diary.setDeviceValue(syncAccountValue, { ...account, isEnabled: true });
  return 'enabled';
}

async function joinAccount(task: SyncTask, syncKey: SyncKey, storedKey: SyncKey | null) {
  const { authSecret } = deriveKeys(syncKey);
  const { userId } = await task.sendRequest((client) => client.signInWithSecret(authSecret));
  if (syncKey !== storedKey) await storeSyncKey(task, userId, syncKey);
  return enableSync(task);
}

async function createAccount(task: SyncTask, shouldMovePurchase: boolean): Promise<SetupResult> {
  const { billingSource, secureStorage } = task.services;
  const receipt = await task.runOperation(() => billingSource.getReceipt().catch(() => null));
  if (receipt === null) return 'noReceipt';
  const syncKey = generateSyncKey(secureStorage);
  const { userId } = await task.sendRequest((client) => client.signInAnonymously());
  // The key is stored before it is registered, so that an interruption cannot lose the account.
  await storeSyncKey(task, userId, syncKey);
  try {
    await task.sendRequest((client) => client.verifyPurchase(receipt, shouldMovePurchase));
    await task.sendRequest((client) => client.registerSyncKey(deriveKeys(syncKey).authSecret));
  } catch (error) {
    if (hasSyncErrorCode(error, 'refused', 'purchaseInUse')) {
      await removeSessionAndCredentials(task);
    }
    throw error;
  }
  return enableSync(task);
}

async function runSetup(runtime: Runtime, runSteps: SetupSteps): Promise<SetupResult> {
  if (!runtime.services.connectivity.isOnline()) return 'offline';
  try {
    return await runSyncTask(runtime, async (task) => {
      updateSyncStatus(task, { activity: { kind: 'settingUp' }, setupFailure: null });
      const stored = await task.runOperation(() => readCredentials(task.services.secureStorage));
      if (stored?.status === 'deleting') await completeAccountDeletion(task, stored);
      return runSteps(task, stored?.status === 'active' ? stored.syncKey : null);
    });
  } catch (error) {
    return error instanceof SyncCancelledError ? 'cancelled' : toSyncFailure(error);
  } finally {
    requestSync(runtime);
  }
}

/**
 * Rejoins the account of a stored sync key, or else creates an account. `shouldMovePurchase` takes
 * the subscription from an account whose key is lost.
 */
export async function turnOnSync(
  runtime: Runtime,
  { shouldMovePurchase = false } = {},
): Promise<SetupResult> {
  const result = await runSetup(runtime, async (task, storedKey) => {
    try {
      if (storedKey) return await joinAccount(task, storedKey, storedKey);
    } catch (error) {
      if (!hasSyncErrorCode(error, 'unknownKey')) throw error;
    }
    return createAccount(task, shouldMovePurchase);
  });
  const isFailure = result !== 'enabled' && result !== 'cancelled';
  updateSyncStatus(runtime, { setupFailure: isFailure ? result : null });
  return result;
}

/** Links this device to the account of `syncKey`. It needs no purchase of its own. */
export function joinSync(runtime: Runtime, syncKey: SyncKey): Promise<SetupResult> {
  return runSetup(runtime, (task, storedKey) => joinAccount(task, syncKey, storedKey));
}

/** Keeps the key and the queue, so that sync can resume and Delete all can remove the account. */
export function pauseSync(runtime: Runtime): void {
  updateSyncAccount(runtime.diary, { isEnabled: false });
  cancelSyncTask(runtime);
  updateSyncStatus(runtime, { failure: null });
}

export function resumeSync(runtime: Runtime): void {
  enableSync(runtime);
  requestSync(runtime);
}
