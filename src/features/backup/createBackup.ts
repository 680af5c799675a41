import { sumBy } from 'es-toolkit/math';

import { getInstantDate } from '~/domain/instant';
import { RECORD_TYPES, SCHEMA_VERSION } from '~/domain/records/recordTypes';
import type { ExportDocument } from '~/features/export/shareDocument';
import { getText } from '~/i18n/getText';
import { getCurrentInstant } from '~/services/clock/Clock';
import { createBatchRunner, type TaskOptions } from '~/state/batchRunner';
import { readRecords } from '~/state/readRecords';
import type { Runtime } from '~/state/runtime';

import { BACKUP_FORMAT } from './backupFormat';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** ASCII stays intact when an editor or a mail client saves the file in another code page. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Serializes every record. The JSON is assembled from batches, because one `JSON.stringify` call on
 * a large diary blocks the UI. Device values, such as the entitlement, are never included.
 */
export async function createBackup({ diary, services }: Runtime, options: TaskOptions = {}) {
  const createdAt = getCurrentInstant(services.clock);
  const idLists = RECORD_TYPES.map((type) => ({ type, ids: diary.listIds(type) }));
  const runner = createBatchRunner(
    sumBy(idLists, ({ ids }) => ids.length),
    options,
  );

  const members: string[] = [];
  for (const { type, ids } of idLists) {
    const batches = await runner.mapBatches(ids, (batch) =>
      stringifyAsAscii(readRecords(diary, type, batch)).slice(1, -1),
    );
    members.push(`"${type}":[${batches.filter(Boolean).join(',')}]`);
  }

  const header = `"format":"${BACKUP_FORMAT}","schemaVersion":${SCHEMA_VERSION},"createdAt":"${createdAt}"`;
  return {
    fileName: getText('backup.fileName', { date: getInstantDate(createdAt) }),
    mimeType: 'application/json',
    text: `{${header},"records":{\n${members.join(',\n')}\n}}\n`,
  } satisfies ExportDocument;
}
