import { maxBy } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_MINUTE } from '~/domain/calendarDate';
import { runSync } from '~/features/sync/runSync';
import { SyncError } from '~/services/sync/SyncError';
import type { RecordEntry } from '~/state/recordRepository';

import { buildDailyLog, buildEpisode } from '../../support/builders';
import {
  createDeviceOnServer,
  createTestServer,
  pairDevices,
  relaunchDevice,
  syncInTurn,
  type SyncDevice,
} from '../../support/syncDevices';

const RUN_COUNT = 500;
const DEVICE_TIERS = ['pro', 'free', 'free'] as const;

const RECORD_KEYS = [
  { type: 'episodes', id: 'first' },
  { type: 'episodes', id: 'second' },
  { type: 'dailyLogs', id: '2026-12-31' },
  { type: 'dailyLogs', id: '2027-01-01' },
] as const;

const deviceIndex = fc.nat(DEVICE_TIERS.length - 1);
const key = fc.constantFrom(...RECORD_KEYS);
/** The process dies after this many storage writes. */
const createDeathArbitrary = (maxWriteCount) => fc.option(fc.nat(maxWriteCount), { freq: 2 });

const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constantFrom('edit' as const, 'edit' as const, 'delete' as const),
    deviceIndex,
    key,
    writeCountBeforeDeath: createDeathArbitrary(5),
  }),
  fc.record({
    kind: fc.constant('sync' as const),
    deviceIndex,
    outage: fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse', 'failedPull'),
    writeCountBeforeDeath: createDeathArbitrary(30),
  }),
  fc.record({
    kind: fc.constant('skewClock' as const),
    deviceIndex,
    skewMs: fc.integer({ min: -MS_PER_DAY, max: MS_PER_DAY }),
  }),
  fc.record({ kind: fc.constant('wait' as const), durationMs: fc.nat(5 * MS_PER_MINUTE) }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** `value` makes each write's content distinct. */
function changeRecord({ diary }: SyncDevice, kind, { type, id }, value: number) {
  if (kind === 'delete') diary.deleteRecord(type, id);
  else if (type === 'episodes') diary.saveRecord(type, buildEpisode({ id, notes: `${value}` }));
  else diary.saveRecord(type, buildDailyLog({ date: id, caffeineMg: value }));
}

async function syncDuringOutage(device: SyncDevice, outage) {
  const { client } = device;
  const originalRequests = { ...client };
  const rejectRequest = () => Promise.reject(new SyncError('unavailable'));
  const failingRequests = {
    lostRequest: { writeDocuments: rejectRequest },
    lostResponse: {
      writeDocuments: (userId, documents) =>
        originalRequests.writeDocuments(userId, documents).then(rejectRequest),
    },
    failedPull: {
      listDocuments: (userId, type, sinceMs) =>
        type === 'dailyLogs'
          ? rejectRequest()
          : originalRequests.listDocuments(userId, type, sinceMs),
    },
  };
  Object.assign(client, failingRequests[outage]);
  await runSync(device);
  Object.assign(client, originalRequests);
}

/** Applies `steps` to three paired devices. Returns them, and every write that was acknowledged. */
async function runSteps(steps: Step[]) {
  const server = createTestServer();
  const devices = DEVICE_TIERS.map((tier) => createDeviceOnServer(server, { tier }));
  await pairDevices(devices[0]!, ...devices.slice(1));
  const writes: (RecordEntry & { id: string })[] = [];

  for (const [stepIndex, step] of steps.entries()) {
    if (step.kind === 'wait') {
      server.clock.advanceBy(step.durationMs);
      for (const { services } of devices) services.clock.advanceBy(step.durationMs);
      continue;
    }
    const device = devices[step.deviceIndex]!;
    const { clock, storage } = device.services;
    if (step.kind === 'skewClock') {
      clock.advanceBy(step.skewMs);
      continue;
    }
    storage.failWritesAfter(step.writeCountBeforeDeath ?? Infinity);
    if (step.kind === 'sync') {
      await syncDuringOutage(device, step.outage);
    } else {
      const [error] = attempt(() => changeRecord(device, step.kind, step.key, stepIndex));
      const { type, id } = step.key;
      if (!error) writes.push({ id, ...device.diary.getEntry(type, id)! });
    }
    storage.allowWrites();
    if (step.writeCountBeforeDeath !== null) devices[step.deviceIndex] = relaunchDevice(device);
  }
  return { devices, writes };
}

it('converges on the last write of every record on three devices', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const { devices, writes } = await runSteps(steps);

      await syncInTurn(...devices, ...devices);

      for (const { type, id } of RECORD_KEYS) {
        const [entry, ...otherEntries] = devices.map((device) =>
          relaunchDevice(device).diary.getEntry(type, id),
        );
        const recordWrites = writes.filter((write) => write.id === id);
        const lastUpdatedAt = maxBy(recordWrites, (write) => write.updatedAt)?.updatedAt;
        const lastRecords = recordWrites
          .filter((write) => write.updatedAt === lastUpdatedAt)
          .map((write) => write.record);
        expect(otherEntries).toEqual([entry, entry]);
        expect(entry?.updatedAt).toBe(lastUpdatedAt);
        if (entry) expect(lastRecords).toContainEqual(entry.record);
      }
    }),
    { numRuns: RUN_COUNT },
  );
}, 600_000);
