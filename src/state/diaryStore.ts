import { createStore } from 'zustand/vanilla';

import type { DateRange } from '~/domain/calendarDate';
import {
  RECORD_SCHEMAS,
  type DatedRecordType,
  type DiaryRecord,
  type RecordDraft,
  type RecordType,
} from '~/domain/records/recordTypes';
import type { Clock } from '~/services/clock/Clock';
import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

import { readDeviceValue, writeDeviceValue, type DeviceValue } from './deviceValue';
import { createRecordRepository, type RecordEntry } from './recordRepository';

interface RecordCache<T extends RecordType> {
  entryById: Map<string, RecordEntry<T> | undefined>;
  /** Query results, which keep their identity until a record of the type changes. */
  recordsByRange: Map<string, readonly DiaryRecord<T>[]>;
}

export type DiaryStore = ReturnType<typeof createDiaryStore>;

/**
 * The app's only access to stored data. Reads load on demand and are cached. A write reaches
 * storage before the cache and the subscribers, and throws when it fails.
 */
export function createDiaryStore(storage: KeyValueStorage, clock: Clock) {
  const repository = createRecordRepository(storage);
  const recordCaches = new Map<RecordType, unknown>();
  const deviceValueCache = new Map<string, unknown>();
  /** Notifies subscribers. `revision` increases with every change. */
  const changes = createStore(() => ({ revision: 0 }));

  function publishChange(): void {
    changes.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getCache<T extends RecordType>(type: T): RecordCache<T> {
    if (!recordCaches.has(type)) {
      recordCaches.set(type, { entryById: new Map(), recordsByRange: new Map() });
    }
    return recordCaches.get(type) as RecordCache<T>;
  }

  function getEntry<T extends RecordType>(type: T, id: string): RecordEntry<T> | undefined {
    const { entryById } = getCache(type);
    if (!entryById.has(id)) entryById.set(id, repository.readEntry(type, id));
    return entryById.get(id);
  }

  function getRecord<T extends RecordType>(type: T, id: string): DiaryRecord<T> | undefined {
    return getEntry(type, id)?.record ?? undefined;
  }

  /** Returns records in id order, which is date order for a dated type. */
  function listRecords<T extends RecordType>(
    type: T,
    range?: T extends DatedRecordType ? DateRange : never,
  ): readonly DiaryRecord<T>[] {
    const { recordsByRange } = getCache(type);
    const rangeKey = range ? `${range.from}/${range.to}` : 'all';
    const records =
      recordsByRange.get(rangeKey) ??
      repository
        .listIds(type, range)
        .map((id) => getRecord(type, id))
        .filter((record) => record !== undefined);
    recordsByRange.set(rangeKey, records);
    return records;
  }

  /** Returns episodes that include every open one and those that ended last, in no order. */
  function listRecentEpisodes(): readonly DiaryRecord<'episodes'>[] {
    const { recordsByRange } = getCache('episodes');
    const episodes =
      recordsByRange.get('recent') ??
      repository.recentEpisodeIndex.listRecentEpisodes({
        getEpisode: (id) => getRecord('episodes', id),
        listAllEpisodes: () => listRecords('episodes'),
      });
    recordsByRange.set('recent', episodes);
    return episodes;
  }

  /** Stores entries exactly as given, and notifies subscribers once. */
  function writeEntries<T extends RecordType>(
    type: T,
    entries: Iterable<readonly [id: string, entry: RecordEntry<T>]>,
  ): void {
    const { entryById, recordsByRange } = getCache(type);
    try {
      for (const [id, entry] of entries) {
        repository.writeEntry(type, id, entry);
        entryById.set(id, entry);
      }
    } finally {
      recordsByRange.clear();
      publishChange();
    }
  }

  /** Stores which version the server holds. The record is unchanged, so nothing is published. */
  function setSyncedUpdatedAt(type: RecordType, id: string, syncedUpdatedAt: number | null): void {
    const previousEntry = getEntry(type, id);
    if (!previousEntry) return;
    const entry = { ...previousEntry, syncedUpdatedAt };
    repository.writeEntry(type, id, entry);
    getCache(type).entryById.set(id, entry);
  }

  /** `updatedAt` exceeds its previous value even if the clock was set back. */
  function createLocalEntry<T extends RecordType>(
    type: T,
    id: string,
    record: DiaryRecord<T> | null,
  ): RecordEntry<T> {
    const previousEntry = getEntry(type, id);
    const updatedAt = Math.max(clock.getNowMs(), (previousEntry?.updatedAt ?? 0) + 1);
    return {
      updatedAt,
      syncedUpdatedAt: previousEntry?.syncedUpdatedAt ?? null,
      record: record && { ...record, updatedAt },
    };
  }

  /** Saves records that already passed their schema, each with a new `updatedAt`. */
  function saveValidatedRecords<T extends RecordType>(
    type: T,
    records: readonly DiaryRecord<T>[],
  ): void {
    writeEntries(
      type,
      records.map((record) => [record.id, createLocalEntry(type, record.id, record)] as const),
    );
  }

  /** Validates `draft`, then creates or replaces the record with its id. */
  function saveRecord<T extends RecordType>(type: T, draft: RecordDraft<T>): void {
    saveValidatedRecords(type, [RECORD_SCHEMAS[type].parse({ ...draft, updatedAt: 0 })]);
  }

  /** Replaces the record with a tombstone. */
  function deleteRecord(type: RecordType, id: string): void {
    writeEntries(type, [[id, createLocalEntry(type, id, null)]]);
  }

  function getDeviceValue<T>(definition: DeviceValue<T>): T {
    if (!deviceValueCache.has(definition.key)) {
      deviceValueCache.set(definition.key, readDeviceValue(storage, definition));
    }
    return deviceValueCache.get(definition.key) as T;
  }

  function setDeviceValue<T>(definition: DeviceValue<T>, value: NoInfer<T>): void {
    writeDeviceValue(storage, definition, value);
    deviceValueCache.set(definition.key, value);
    publishChange();
  }

  /** Removes every record, tombstone, invalid record and device value. */
  function clearAll(): void {
    try {
      storage.clearAll();
    } finally {
      recordCaches.clear();
      deviceValueCache.clear();
      publishChange();
    }
  }

  return {
    changes,
    getRecord,
    listRecords,
    listRecentEpisodes,
    saveRecord,
    saveValidatedRecords,
    deleteRecord,
    getDeviceValue,
    setDeviceValue,
    clearAll,
    getEntry,
    writeEntries,
    setSyncedUpdatedAt,
    syncQueue: repository.syncQueue,
    listIds: repository.listIds,
    countInvalidRecords: repository.countInvalidRecords,
    isFromNewerVersion: repository.isFromNewerVersion,
  };
}
