import { range } from 'es-toolkit/math';

import { MS_PER_DAY, MS_PER_MINUTE } from '~/domain/calendarDate';
import { DEFAULT_PREFERENCES } from '~/domain/records/preferences';
import { RECORD_TYPES, SCHEMA_VERSION } from '~/domain/records/recordTypes';
import { billingEntitlementValue, getTier } from '~/features/entitlement/tier';
import { removeCredentials } from '~/features/sync/credentials';
import { BATCH_SIZE } from '~/features/sync/pushChanges';
import { runSync } from '~/features/sync/runSync';
import { getSyncAccount, isSyncEnabled, stopReasonValue } from '~/features/sync/syncAccount';
import { joinSync, turnOnSync } from '~/features/sync/syncSetup';
import { REQUEST_TIMEOUT_MS } from '~/features/sync/syncTask';
import { SyncError } from '~/services/sync/SyncError';

import { generateSampleDiary } from '../../../dev/sampleDiary/generateSampleDiary';
import { buildDailyLog, buildEpisode } from '../../support/builders';
import { TEST_NOW } from '../../support/createTestDevice';
import {
  createDeviceOnServer,
  createPairedDevices,
  createTestServer,
  listAllRecords,
  readSyncKey,
  relaunchDevice,
  syncInTurn,
} from '../../support/syncDevices';

const episode = buildEpisode();
const withEpisode = { records: { episodes: [episode] } };
const buildEpisodes = (count) => range(count).map(() => buildEpisode());
const saveNotes = ({ diary }, notes) => diary.saveRecord('episodes', { ...episode, notes });
const getNotes = ({ diary }) => diary.getRecord('episodes', episode.id)?.notes;
const getOnlyDocument = (user) => [...user.documentById.values()][0];

afterEach(() => jest.useRealTimers());

describe('merging', () => {
  it('syncs a record of every type', async () => {
    const sample = generateSampleDiary(365, createTestServer().clock);
    const question = { askedAt: TEST_NOW, text: 'Why?', answer: '', weekKey: '2027-W11' };
    const records = {
      ...Object.fromEntries(RECORD_TYPES.map((type) => [type, sample[type].slice(0, 1)])),
      questions: [{ id: 'question', updatedAt: 1, ...question }],
      milestones: [{ id: '7', updatedAt: 1, days: 7, reachedAt: TEST_NOW } as const],
      preferences: [DEFAULT_PREFERENCES],
    };

    const { tablet } = await createPairedDevices({ records });

    expect(RECORD_TYPES.filter((type) => tablet.diary.listRecords(type).length === 0)).toEqual([]);
  });

  it('keeps the later of two offline edits', async () => {
    const { phone, tablet } = await createPairedDevices(withEpisode);
    saveNotes(phone, 'earlier');
    tablet.services.clock.advanceBy(1000);
    saveNotes(tablet, 'later');

    await syncInTurn(tablet, phone, tablet);

    expect([getNotes(phone), getNotes(tablet)]).toEqual(['later', 'later']);
  });

  it('keeps the server’s version when two edits have the same updatedAt', async () => {
    const { phone, tablet } = await createPairedDevices(withEpisode);
    saveNotes(phone, 'uploaded first');
    saveNotes(tablet, 'uploaded second');

    await syncInTurn(phone, tablet);

    expect(getNotes(tablet)).toBe('uploaded first');
  });

  it('keeps two open episodes without ending either', async () => {
    const { tablet } = await createPairedDevices(
      { records: { episodes: [buildEpisode({ endAt: null })] } },
      { records: { episodes: [buildEpisode({ endAt: null })] } },
    );

    expect(tablet.diary.listRecords('episodes').map(({ endAt }) => endAt)).toEqual([null, null]);
  });

  it('fills the blank fields of the newer daily log when a device joins', async () => {
    const { phone, tablet } = await createPairedDevices(
      { records: { dailyLogs: [buildDailyLog({ updatedAt: 1, stress: 2, waterL: 1.5 })] } },
      { records: { dailyLogs: [buildDailyLog({ updatedAt: 2, stress: 4 })] } },
    );

    await syncInTurn(phone, tablet);

    expect(phone.diary.listRecords('dailyLogs')).toMatchObject([{ stress: 4, waterL: 1.5 }]);
  });

  it('does not combine the sodium level of one daily log with the grams of another', async () => {
    const { tablet } = await createPairedDevices(
      { records: { dailyLogs: [buildDailyLog({ updatedAt: 1, sodiumGrams: 1 })] } },
      { records: { dailyLogs: [buildDailyLog({ updatedAt: 2, sodiumLevel: 'high' })] } },
    );

    expect(tablet.diary.listRecords('dailyLogs')).toMatchObject([
      { sodiumGrams: null, sodiumLevel: 'high' },
    ]);
  });

  it('syncs the clearing of a daily log field after the devices are paired', async () => {
    const { phone, tablet } = await createPairedDevices({
      records: { dailyLogs: [buildDailyLog({ stress: 2 })] },
    });
    phone.diary.saveRecord('dailyLogs', buildDailyLog({ stress: null }));

    await syncInTurn(phone, tablet);

    expect(tablet.diary.listRecords('dailyLogs')).toMatchObject([{ stress: null }]);
  });
});

