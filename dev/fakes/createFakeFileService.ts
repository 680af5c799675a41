import type { FileService } from '~/services/files/FileService';

import type { FakeOptions } from './FakeOptions';

export function createFakeFileService(_options: FakeOptions): FileService {
  return { deleteExportedFiles() {} };
}
