import { attempt } from 'es-toolkit/util';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from './FileService';

const EXPORT_DIRECTORY_NAME = 'exports';

/** expo-print writes here, and leaves a file behind when it is interrupted. */
const PRINT_DIRECTORY_NAME = 'Print';

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

async function readPickedText(file: File): Promise<string> {
  try {
    return await file.text();
  } finally {
    // iOS returns a temporary copy, which must not outlive Delete all. Android returns the original.
    if (Platform.OS === 'ios') attempt(() => file.delete());
  }
}

export const systemFileService: FileService = {
  async writeTextFile(fileName, text) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  async writePdfFile(fileName, html, { width, height, margin }) {
    // iOS takes page margins from the `margins` option, and Android from CSS.
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? html : `${html}<style>@page { margin: ${margin}pt }</style>`,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async pickFile() {
    // No MIME filter: mail and storage apps label JSON files inconsistently.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { sizeBytes: file.size, readText: () => readPickedText(file) };
  },

  getAvailableBytes: () => Paths.availableDiskSpace,

  deleteExportedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
