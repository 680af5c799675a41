import { range } from 'es-toolkit/math';
import { Timestamp } from 'firebase-admin/firestore';

import type { Medication } from '~/domain/records/medication';
import { deleteAllData } from '~/features/settings/deleteAllData';
import { BATCH_SIZE } from '~/features/sync/pushChanges';
import { runSync } from '~/features/sync/runSync';
import { getSyncAccount, stopReasonValue } from '~/features/sync/syncAccount';
import { generateSyncKey } from '~/features/sync/syncKey';
import { joinSync, turnOnSync } from '~/features/sync/syncSetup';
import { SyncError } from '~/services/sync/SyncError';

import { buildDailyLog, buildEpisode } from '../support/builders';
import { TEST_NOW } from '../support/createTestDevice';
import { listAllRecords, pairDevices, relaunchDevice, syncInTurn } from '../support/syncDevices';
import {
  adminFirestore,
  hasAuthUser,
  listUserDocuments,
  setEntitlement,
} from './support/emulatorAdmin';
import { createEmulatorDevice, createReceipt, warmUpFunctions } from './support/emulatorClients';

const buildEpisodes = (count) => range(count).map(() => buildEpisode());

async function createPairedDevices(records = {}) {
  const phone = createEmulatorDevice({ tier: 'pro', records });
  const tablet = createEmulatorDevice();
  await pairDevices(phone, tablet);
  const { userId } = (await phone.client.refreshSession())!;
  const getEpisodeDocuments = async () =>
    (await adminFirestore.collection(`users/${userId}/episodes`).get()).docs;
  return { phone, tablet, userId, getEpisodeDocuments };
}

beforeAll(warmUpFunctions, 300_000);

it('converges after both devices edit', async () => {
  const { phone, tablet } = await createPairedDevices({ episodes: buildEpisodes(1) });
  phone.diary.saveRecord('dailyLogs', buildDailyLog({ stress: 1 }));
  tablet.diary.saveRecord('dailyLogs', buildDailyLog({ stress: 5 }));
  tablet.diary.saveRecord('episodes', buildEpisode());

  await syncInTurn(phone, tablet, phone);

  expect(listAllRecords(phone)).toHaveLength(3);
  expect(listAllRecords(tablet)).toEqual(listAllRecords(phone));
});

it('edge case 16: applies a deletion that happened while the tablet was offline', async () => {
  const episodes = buildEpisodes(40);
  const { phone, tablet } = await createPairedDevices({ episodes });
  tablet.services.connectivity.setOnline(false);
  phone.diary.deleteRecord('episodes', episodes[0]!.id);
  await syncInTurn(phone, tablet);

  tablet.services.connectivity.setOnline(true);
  await syncInTurn(tablet, phone);

  expect([phone, tablet].map(({ diary }) => diary.listRecords('episodes').length)).toEqual([
    39, 39,
  ]);
});

it('stores no note, symptom, medication name or date as plaintext', async () => {
  const medication: Medication = {
    id: 'medication',
    updatedAt: 1,
    createdAt: TEST_NOW,
    name: 'Betahistine',
    dose: '16 mg',
    active: true,
    kind: 'asNeeded',
    reminders: [],
  };
  const { userId } = await createPairedDevices({
    episodes: [buildEpisode({ notes: 'Fell in the kitchen', symptoms: ['vertigo'] })],
    medications: [medication],
    dailyLogs: [buildDailyLog({ date: '2027-03-10' })],
  });

  const documents = await listUserDocuments(userId);

  const storedText = documents.flatMap((document) => [
    document.ref.path,
    ...Object.values(document.data()).map(String),
  ]);
  expect(documents.filter((document) => document.get('ciphertext'))).toHaveLength(3);
  expect(storedText.join()).not.toMatch(/kitchen|vertigo|Betahistine|2027-03-10/i);
});

it('pulls several pages of documents that share one syncedAt', async () => {
  const { phone, tablet, getEpisodeDocuments } = await createPairedDevices();
  phone.diary.saveValidatedRecords('episodes', buildEpisodes(BATCH_SIZE + 50));
  await syncInTurn(phone);
  const syncedAt = Timestamp.now();
  const batch = adminFirestore.batch();
  for (const { ref } of await getEpisodeDocuments()) batch.update(ref, { syncedAt });
  await batch.commit();

  await syncInTurn(tablet);

  expect(tablet.diary.listRecords('episodes')).toHaveLength(BATCH_SIZE + 50);
});

it('misses nothing in pulls that run while another device’s batches commit', async () => {
  const { phone, tablet } = await createPairedDevices();
  phone.diary.saveValidatedRecords('episodes', buildEpisodes(3 * BATCH_SIZE));
  let isUploading = true;
  let tabletEpisodeCount = 0;

  const upload = syncInTurn(phone).finally(() => (isUploading = false));
  while (isUploading) {
    // A small write commits sooner than a large batch with an earlier syncedAt.
    tablet.diary.saveRecord('episodes', buildEpisode());
    tabletEpisodeCount += 1;
    await syncInTurn(tablet);
  }
  await upload;
  await syncInTurn(tablet);

  expect(tablet.diary.listRecords('episodes')).toHaveLength(3 * BATCH_SIZE + tabletEpisodeCount);
});

