import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

import { isDateInRange, type DateRange } from '~/domain/calendarDate';
import { getCompiledSchema } from '~/domain/records/getCompiledSchema';
import {
  getIdDate,
  isDatedRecordType,
  SCHEMA_VERSION,
  type DiaryRecord,
  type RecordType,
} from '~/domain/records/recordTypes';
import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

import { createRecentEpisodeIndex } from './recentEpisodeIndex';
import { createSyncQueue } from './syncQueue';

const META_PARTITION = 'meta';
const SCHEMA_VERSION_KEY = 'schemaVersion';
const INVALID_PARTITION = 'invalid';

/** The stored value of one record. It is queued for sync while the two timestamps differ. */
export interface RecordEntry<T extends RecordType = RecordType> {
  updatedAt: number;
  syncedUpdatedAt: number | null;
  /** Null for a tombstone. */
  record: DiaryRecord<T> | null;
}

export function isEntryQueued({ updatedAt, syncedUpdatedAt }: RecordEntry): boolean {
  return updatedAt !== syncedUpdatedAt;
}

const envelopeSchema = z.compile(
  z.object({
    updatedAt: z.int(),
    syncedUpdatedAt: z.int().nullable(),
    record: z.unknown(),
  }),
);

/** A dated type has one partition a year, so a range load costs the same in a diary of any age. */
function getPartition(type: RecordType, id: string): string {
  return isDatedRecordType(type) ? `${type}.${id.slice(0, 4)}` : type;
}

function parseEntry<T extends RecordType>(type: T, json: string): RecordEntry<T> {
  const { updatedAt, syncedUpdatedAt, record } = envelopeSchema.parse(JSON.parse(json));
  return {
    updatedAt,
    syncedUpdatedAt,
    record: record === null ? null : getCompiledSchema(type).parse(record),
  };
}

/** Reads and writes record entries, one storage key each, and validates every read. */
export function createRecordRepository(storage: KeyValueStorage) {
  const syncQueue = createSyncQueue(storage);
  const recentEpisodeIndex = createRecentEpisodeIndex(storage);

  function readSchemaVersion(): number | undefined {
    const storedVersion = storage.getString(META_PARTITION, SCHEMA_VERSION_KEY);
    return storedVersion === undefined ? undefined : Number(storedVersion);
  }

  function isFromNewerVersion(): boolean {
    return (readSchemaVersion() ?? SCHEMA_VERSION) > SCHEMA_VERSION;
  }

  /** Returns undefined for a missing or invalid entry. An invalid one is copied aside unchanged. */
  function readEntry<T extends RecordType>(type: T, id: string): RecordEntry<T> | undefined {
    const json = storage.getString(getPartition(type, id), id);
    if (json === undefined) return undefined;
    try {
      return parseEntry(type, json);
    } catch {
      // A full disk must not prevent reading. The original stays, so a later read retries the copy.
      attempt(() => storage.setString(INVALID_PARTITION, `${type}/${id}`, json));
      return undefined;
    }
  }

  function writeEntry<T extends RecordType>(type: T, id: string, entry: RecordEntry<T>): void {
    const schemaVersion = readSchemaVersion();
    if (schemaVersion === undefined) {
      storage.setString(META_PARTITION, SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    } else if (schemaVersion > SCHEMA_VERSION) {
      throw new Error(`Stored schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}`);
    }
    if (type === 'episodes') recentEpisodeIndex.addId(id);
    if (isEntryQueued(entry)) syncQueue.addKey({ type, id });
    storage.setString(getPartition(type, id), id, JSON.stringify(entry));
    if (!isEntryQueued(entry)) syncQueue.removeKey({ type, id });
  }

  /** Returns the sorted ids of `type`, tombstones included. `range` applies to dated types. */
  function listIds(type: RecordType, range?: DateRange): string[] {
    if (!isDatedRecordType(type)) return storage.listKeys(type).sort();
    const firstPartition = getPartition(type, range?.from ?? '0000');
    const lastPartition = getPartition(type, range?.to ?? '9999');
    const ids = storage
      .listPartitions()
      .filter((partition) => partition >= firstPartition && partition <= lastPartition)
      .flatMap((partition) => storage.listKeys(partition));
    return (range ? ids.filter((id) => isDateInRange(getIdDate(id), range)) : ids).sort();
  }

  function countInvalidRecords(): number {
    return storage.listKeys(INVALID_PARTITION).length;
  }

  return {
    isFromNewerVersion,
    readEntry,
    writeEntry,
    listIds,
    countInvalidRecords,
    syncQueue,
    recentEpisodeIndex,
  };
}
