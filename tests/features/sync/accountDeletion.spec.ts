import { getTier } from '~/features/entitlement/tier';
import { deleteAllData } from '~/features/settings/deleteAllData';
import { readCredentials } from '~/features/sync/credentials';
import { runSync } from '~/features/sync/runSync';
import { isSyncEnabled, stopReasonValue } from '~/features/sync/syncAccount';
import { pauseSync } from '~/features/sync/syncSetup';

import { buildEpisode } from '../../support/builders';
import {
  createPairedDevices,
  listAllRecords,
  relaunchDevice,
  syncInTurn,
} from '../../support/syncDevices';

const episode = buildEpisode();
const createDevices = () => createPairedDevices({ records: { episodes: [episode] } });

it('clears the device without a request', async () => {
  const { phone } = await createDevices();
  const getClient = jest.spyOn(phone.services.syncBackend, 'getClient');

  await deleteAllData(phone);

  expect(listAllRecords(phone)).toEqual([]);
  expect(getClient).not.toHaveBeenCalled();
});

it('keeps no decryption key while the deletion is pending', async () => {
  const { phone } = await createDevices();

  await deleteAllData(phone);

  expect(await readCredentials(phone.services.secureStorage)).not.toHaveProperty('syncKey');
});

it('deletes the account after a relaunch', async () => {
  const { server, phone } = await createDevices();
  await deleteAllData(phone);

  await syncInTurn(relaunchDevice(phone));

  expect(server.users.size).toBe(0);
});

it('deletes the account of a device on which sync is turned off', async () => {
  const { server, phone } = await createDevices();
  pauseSync(phone);

  await deleteAllData(phone);
  await syncInTurn(phone);

  expect(server.users.size).toBe(0);
});

it('removes the session and the credentials once the account is deleted', async () => {
  const { phone } = await createDevices();

  await deleteAllData(phone);
  await syncInTurn(phone);

  expect(await readCredentials(phone.services.secureStorage)).toBeNull();
  expect(await phone.client.refreshSession()).toBeNull();
});

it('completes when another device has already deleted the account', async () => {
  const { phone, tablet } = await createDevices();
  await Promise.all([deleteAllData(phone), deleteAllData(tablet)]);

  await syncInTurn(phone, tablet);

  expect(await readCredentials(tablet.services.secureStorage)).toBeNull();
});

it('writes nothing back from a pull that was in flight', async () => {
  const { user, tablet } = await createDevices();
  const page = await tablet.client.listDocuments(user.userId, 'episodes', 0);
  const deletion = new Promise((resolve) => {
    jest.spyOn(tablet.client, 'listDocuments').mockImplementationOnce(async () => {
      resolve(await deleteAllData(tablet));
      return page;
    });
  });

  await Promise.all([runSync(tablet), deletion]);

  expect(listAllRecords(relaunchDevice(tablet))).toEqual([]);
});

it('clears the device and rejects when the keychain fails', async () => {
  const { phone } = await createDevices();
  jest.spyOn(phone.services.secureStorage, 'setSecret').mockRejectedValue(new Error('errSecIO'));

  await expect(deleteAllData(phone)).rejects.toThrow('errSecIO');

  expect(listAllRecords(phone)).toEqual([]);
});

describe('on the other device', () => {
  async function createTabletAfterDeletion() {
    const { phone, tablet } = await createDevices();
    await deleteAllData(phone);
    await syncInTurn(phone, tablet);
    return tablet;
  }

  it('turns sync off and stores the reason', async () => {
    const { diary } = await createTabletAfterDeletion();

    expect(isSyncEnabled(diary)).toBe(false);
    expect(diary.getDeviceValue(stopReasonValue)).toBe('accountDeleted');
  });

  it('keeps the diary', async () => {
    expect(listAllRecords(await createTabletAfterDeletion())).toEqual([episode]);
  });

  it('ends the Pro tier that came from the account', async () => {
    expect(getTier(await createTabletAfterDeletion())).toBe('free');
  });
});
