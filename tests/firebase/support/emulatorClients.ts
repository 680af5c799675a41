import { randomBytes, randomUUID } from 'node:crypto';

import { signInAnonymously } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { connectToEmulators } from '../../../dev/emulators/connectToEmulators';
import { createEmulatorSyncBackend } from '../../../dev/emulators/createEmulatorSyncBackend';
import type { TestDeviceOptions } from '../../support/createTestDevice';
import { createDeviceOnBackend } from '../../support/syncDevices';

const HOST = '127.0.0.1';

// The SDK logs a warning for each request that a test expects to be denied.
setLogLevel('silent');

export const createAuthSecret = () => randomBytes(32).toString('hex');

/** Each receipt has its own purchase, because test files share the emulators. */
export const createReceipt = (productId = 'stillpoint.pro.yearly') =>
  `fake-receipt:${randomUUID()}:${productId}`;

export function createSignedOutClient() {
  const firebase = connectToEmulators(HOST);
  const callFunction = async (name: string, input?: unknown) =>
    (await httpsCallable<unknown, { token: string }>(firebase.functions, name)(input)).data;
  return { ...firebase, callFunction };
}

export async function createSignedInClient() {
  const client = createSignedOutClient();
  return { ...client, uid: (await signInAnonymously(client.auth)).user.uid };
}

export function createEmulatorDevice(options: TestDeviceOptions = {}, receipt = createReceipt()) {
  const device = createDeviceOnBackend(createEmulatorSyncBackend(HOST), {
    now: new Date().toISOString(),
    ...options,
  });
  if (options.tier === 'pro') device.services.billingSource.getReceipt = async () => receipt;
  return device;
}

/** The emulator starts each function on its first call, which can exceed the request timeout. */
export async function warmUpFunctions() {
  const { callFunction } = createSignedOutClient();
  for (const name of ['verifyPurchase', 'registerSyncKey', 'createSyncToken', 'deleteAccount']) {
    await Promise.allSettled([callFunction(name)]);
  }
}