describe('pull', () => {
  it('receives a write that commits after a pull with an earlier syncedAt', async () => {
    const { server, user, phone, tablet } = await createPairedDevices();
    server.clock.advanceBy(10 * MS_PER_MINUTE);
    await syncInTurn(tablet);
    saveNotes(phone, 'late commit');
    await syncInTurn(phone);
    getOnlyDocument(user).syncedAtMs -= 59_000;

    await syncInTurn(tablet);

    expect(getNotes(tablet)).toBe('late commit');
  });

  it('stops reading a document once it is older than the overlap', async () => {
    const { server, tablet } = await createPairedDevices(withEpisode);
    server.clock.advanceBy(2 * MS_PER_MINUTE);
    await syncInTurn(tablet);
    const listDocuments = jest.spyOn(tablet.client, 'listDocuments');

    await syncInTurn(tablet);

    const pages = await Promise.all(listDocuments.mock.results.map(({ value }) => value));
    expect(pages.flatMap(({ documents }) => documents)).toEqual([]);
  });

  it('resumes an interrupted download at its last page', async () => {
    const { server, user, phone } = await createPairedDevices({
      records: { episodes: buildEpisodes(500) },
    });
    [...user.documentById.values()].forEach((document, index) => (document.syncedAtMs = index));
    const laptop = createDeviceOnServer(server);
    await joinSync(laptop, await readSyncKey(phone));
    const firstPage = await laptop.client.listDocuments(user.userId, 'episodes', 0);
    const listDocuments = jest.spyOn(laptop.client, 'listDocuments').mockResolvedValueOnce({
      ...firstPage,
      getNextPage: () => Promise.reject(new SyncError('unavailable')),
    });
    await runSync(laptop);

    await syncInTurn(relaunchDevice(laptop));

    expect(listDocuments).toHaveBeenNthCalledWith(2, user.userId, 'episodes', 399);
  });
});

describe('unreadable documents', () => {
  async function createDevicesWithChangedDocument(changes) {
    const devices = await createPairedDevices();
    saveNotes(devices.phone, 'original');
    await syncInTurn(devices.phone);
    const document = getOnlyDocument(devices.user);
    const originalDocument = { ...document };
    Object.assign(document, changes);
    devices.server.clock.advanceBy(2 * MS_PER_MINUTE);
    return { ...devices, restoreDocument: () => Object.assign(document, originalDocument) };
  }

  const TAMPERED = { nonce: new Uint8Array(24) };

  it('reports a tampered document', async () => {
    const { tablet } = await createDevicesWithChangedDocument(TAMPERED);

    await syncInTurn(tablet);

    expect(getSyncAccount(tablet.diary).skippedDocuments).toHaveLength(1);
  });

  it('stores the documents that follow a tampered one', async () => {
    const { phone, tablet } = await createDevicesWithChangedDocument(TAMPERED);
    const laterEpisode = buildEpisode();
    phone.diary.saveRecord('episodes', laterEpisode);

    await syncInTurn(phone, tablet);

    expect(tablet.diary.listRecords('episodes')).toMatchObject([{ id: laterEpisode.id }]);
  });

  it('retries a skipped document after the cursor has passed it', async () => {
    const { tablet, restoreDocument } = await createDevicesWithChangedDocument(TAMPERED);
    await syncInTurn(tablet);
    restoreDocument();

    await syncInTurn(tablet);

    expect(getNotes(tablet)).toBe('original');
    expect(getSyncAccount(tablet.diary).skippedDocuments).toEqual([]);
  });

  it('does not store a document of a newer schema version', async () => {
    const { tablet } = await createDevicesWithChangedDocument({
      schemaVersion: SCHEMA_VERSION + 1,
    });

    await syncInTurn(tablet);

    expect(getNotes(tablet)).toBeUndefined();
  });

  it('uploads the rest of a batch in which the server refuses one record', async () => {
    const { user, tablet } = await createDevicesWithChangedDocument({
      schemaVersion: SCHEMA_VERSION + 1,
    });
    saveNotes(tablet, 'refused');
    tablet.diary.saveRecord('dailyLogs', buildDailyLog());

    expect(await runSync(tablet)).toBe('refused');

    expect(user.documentById.size).toBe(2);
    expect(tablet.diary.syncQueue.listKeys()).toEqual([{ type: 'episodes', id: episode.id }]);
  });
});

