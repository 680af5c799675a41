import { shareDocument } from '~/features/export/shareDocument';

import { createTestDevice } from '../../support/createTestDevice';

it('removes and does not share a file that was written after a cancellation', async () => {
  const { fileService } = createTestDevice();
  const controller = new AbortController();
  function writeTextFile(fileName, text) {
    controller.abort();
    return fileService.writeTextFile(fileName, text);
  }

  const sharing = shareDocument(
    { ...fileService, writeTextFile },
    { fileName: 'diary.csv', mimeType: 'text/csv', text: '' },
    { signal: controller.signal },
  );

  await expect(sharing).rejects.toThrow('aborted');
  expect(fileService.exportedFiles.size).toBe(0);
  expect(fileService.sharedFiles).toEqual([]);
});
