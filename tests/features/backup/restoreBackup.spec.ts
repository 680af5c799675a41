import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { lastBackupDateValue } from '~/features/backup/backupReminder';
import { createBackup } from '~/features/backup/createBackup';
import { getTier } from '~/features/entitlement/tier';

import { generateSampleDiary } from '../../../dev/sampleDiary/generateSampleDiary';
import { readStoredDiary, restoreText } from '../../support/backupFiles';
import { buildEpisode } from '../../support/builders';
import { createTestDevice, createTestRuntime } from '../../support/createTestDevice';
import { createPairedDevices, syncInTurn } from '../../support/syncDevices';

const VERSION_1_BACKUP = readFileSync('tests/fixtures/backup-v1.json', 'utf8');
const VERSION_1_RECORDS = JSON.parse(VERSION_1_BACKUP).records;

async function createBackupText(records) {
  return (await createBackup(createTestRuntime({ records }))).text;
}

function generateDiary(dayCount, seed = 1) {
  return generateSampleDiary(dayCount, createTestDevice().clock, seed);
}

const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
const userText = fc.string({
  unit: fc.oneof(codeUnit, fc.constantFrom('"', '\\', '\n', ']', ',', '😵')),
  minLength: 1,
  maxLength: 30,
});
const episodeArbitrary = fc
  .record({
    id: fc.uuid(),
    updatedAt: fc.maxSafeNat(),
    endAt: fc.constantFrom(null, '2027-03-12T03:00:00-08:00'),
    severity: fc.option(fc.integer({ min: 1, max: 10 })),
    symptoms: fc.array(userText),
    notes: userText,
  })
  .map(buildEpisode);
const diaryArbitrary = fc
  .record({
    dayCount: fc.integer({ min: 0, max: 70 }),
    seed: fc.nat(),
    episodes: fc.uniqueArray(episodeArbitrary, { selector: ({ id }) => id }),
    fixtureTypes: fc.subarray(Object.keys(VERSION_1_RECORDS)),
  })
  .map(({ dayCount, seed, episodes, fixtureTypes }) => ({
    ...generateDiary(dayCount, seed),
    ...Object.fromEntries(fixtureTypes.map((type) => [type, VERSION_1_RECORDS[type]])),
    episodes,
  }));

it('reproduces any diary from its backup', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async (records) => {
      const source = createTestRuntime({ records });
      const target = createTestRuntime();

      await restoreText(target, (await createBackup(source)).text);

      expect(readStoredDiary(target)).toEqual(readStoredDiary(source));
    }),
    { numRuns: 50 },
  );
});

it.each([
  ['as it was written', VERSION_1_BACKUP],
  ['with a byte-order mark', `\uFEFF${VERSION_1_BACKUP}`],
  ['with CRLF line ends', VERSION_1_BACKUP.replaceAll('\n', '\r\n')],
  ['indented and unescaped', JSON.stringify(JSON.parse(VERSION_1_BACKUP), null, '\t')],
])('restores a version 1 backup %s', async (_variant, text) => {
  const runtime = createTestRuntime();

  await restoreText(runtime, text);

  expect(readStoredDiary(runtime)).toMatchObject(VERSION_1_RECORDS);
});

it('edge case 14: keeps a later episode when a backup is restored twice', async () => {
  const runtime = createTestRuntime({ records: { episodes: [1, 2, 3].map(() => buildEpisode()) } });
  const { text } = await createBackup(runtime);
  runtime.diary.saveRecord('episodes', buildEpisode());

  await restoreText(runtime, text);
  await restoreText(runtime, text);

  expect(readStoredDiary(runtime).episodes).toHaveLength(4);
});

