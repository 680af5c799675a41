import { RECORD_TYPES } from '~/domain/records/recordTypes';
import { readCredentials } from '~/features/sync/credentials';
import { runSync } from '~/features/sync/runSync';
import { joinSync, turnOnSync } from '~/features/sync/syncSetup';
import type { SyncBackend } from '~/services/sync/SyncBackend';
import { createRuntime, type Runtime } from '~/state/runtime';

import { createTestDevice, TEST_NOW, type TestDeviceOptions } from './createTestDevice';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeSyncBackend } from '../../dev/fakes/createFakeSyncBackend';
import { createFakeSyncServer, type FakeSyncServer } from '../../dev/fakes/createFakeSyncServer';

export type SyncDevice = ReturnType<typeof createDeviceOnBackend>;

export function createTestServer() {
  const clock = createFakeClock(TEST_NOW, 'UTC');
  return { ...createFakeSyncServer(clock), clock };
}

export function createDeviceOnBackend(syncBackend: SyncBackend, options?: TestDeviceOptions) {
  const services = { ...createTestDevice(options), syncBackend };
  return { ...createRuntime(services), services, client: syncBackend.getClient() };
}

export function createDeviceOnServer(server: FakeSyncServer, options: TestDeviceOptions = {}) {
  const backend = createFakeSyncBackend(
    { clock: server.clock, flags: options.flags ?? [] },
    server,
  );
  return createDeviceOnBackend(backend, options);
}

/** Returns the same device in a new process. */
export function relaunchDevice(device: SyncDevice): SyncDevice {
  return { ...device, ...createRuntime(device.services), services: device.services };
}

export async function readSyncKey({ services }: Pick<Runtime, 'services'>) {
  const credentials = await readCredentials(services.secureStorage);
  if (credentials?.status !== 'active') throw new Error('The device has no active credentials');
  return credentials.syncKey;
}

/** Runs sync on each device in turn, and throws when a run fails. */
export async function syncInTurn(...devices: Runtime[]) {
  for (const device of devices) {
    const failure = await runSync(device);
    if (failure) throw new Error(`runSync failed with ${failure}`);
  }
}

/** Turns sync on for `owner`, joins the other devices, and syncs each device once. */
export async function pairDevices(owner: Runtime, ...others: Runtime[]) {
  const results = [await turnOnSync(owner)];
  for (const device of others) results.push(await joinSync(device, await readSyncKey(owner)));
  if (results.some((result) => result !== 'enabled')) throw new Error(`Setup returned ${results}`);
  await syncInTurn(owner, ...others);
}

/** Returns a Pro phone and a free tablet that are paired on an in-memory server. */
export async function createPairedDevices(
  phoneOptions?: TestDeviceOptions,
  tabletOptions?: TestDeviceOptions,
) {
  const server = createTestServer();
  const phone = createDeviceOnServer(server, { tier: 'pro', ...phoneOptions });
  const tablet = createDeviceOnServer(server, tabletOptions);
  await pairDevices(phone, tablet);
  const user = server.findUser(() => true)!;
  return { server, user, phone, tablet };
}

export function listAllRecords({ diary }: Runtime) {
  return RECORD_TYPES.flatMap((type) => diary.listRecords(type));
}
