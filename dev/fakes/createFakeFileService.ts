import type { FileService, PageLayout } from '~/services/files/FileService';

import type { FakeOptions } from './FakeOptions';

export interface FakeFile {
  name: string;
  /** The HTML source for a PDF. */
  text: string;
  page?: PageLayout;
}

export interface FakeFileService extends FileService {
  /** The files in the cache, by URI. */
  exportedFiles: Map<string, FakeFile>;
  sharedFiles: FakeFile[];
  /** Sets the file that the picker returns. By default it returns the last shared file. */
  setPickedFile(text: string): void;
}

/** Reads the flags `full-disk`, `share-failure`, `stalled-print` and `truncated-file`. */
export function createFakeFileService({ flags }: FakeOptions): FakeFileService {
  const exportedFiles = new Map<string, FakeFile>();
  const sharedFiles: FakeFile[] = [];
  const isDiskFull = flags.includes('full-disk');
  let pickedText: string | undefined;

  async function writeFile(file: FakeFile): Promise<string> {
    if (isDiskFull) throw new Error('ENOSPC: no space left on device');
    const uri = `file:///cache/exports/${file.name}`;
    exportedFiles.set(uri, file);
    return uri;
  }

  return {
    writeTextFile: (name, text) => writeFile({ name, text }),
    writePdfFile: (name, text, page) =>
      flags.includes('stalled-print') ? new Promise(() => {}) : writeFile({ name, text, page }),
    async shareFile(uri) {
      const file = exportedFiles.get(uri);
      if (!file || flags.includes('share-failure')) throw new Error(`Failed to share ${uri}`);
      sharedFiles.push(file);
    },
    async pickFile() {
      const text = pickedText ?? sharedFiles.at(-1)?.text;
      if (text === undefined) return null;
      const sizeBytes = flags.includes('truncated-file') ? text.length - 10 : text.length;
      return { sizeBytes, readText: async () => text.slice(0, sizeBytes) };
    },
    getAvailableBytes: () => (isDiskFull ? 0 : Infinity),
    deleteExportedFiles: () => exportedFiles.clear(),
    exportedFiles,
    sharedFiles,
    setPickedFile(text) {
      pickedText = text;
    },
  };
}
