import type { SyncSession } from '~/services/sync/SyncBackend';

import { removeCredentials } from './credentials';
import type { DerivedKeys } from './syncKey';
import type { SyncTask } from './syncTask';

/** A task that is signed in to the account. */
export interface SignedInTask extends SyncTask, SyncSession {
  keys: DerivedKeys;
}

/** Rejects with code `unknownKey` when the account has been deleted. */
export async function openSession(
  task: SyncTask,
  userId: string,
  authSecret: string,
): Promise<SyncSession> {
  const session = await task.sendRequest((client) => client.refreshSession());
  if (session?.userId === userId) return session;
  return task.sendRequest((client) => client.signInWithSecret(authSecret));
}

export async function removeSessionAndCredentials(task: SyncTask): Promise<void> {
  await task.sendRequest((client) => client.signOut());
  await task.runOperation(() => removeCredentials(task.services.secureStorage));
}
