import { deleteSyncedCopy } from '~/features/sync/accountDeletion';
import { runSync } from '~/features/sync/runSync';
import { getSyncAccount, isSyncEnabled } from '~/features/sync/syncAccount';
import { generateSyncKey } from '~/features/sync/syncKey';
import { joinSync, pauseSync, resumeSync, turnOnSync } from '~/features/sync/syncSetup';
import { SyncError } from '~/services/sync/SyncError';

import { buildEpisode } from '../../support/builders';
import {
  createDeviceOnServer,
  createPairedDevices,
  createTestServer,
  listAllRecords,
  pairDevices,
  readSyncKey,
  relaunchDevice,
  syncInTurn,
} from '../../support/syncDevices';

const episode = buildEpisode();
const withEpisode = { records: { episodes: [episode] } };

it.each([
  ['offline', { tier: 'pro', isOnline: false }],
  ['noReceipt', { tier: 'free' }],
  ['refused', { tier: 'pro', flags: ['sync-refused'] as string[] }],
  ['unavailable', { tier: 'pro', flags: ['sync-timeout'] as string[] }],
] as const)('leaves sync off when setup fails with %s', async (expectedResult, options) => {
  const phone = createDeviceOnServer(createTestServer(), options);

  expect(await turnOnSync(phone)).toBe(expectedResult);
  expect(isSyncEnabled(phone.diary)).toBe(false);
});

it('registers no key that the keychain failed to store', async () => {
  const server = createTestServer();
  const phone = createDeviceOnServer(server, { tier: 'pro' });
  jest.spyOn(phone.services.secureStorage, 'setSecret').mockRejectedValue(new Error('errSecIO'));

  expect(await turnOnSync(phone)).toBe('storage');
  expect(server.findUser(({ authSecret }) => authSecret !== null)).toBeUndefined();
});

it.each(['verifyPurchase', 'registerSyncKey'] as const)(
  'completes a setup that lost the response of %s',
  async (requestName) => {
    const phone = createDeviceOnServer(createTestServer(), { tier: 'pro' });
    const sendRequest: (...request) => Promise<void> = phone.client[requestName];
    jest.spyOn(phone.client, requestName).mockImplementationOnce(async (...request) => {
      await sendRequest(...request);
      throw new SyncError('unavailable');
    });
    await turnOnSync(phone);

    expect(await turnOnSync(relaunchDevice(phone))).toBe('enabled');
  },
);

it('recovers the diary after a reinstall that kept the keychain', async () => {
  const { phone } = await createPairedDevices(withEpisode);
  phone.diary.clearAll();

  await pairDevices(phone);

  expect(listAllRecords(phone)).toEqual([episode]);
});

it('returns unknownKey for a key without an account', async () => {
  const tablet = createDeviceOnServer(createTestServer());

  expect(await joinSync(tablet, generateSyncKey(tablet.services.secureStorage))).toBe('unknownKey');
});

it('returns purchaseInUse when the subscription has another account', async () => {
  const { server } = await createPairedDevices();

  expect(await turnOnSync(createDeviceOnServer(server, { tier: 'pro' }))).toBe('purchaseInUse');
});

it('tells the old device when its subscription has moved to a new key', async () => {
  const { server, phone } = await createPairedDevices();
  await turnOnSync(createDeviceOnServer(server, { tier: 'pro' }), { shouldMovePurchase: true });

  await syncInTurn(phone);

  expect(getSyncAccount(phone.diary).uploadRestriction).toBe('purchaseMoved');
});

it('uploads already synced records again after a change of account', async () => {
  const { server, phone } = await createPairedDevices(withEpisode);
  const newPhone = createDeviceOnServer(server, { tier: 'pro' });
  await turnOnSync(newPhone, { shouldMovePurchase: true });

  await joinSync(phone, await readSyncKey(newPhone));
  await syncInTurn(phone, newPhone);

  expect(listAllRecords(newPhone)).toEqual([episode]);
});

it('sends no request while sync is turned off', async () => {
  const { phone } = await createPairedDevices();
  pauseSync(phone);
  const getClient = jest.spyOn(phone.services.syncBackend, 'getClient');

  await runSync(phone);

  expect(getClient).not.toHaveBeenCalled();
});

it('uploads a change that was made while sync was turned off', async () => {
  const { phone, tablet } = await createPairedDevices();
  pauseSync(phone);
  phone.diary.saveRecord('episodes', episode);

  resumeSync(phone);
  await syncInTurn(phone, tablet);

  expect(listAllRecords(tablet)).toMatchObject([{ id: episode.id }]);
});

it('keeps the local diary when only the synced copy is deleted', async () => {
  const { server, phone } = await createPairedDevices(withEpisode);

  await deleteSyncedCopy(phone);
  await syncInTurn(phone);

  expect(server.users.size).toBe(0);
  expect(listAllRecords(phone)).toEqual([episode]);
});

it('completes a pending deletion before it creates an account', async () => {
  const { server, user, phone } = await createPairedDevices();
  await deleteSyncedCopy(phone);

  expect(await turnOnSync(phone)).toBe('enabled');
  expect(server.users.has(user.userId)).toBe(false);
});
