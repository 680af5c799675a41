import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';

import { instantSchema } from '~/domain/instant';
import { getCompiledSchema } from '~/domain/records/getCompiledSchema';
import {
  RECORD_TYPES,
  SCHEMA_VERSION,
  type DiaryRecord,
  type DiaryRecords,
  type RecordType,
} from '~/domain/records/recordTypes';
import { explainFailure, TaskError } from '~/features/export/tasks/TaskError';
import { getText } from '~/i18n/getText';
import type { PickedFile } from '~/services/files/FileService';
import { createBatchRunner, type TaskOptions } from '~/state/batchRunner';

import { BACKUP_FORMAT, type Backup } from './backupFormat';

const MAX_BACKUP_MEGABYTES = 100;
const BYTES_PER_MEGABYTE = 1_000_000;

/** The fields that every version keeps. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.unknown() });

/** Records are validated afterwards, in batches. */
const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: instantSchema,
  records: z.record(z.enum(RECORD_TYPES), z.custom<unknown[]>(Array.isArray)),
});

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') throw new TaskError('backup.errors.emptyFile');
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isBackup = json.includes(`"${BACKUP_FORMAT}"`);
    throw new TaskError(isBackup ? 'backup.errors.truncated' : 'backup.errors.foreign', { cause });
  }
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content);
  if (!header.success) throw new TaskError('backup.errors.foreign', { cause: header.error });
  if (Number(header.data.schemaVersion) > SCHEMA_VERSION) {
    throw new TaskError('backup.errors.newerVersion');
  }
  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) throw new TaskError('backup.errors.damaged', { cause: envelope.error });
  return envelope.data;
}

function parseRecord<T extends RecordType>(
  type: T,
  candidate: unknown,
  candidates: readonly unknown[],
): DiaryRecord<T> {
  const result = getCompiledSchema(type).safeParse(candidate);
  if (result.success) return result.data;
  throw new TaskError('backup.errors.invalidRecord', {
    values: {
      position: candidates.indexOf(candidate) + 1,
      type: getText(`exporting.recordTypes.${type as RecordType}`),
    },
    cause: result.error,
  });
}

/** Reads and validates all of `file` without writing. Rejects with a `TaskError` for a bad file. */
export async function readBackup(file: PickedFile, options: TaskOptions = {}): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new TaskError('backup.errors.oversized', { values: { max: MAX_BACKUP_MEGABYTES } });
  }
  const text = await explainFailure('backup.errors.unreadable', file.readText);
  const envelope = parseEnvelope(text);
  const runner = createBatchRunner(
    sumBy(RECORD_TYPES, (type) => envelope.records[type].length),
    options,
  );

  const recordsByType: [RecordType, DiaryRecord[]][] = [];
  for (const type of RECORD_TYPES) {
    const candidates = envelope.records[type];
    const parseCandidate = (candidate: unknown) => parseRecord(type, candidate, candidates);
    recordsByType.push([type, await runner.mapItems(candidates, parseCandidate)]);
  }
  const records = Object.fromEntries(recordsByType) as unknown as DiaryRecords;
  return { createdAt: envelope.createdAt, records, sizeBytes: file.sizeBytes };
}
