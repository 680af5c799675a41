import { signInWithCustomToken } from 'firebase/auth';
import type { CallableRequest } from 'firebase-functions/https';

import {
  adminFirestore,
  hasAuthUser,
  listUserDocuments,
  readEntitlement,
  setEntitlement,
} from './support/emulatorAdmin';
import {
  createAuthSecret,
  createReceipt,
  createSignedInClient,
  createSignedOutClient,
} from './support/emulatorClients';
import * as productionFunctions from '../../functions/src';

const expectRefusal = (call, code) =>
  expect(call).rejects.toHaveProperty('code', `functions/${code}`);

async function createEntitledClient() {
  const client = await createSignedInClient();
  const receipt = createReceipt();
  await client.callFunction('verifyPurchase', { receipt });
  return { ...client, receipt };
}

async function createRegisteredClient() {
  const client = await createEntitledClient();
  const authSecret = createAuthSecret();
  await client.callFunction('registerSyncKey', { authSecret });
  return { ...client, authSecret };
}

it.each([
  ['verifyPurchase', { receipt: createReceipt() }],
  ['registerSyncKey', { authSecret: createAuthSecret() }],
  ['deleteAccount', undefined],
])('%s refuses a signed-out caller', (name, input) =>
  expectRefusal(createSignedOutClient().callFunction(name, input), 'unauthenticated'),
);

it.each([
  ['verifyPurchase', { receipt: 42 }],
  ['registerSyncKey', { authSecret: 'short' }],
  ['createSyncToken', null],
])('%s refuses malformed input', async (name, input) =>
  expectRefusal((await createSignedInClient()).callFunction(name, input), 'invalid-argument'),
);

describe('verifyPurchase', () => {
  it('writes the entitlement', async () => {
    const { uid } = await createEntitledClient();

    expect(await readEntitlement(uid)).toEqual({
      isPro: true,
      productId: 'stillpoint.pro.yearly',
      expiresAt: expect.objectContaining({ seconds: expect.any(Number) }),
    });
  });

  it('extends the entitlement after a renewal', async () => {
    const { uid, receipt, callFunction } = await createEntitledClient();
    await setEntitlement(uid, -1);

    await callFunction('verifyPurchase', { receipt });

    expect((await readEntitlement(uid))?.expiresAt.toMillis()).toBeGreaterThan(Date.now());
  });

  it('keeps the later expiry of two subscriptions', async () => {
    const { uid, callFunction } = await createEntitledClient();

    await callFunction('verifyPurchase', { receipt: createReceipt('stillpoint.pro.monthly') });

    expect(await readEntitlement(uid)).toMatchObject({ productId: 'stillpoint.pro.yearly' });
  });

  it.each([
    ['an unknown', 'not a receipt'],
    ['an expired', createReceipt('stillpoint.pro.expired')],
  ])('refuses %s receipt', async (_name, receipt) => {
    const { callFunction } = await createSignedInClient();

    await expectRefusal(callFunction('verifyPurchase', { receipt }), 'permission-denied');
  });

  it('refuses the purchase of another user', async () => {
    const { receipt } = await createEntitledClient();
    const { callFunction } = await createSignedInClient();

    await expectRefusal(callFunction('verifyPurchase', { receipt }), 'already-exists');
  });

  it('moves the entitlement with shouldMove', async () => {
    const previousOwner = await createEntitledClient();
    const { uid, callFunction } = await createSignedInClient();

    await callFunction('verifyPurchase', { receipt: previousOwner.receipt, shouldMove: true });

    expect(await readEntitlement(previousOwner.uid)).toBeUndefined();
    expect(await readEntitlement(uid)).toMatchObject({ isPro: true });
  });

  it('refuses a deleted user whose token is still valid', async () => {
    const { receipt, callFunction } = await createEntitledClient();
    await callFunction('deleteAccount');

    await expectRefusal(callFunction('verifyPurchase', { receipt }), 'unauthenticated');
  });

  it('refuses a user whose deletion is in progress', async () => {
    const { uid, receipt, callFunction } = await createEntitledClient();
    await adminFirestore.doc(`accountDeletions/${uid}`).set({});

    await expectRefusal(callFunction('verifyPurchase', { receipt }), 'unauthenticated');
  });

  it('refuses the fake receipt in production', async () => {
    const { uid } = await createSignedInClient();
    const request = { auth: { uid }, data: { receipt: createReceipt() } } as CallableRequest;

    await expect(productionFunctions.verifyPurchase.run(request)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('registerSyncKey', () => {
  it('stores the hash of authSecret and not its value', async () => {
    const { uid, authSecret } = await createRegisteredClient();

    const paths = (await listUserDocuments(uid)).map(({ ref }) => ref.path).join();

    expect(paths).toMatch(/syncKeys\/[0-9a-f]{64}/);
    expect(paths).not.toContain(authSecret);
  });

  it('accepts a repeated call', async () => {
    const { authSecret, callFunction } = await createRegisteredClient();

    await expect(callFunction('registerSyncKey', { authSecret })).resolves.toBeNull();
  });

  it('refuses a user without an entitlement', async () => {
    const { callFunction } = await createSignedInClient();

    const call = callFunction('registerSyncKey', { authSecret: createAuthSecret() });

    await expectRefusal(call, 'permission-denied');
  });

  it('refuses the authSecret of another user', async () => {
    const { authSecret } = await createRegisteredClient();
    const { callFunction } = await createEntitledClient();

    await expectRefusal(callFunction('registerSyncKey', { authSecret }), 'already-exists');
  });

  it('refuses a second key for one user', async () => {
    const { callFunction } = await createRegisteredClient();

    const call = callFunction('registerSyncKey', { authSecret: createAuthSecret() });

    await expectRefusal(call, 'failed-precondition');
  });
});

describe('createSyncToken', () => {
  it('returns a token that signs in as the owner of authSecret', async () => {
    const { uid, authSecret } = await createRegisteredClient();
    const { auth, callFunction } = createSignedOutClient();

    const { token } = await callFunction('createSyncToken', { authSecret });

    expect((await signInWithCustomToken(auth, token)).user.uid).toBe(uid);
  });

  it('refuses an unregistered authSecret', () =>
    expectRefusal(
      createSignedOutClient().callFunction('createSyncToken', { authSecret: createAuthSecret() }),
      'not-found',
    ));
});

describe('deleteAccount', () => {
  it('removes the documents and the Auth user', async () => {
    const { uid, callFunction } = await createRegisteredClient();
    await adminFirestore.doc(`users/${uid}/episodes/stored`).set({ updatedAt: 1 });

    await callFunction('deleteAccount');

    expect(await listUserDocuments(uid)).toEqual([]);
    expect(await hasAuthUser(uid)).toBe(false);
  });

  it('accepts a repeated call', async () => {
    const { callFunction } = await createRegisteredClient();
    await callFunction('deleteAccount');

    await expect(callFunction('deleteAccount')).resolves.toBeNull();
  });

  it('keeps the documents of another user', async () => {
    const otherUser = await createRegisteredClient();

    await (await createRegisteredClient()).callFunction('deleteAccount');

    expect(await listUserDocuments(otherUser.uid)).toHaveLength(3);
  });
});
