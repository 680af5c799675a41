import type { FileService, PageLayout } from '~/services/files/FileService';
import { yieldToEventLoop, type TaskOptions } from '~/state/batchRunner';

import { explainFailure } from './tasks/TaskError';

export type ExportDocument =
  | { fileName: string; mimeType: 'text/csv' | 'application/json'; text: string }
  | { fileName: string; mimeType: 'application/pdf'; html: string; page: PageLayout };

/** Writes `document` to the cache and opens the share sheet. Resolves when the sheet closes. */
export async function shareDocument(
  fileService: FileService,
  document: ExportDocument,
  options: TaskOptions = {},
): Promise<void> {
  await yieldToEventLoop(options);
  const uri = await explainFailure('exporting.errors.writeFailed', () =>
    document.mimeType === 'application/pdf'
      ? fileService.writePdfFile(document.fileName, document.html, document.page)
      : fileService.writeTextFile(document.fileName, document.text),
  );
  if (options.signal?.aborted) {
    // Printing cannot be interrupted, and its file must not outlive a Delete all that followed.
    fileService.deleteExportedFiles();
  }
  await yieldToEventLoop(options);
  options.onProgress?.(1);
  await explainFailure('exporting.errors.shareFailed', () =>
    fileService.shareFile(uri, document.mimeType),
  );
}