describe('push', () => {
  it('keeps a record queued when it is edited during its upload', async () => {
    const { phone, tablet } = await createPairedDevices();
    saveNotes(phone, 'first');
    const { writeDocuments } = phone.client;
    jest.spyOn(phone.client, 'writeDocuments').mockImplementationOnce(async (...request) => {
      await writeDocuments(...request);
      saveNotes(phone, 'second');
    });

    await syncInTurn(phone, phone, tablet);

    expect(getNotes(tablet)).toBe('second');
  });

  it('resolves a conflict that arises between the pull and the push', async () => {
    const { phone, tablet } = await createPairedDevices();
    saveNotes(phone, 'earlier');
    tablet.services.clock.advanceBy(1000);
    saveNotes(tablet, 'later');
    const { writeDocuments } = phone.client;
    jest.spyOn(phone.client, 'writeDocuments').mockImplementationOnce(async (...request) => {
      await syncInTurn(tablet);
      await writeDocuments(...request);
    });

    await syncInTurn(phone);

    expect(getNotes(phone)).toBe('later');
  });

  it('times out a request and keeps its change queued', async () => {
    const { phone } = await createPairedDevices();
    saveNotes(phone, 'pending');
    jest.spyOn(phone.client, 'writeDocuments').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const run = runSync(phone);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await run).toBe('unavailable');
    expect(phone.diary.syncQueue.countKeys()).toBe(1);
  });

  it('stops after one batch when the server refuses every write', async () => {
    const phone = createDeviceOnServer(createTestServer(), {
      tier: 'pro',
      records: { episodes: buildEpisodes(2 * BATCH_SIZE) },
    });
    await turnOnSync(phone);
    const writeDocuments = jest.spyOn(phone.client, 'writeDocuments');
    writeDocuments.mockRejectedValue(new SyncError('refused'));

    await runSync(phone);

    expect(writeDocuments).toHaveBeenCalledTimes(BATCH_SIZE + 2);
  });

  it('reads only the changed record after a relaunch', async () => {
    const { server, phone } = await createPairedDevices({
      records: { episodes: buildEpisodes(100) },
    });
    server.clock.advanceBy(2 * MS_PER_MINUTE);
    await syncInTurn(phone);
    saveNotes(phone, 'changed');
    const getString = jest.spyOn(phone.services.storage, 'getString');

    await syncInTurn(relaunchDevice(phone));

    expect(getString.mock.calls.filter(([partition]) => partition === 'episodes')).toEqual([
      ['episodes', episode.id],
    ]);
  });

  it('reports a full disk as a storage failure', async () => {
    const { phone } = await createPairedDevices();
    phone.services.storage.failWritesAfter(0);

    expect(await runSync(phone)).toBe('storage');
  });

  it('sends no request while offline', async () => {
    const { phone } = await createPairedDevices();
    phone.services.connectivity.setOnline(false);
    const getClient = jest.spyOn(phone.services.syncBackend, 'getClient');

    await runSync(phone);

    expect(getClient).not.toHaveBeenCalled();
  });
});

describe('entitlement', () => {
  const TWO_YEARS_MS = 730 * MS_PER_DAY;

  it('gives Pro to a joined device without a purchase', async () => {
    const { tablet } = await createPairedDevices();

    expect(getTier(tablet)).toBe('pro');
  });

  it('downloads after the subscription has expired', async () => {
    const { server, phone, tablet } = await createPairedDevices();
    saveNotes(phone, 'before expiry');
    await syncInTurn(phone);
    server.clock.advanceBy(TWO_YEARS_MS);

    await syncInTurn(tablet);

    expect(getNotes(tablet)).toBe('before expiry');
  });

  it('keeps changes queued after the subscription has expired', async () => {
    const { server, tablet } = await createPairedDevices();
    server.clock.advanceBy(TWO_YEARS_MS);
    saveNotes(tablet, 'after expiry');

    await syncInTurn(tablet);

    expect(tablet.diary.syncQueue.countKeys()).toBe(1);
    expect(getSyncAccount(tablet.diary).uploadRestriction).toBe('expired');
  });

  it('submits the receipt after a renewal', async () => {
    const { server, user, phone } = await createPairedDevices();
    const firstExpiryMs = user.entitlement!.expiresAtMs;
    server.clock.advanceBy(365 * MS_PER_DAY);
    phone.diary.setDeviceValue(billingEntitlementValue, {
      isPro: true,
      productId: 'stillpoint.pro.yearly',
      expiresAt: '2029-03-17T09:41:00+01:00',
    });

    await syncInTurn(phone);

    expect(user.entitlement!.expiresAtMs).toBeGreaterThan(firstExpiryMs);
  });
});

it('turns sync off and keeps the diary when the keychain has lost the key', async () => {
  const { phone } = await createPairedDevices(withEpisode);
  await removeCredentials(phone.services.secureStorage);

  await runSync(phone);

  expect(isSyncEnabled(phone.diary)).toBe(false);
  expect(phone.diary.getDeviceValue(stopReasonValue)).toBe('keyMissing');
  expect(listAllRecords(phone)).toEqual([episode]);
});
