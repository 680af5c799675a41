import { MS_PER_DAY } from '~/domain/calendarDate';
import { RECORD_TYPES } from '~/domain/records/recordTypes';
import { createRuntime } from '~/state/runtime';

import storageV1 from '../fixtures/storage-v1.json';
import { buildDailyLog, buildEpisode } from '../support/builders';
import {
  createTestDevice,
  createTestRuntime,
  readStoredRecords,
} from '../support/createTestDevice';

const episode = buildEpisode();
const CORRUPT_JSON = '{"updatedAt":';

it('makes a saved record readable by the next process', () => {
  const { diary, services } = createTestRuntime();

  diary.saveRecord('episodes', episode);

  expect(readStoredRecords(services, 'episodes')).toEqual([
    { ...episode, updatedAt: services.clock.getNowMs() },
  ]);
});

it('rejects a record that fails its schema', () => {
  const { diary } = createTestRuntime();

  expect(() => diary.saveRecord('episodes', { ...episode, severity: 11 })).toThrow(/severity/);
});

it('does not show a record whose write failed', () => {
  const { diary, services } = createTestRuntime();
  services.storage.failWritesAfter(0);

  expect(() => diary.saveRecord('episodes', episode)).toThrow(/ENOSPC/);
  expect(diary.listRecords('episodes')).toEqual([]);
});

it('increases updatedAt when the clock was set back', () => {
  const { diary, services } = createTestRuntime();
  const firstSaveMs = services.clock.getNowMs();
  diary.saveRecord('episodes', episode);
  services.clock.advanceBy(-MS_PER_DAY);

  diary.saveRecord('episodes', episode);

  expect(diary.getRecord('episodes', episode.id)?.updatedAt).toBe(firstSaveMs + 1);
});

it('leaves a tombstone without content', () => {
  const { diary, services } = createTestRuntime({ records: { episodes: [episode] } });

  diary.deleteRecord('episodes', episode.id);

  expect(JSON.parse(services.storage.getString('episodes', episode.id)!)).toEqual({
    updatedAt: services.clock.getNowMs(),
    syncedUpdatedAt: null,
    record: null,
  });
});

describe('a range load', () => {
  const dailyLogs = ['2025-06-01', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'].map(
    (date) => buildDailyLog({ date }),
  );
  const range = { from: '2026-12-31', to: '2027-01-01' };

  it('includes both ends across a year boundary', () => {
    const { diary } = createTestRuntime({ records: { dailyLogs } });

    expect(diary.listRecords('dailyLogs', range).map(({ date }) => date)).toEqual([
      range.from,
      range.to,
    ]);
  });

  it('reads no record outside the range', () => {
    const { diary, services } = createTestRuntime({ records: { dailyLogs } });
    const getString = jest.spyOn(services.storage, 'getString');

    diary.listRecords('dailyLogs', range);

    expect(getString).toHaveBeenCalledTimes(2);
  });
});

describe('an invalid record', () => {
  function createCorruptRuntime() {
    const runtime = createTestRuntime({ records: { episodes: [episode] } });
    runtime.services.storage.setString('episodes', 'corrupt', CORRUPT_JSON);
    return runtime;
  }

  it('does not stop the others from loading', () => {
    expect(createCorruptRuntime().diary.listRecords('episodes')).toEqual([episode]);
  });

  it('does not stop the others from loading when the disk is full', () => {
    const { diary, services } = createCorruptRuntime();
    services.storage.failWritesAfter(0);

    expect(diary.listRecords('episodes')).toEqual([episode]);
  });

  it('is kept unchanged when its key is overwritten', () => {
    const { diary, services } = createCorruptRuntime();

    diary.saveRecord('episodes', { ...episode, id: 'corrupt' });

    expect(services.storage.getString('invalid', 'episodes/corrupt')).toBe(CORRUPT_JSON);
  });
});

it('never writes over data from a newer schema version', () => {
  const { diary, services } = createTestRuntime();
  services.storage.setString('meta', 'schemaVersion', '2');

  expect(() => diary.saveRecord('episodes', episode)).toThrow(/schemaVersion 2/);
});

describe('storage of schema version 1', () => {
  const partitions: Record<string, Record<string, string>> = storageV1;

  it.each(RECORD_TYPES)('loads its %s whole', (type) => {
    const device = createTestDevice();
    const expectedRecords = [];
    for (const [partition, values] of Object.entries(partitions)) {
      for (const [key, json] of Object.entries(values)) {
        device.storage.setString(partition, key, json);
        if (partition.split('.')[0] === type) expectedRecords.push(JSON.parse(json).record);
      }
    }

    const records = createRuntime(device).diary.listRecords(type);

    expect(records).not.toHaveLength(0);
    expect(records).toEqual(expectedRecords.filter((record) => record !== null));
  });
});
