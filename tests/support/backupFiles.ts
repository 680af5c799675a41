import { RECORD_TYPES } from '~/domain/records/recordTypes';
import { readBackup } from '~/features/backup/readBackup';
import { restoreBackup } from '~/features/backup/restoreBackup';
import type { PickedFile } from '~/services/files/FileService';
import type { TaskOptions } from '~/state/batchRunner';
import { createRuntime, type Runtime } from '~/state/runtime';

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: text.length, readText: async () => text };
}

export async function restoreText(runtime: Runtime, text: string, options?: TaskOptions) {
  return restoreBackup(runtime, await readBackup(createPickedFile(text)), options);
}

/** Reads every record from storage, as a new process would. */
export function readStoredDiary({ services }: Runtime) {
  const { diary } = createRuntime(services);
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, diary.listRecords(type)]));
}