it('resumes an interrupted first sync without writing a document twice', async () => {
  const records = { episodes: buildEpisodes(BATCH_SIZE + 10) };
  const phone = createEmulatorDevice({ tier: 'pro', records });
  await turnOnSync(phone);
  const { writeDocuments } = phone.client;
  const writeSpy = jest
    .spyOn(phone.client, 'writeDocuments')
    .mockImplementationOnce(async (...request) => {
      await writeDocuments(...request);
      throw new SyncError('unavailable');
    });
  await runSync(phone);

  await syncInTurn(relaunchDevice(phone));

  expect(writeSpy.mock.calls.map(([, documents]) => documents.length)).toEqual([BATCH_SIZE, 10]);
});

it('writes one document for one change', async () => {
  const episodes = buildEpisodes(20);
  const { phone } = await createPairedDevices({ episodes });
  const writeSpy = jest.spyOn(phone.client, 'writeDocuments');
  phone.diary.saveRecord('episodes', { ...episodes[0]!, severity: 9 });

  await syncInTurn(phone);

  expect(writeSpy.mock.calls.flatMap(([, documents]) => documents)).toHaveLength(1);
});

it('adopts the server’s version after the rules refuse an older write', async () => {
  const episode = buildEpisode();
  const { phone, tablet } = await createPairedDevices({ episodes: [episode] });
  phone.diary.saveRecord('episodes', { ...episode, notes: 'earlier' });
  tablet.services.clock.advanceBy(60_000);
  tablet.diary.saveRecord('episodes', { ...episode, notes: 'later' });
  const { writeDocuments } = phone.client;
  jest.spyOn(phone.client, 'writeDocuments').mockImplementationOnce(async (...request) => {
    await syncInTurn(tablet);
    await writeDocuments(...request);
  });

  await syncInTurn(phone);

  expect(phone.diary.listRecords('episodes')).toMatchObject([{ notes: 'later' }]);
});

it.each([
  ['tampered', { ciphertext: Buffer.alloc(272) }],
  ['malformed', { nonce: 'not bytes' }],
])('skips and reports a %s document', async (_name, changes) => {
  const { phone, tablet, getEpisodeDocuments } = await createPairedDevices();
  phone.diary.saveValidatedRecords('episodes', buildEpisodes(3));
  await syncInTurn(phone);
  await (await getEpisodeDocuments())[0]!.ref.update(changes);

  await syncInTurn(tablet, tablet);

  expect(tablet.diary.listRecords('episodes')).toHaveLength(2);
  expect(getSyncAccount(tablet.diary).skippedDocuments).toHaveLength(1);
});

it('keeps a change queued while the entitlement is expired', async () => {
  const { tablet, userId } = await createPairedDevices();
  await setEntitlement(userId, -1);
  tablet.diary.saveRecord('episodes', buildEpisode());

  await syncInTurn(tablet);

  expect(tablet.diary.syncQueue.countKeys()).toBe(1);
});

it('returns unknownKey for a key without an account', async () => {
  const tablet = createEmulatorDevice();

  expect(await joinSync(tablet, generateSyncKey(tablet.services.secureStorage))).toBe('unknownKey');
});

it('returns purchaseInUse on a second device with the same subscription', async () => {
  const receipt = createReceipt();
  await turnOnSync(createEmulatorDevice({ tier: 'pro' }, receipt));

  expect(await turnOnSync(createEmulatorDevice({ tier: 'pro' }, receipt))).toBe('purchaseInUse');
});

it('returns refused for an invalid receipt', async () => {
  expect(await turnOnSync(createEmulatorDevice({ tier: 'pro' }, 'invalid'))).toBe('refused');
});

describe('after Delete all', () => {
  async function createDevicesAfterDeletion() {
    const devices = await createPairedDevices({ episodes: buildEpisodes(5) });
    await deleteAllData(devices.phone);
    await syncInTurn(devices.phone);
    return devices;
  }

  it('nothing of the user remains on the server', async () => {
    const { userId } = await createDevicesAfterDeletion();

    expect(await listUserDocuments(userId)).toEqual([]);
    expect(await hasAuthUser(userId)).toBe(false);
  });

  it('the second device uploads nothing', async () => {
    const { tablet, userId } = await createDevicesAfterDeletion();
    tablet.diary.saveRecord('episodes', buildEpisode());

    await syncInTurn(tablet, tablet);

    expect(await listUserDocuments(userId)).toEqual([]);
    expect(await hasAuthUser(userId)).toBe(false);
  });

  it('the second device stores that the account was deleted', async () => {
    const { tablet } = await createDevicesAfterDeletion();

    await syncInTurn(tablet);

    expect(tablet.diary.getDeviceValue(stopReasonValue)).toBe('accountDeleted');
  });

  it('the same subscription can turn sync on again', async () => {
    const { phone } = await createDevicesAfterDeletion();

    expect(await turnOnSync(phone)).toBe('enabled');
  });
});
