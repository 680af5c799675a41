import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { readBackup } from '~/features/backup/readBackup';

import { createPickedFile } from '../../support/backupFiles';

const BACKUP_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

function editBackup(edit) {
  const content = JSON.parse(BACKUP_TEXT);
  edit(content);
  return JSON.stringify(content);
}

function expectRefusal(file, cause) {
  return expect(readBackup(file)).rejects.toMatchObject({
    userMessage: expect.stringContaining(cause),
  });
}

it.each([
  ['an empty file', '', 'is empty'],
  ['a CSV file', 'Episodes\r\nStart,End\r\n', 'isn’t a Stillpoint backup'],
  ['another app’s JSON', '{"version":1,"records":{}}', 'isn’t a Stillpoint backup'],
  ['JSON null', 'null', 'isn’t a Stillpoint backup'],
  ['a newer version', '{"format":"stillpoint-backup","schemaVersion":2}', 'newer version'],
  ['a missing record type', editBackup(({ records }) => delete records.episodes), 'is missing'],
  ['an unknown record type', editBackup(({ records }) => (records.entitlement = [])), 'changed'],
  [
    'an invalid record',
    editBackup(({ records }) => (records.episodes[1].severity = 11)),
    'entry 2 of “Episodes”',
  ],
])('names the cause for %s', async (_description, text, cause) => {
  await expectRefusal(createPickedFile(text), cause);
});

it('reports a truncation at any point after the format marker', async () => {
  const lengths = fc.integer({ min: BACKUP_TEXT.indexOf(','), max: BACKUP_TEXT.lastIndexOf('}') });

  await fc.assert(
    fc.asyncProperty(lengths, (length) =>
      expectRefusal(createPickedFile(BACKUP_TEXT.slice(0, length)), 'cut off'),
    ),
  );
});

it('refuses an oversized file without reading it', async () => {
  const file = { sizeBytes: 100_000_001, readText: jest.fn() };

  await expectRefusal(file, 'over 100 MB');

  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const file = { sizeBytes: 1, readText: () => Promise.reject(new Error('EIO')) };

  await expectRefusal(file, 'couldn’t be opened');
});