describe('after an episode in the backup was deleted', () => {
  const episode = buildEpisode({ notes: 'Deleted by mistake' });

  async function deleteAndRestore() {
    const runtime = createTestRuntime({ records: { episodes: [episode] } });
    const { text } = await createBackup(runtime);
    runtime.diary.deleteRecord('episodes', episode.id);
    const tombstone = runtime.diary.getEntry('episodes', episode.id);
    await restoreText(runtime, text);
    return { runtime, text, tombstone };
  }

  it('edge case 23: brings the episode back', async () => {
    const { runtime } = await deleteAndRestore();

    expect(readStoredDiary(runtime).episodes).toMatchObject([{ notes: 'Deleted by mistake' }]);
  });

  it('gives it an updatedAt that overrides the tombstone in sync', async () => {
    const { runtime, tombstone } = await deleteAndRestore();

    const { updatedAt } = runtime.diary.getEntry('episodes', episode.id);
    expect(updatedAt).toBeGreaterThan(tombstone.updatedAt);
  });

  it('writes nothing the second time', async () => {
    const { runtime, text } = await deleteAndRestore();

    expect(await restoreText(runtime, text)).toBe(0);
  });
});

it.each([
  ['older first', ['older', 'newer']],
  ['newer first', ['newer', 'older']],
])('keeps the later edit of two backups, restored %s', async (_order, versions) => {
  const runtime = createTestRuntime();

  for (const notes of versions) {
    const episode = buildEpisode({ id: 'same', notes, updatedAt: notes === 'older' ? 1 : 2 });
    await restoreText(runtime, await createBackupText({ episodes: [episode] }));
  }

  expect(readStoredDiary(runtime).episodes).toMatchObject([{ notes: 'newer' }]);
});

it('syncs restored records to a paired device', async () => {
  const { phone, tablet } = await createPairedDevices();

  await restoreText(phone, VERSION_1_BACKUP);
  await syncInTurn(phone, tablet);

  expect(readStoredDiary(tablet)).toMatchObject(VERSION_1_RECORDS);
});

it('does not transfer the entitlement', async () => {
  const { text } = await createBackup(createTestRuntime({ tier: 'pro' }));
  const runtime = createTestRuntime();

  await restoreText(runtime, text);

  expect(getTier(runtime)).toBe('free');
});

it('counts the file as the last backup of a diary that was empty', async () => {
  const runtime = createTestRuntime({ now: '2027-04-01T09:00:00+02:00' });

  await restoreText(runtime, VERSION_1_BACKUP);

  expect(runtime.diary.getDeviceValue(lastBackupDateValue)).toBe('2027-03-17');
});

it('does not count the file as a backup of entries that it lacks', async () => {
  const runtime = createTestRuntime({ records: { episodes: [buildEpisode()] } });

  await restoreText(runtime, VERSION_1_BACKUP);

  expect(runtime.diary.getDeviceValue(lastBackupDateValue)).toBeNull();
});

it('refuses a full disk before writing', async () => {
  const runtime = createTestRuntime({ flags: ['full-disk'] });

  await expect(restoreText(runtime, VERSION_1_BACKUP)).rejects.toMatchObject({
    userMessage: expect.stringContaining('enough free storage'),
  });
  expect(Object.values(readStoredDiary(runtime)).flat()).toEqual([]);
});

it('completes when it is run again after a failed write', async () => {
  const runtime = createTestRuntime();
  runtime.services.storage.failWritesAfter(6);
  await expect(restoreText(runtime, VERSION_1_BACKUP)).rejects.toMatchObject({
    userMessage: expect.stringContaining('restore again'),
  });
  runtime.services.storage.allowWrites();

  await restoreText(runtime, VERSION_1_BACKUP);

  expect(readStoredDiary(runtime)).toMatchObject(VERSION_1_RECORDS);
});

it('writes nothing after it is cancelled', async () => {
  const runtime = createTestRuntime();
  const controller = new AbortController();
  function cancelAndDeleteAll() {
    controller.abort();
    runtime.diary.clearAll();
  }

  const restoration = restoreText(runtime, VERSION_1_BACKUP, {
    signal: controller.signal,
    onProgress: cancelAndDeleteAll,
  });

  await expect(restoration).rejects.toThrow('aborted');
  expect(runtime.services.storage.listPartitions()).toEqual([]);
});

it('reports rising progress that ends at 1', async () => {
  const fractions = [];

  await restoreText(createTestRuntime(), await createBackupText(generateDiary(365)), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions[0]).toBeLessThan(0.2);
  expect(fractions.at(-1)).toBe(1);
});
