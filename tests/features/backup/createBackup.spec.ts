import { createBackup } from '~/features/backup/createBackup';

import { buildEpisode } from '../../support/builders';
import { createTestRuntime } from '../../support/createTestDevice';

it('names the file after the current date', async () => {
  const { fileName } = await createBackup(createTestRuntime());

  expect(fileName).toBe('Stillpoint-backup-2027-03-17.json');
});

it('holds no trace of a deleted record', async () => {
  const runtime = createTestRuntime({ records: { episodes: [buildEpisode({ id: 'deleted' })] } });
  runtime.diary.deleteRecord('episodes', 'deleted');

  const { text } = await createBackup(runtime);

  expect(JSON.parse(text).records.episodes).toEqual([]);
});

it('escapes characters outside ASCII', async () => {
  const episodes = [buildEpisode({ notes: 'Ménière' })];

  const { text } = await createBackup(createTestRuntime({ records: { episodes } }));

  expect(text).toContain('M\\u00e9ni\\u00e8re');
});
