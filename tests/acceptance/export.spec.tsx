import { screen } from '@testing-library/react-native';

import { createBackup } from '~/features/backup/createBackup';

import { buildDailyLog, buildEarCheck, buildEpisode } from '../support/builders';
import { createTestRuntime, readStoredRecords } from '../support/createTestDevice';
import {
  launchApp,
  openTab,
  pickDateOrTime,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { createPairedDevices } from '../support/syncDevices';

/** Too recent for a milestone to open at launch. */
const RECENT_START_AT = '2027-03-14T08:00:00+01:00';

const RECORDS = {
  episodes: [buildEpisode({ startAt: RECENT_START_AT, notes: 'On the train' })],
  earChecks: [buildEarCheck()],
};

/** Built before the fake timers start, since it yields through timers. */
let backupText: string;

beforeAll(async () => {
  backupText = (await createBackup(createTestRuntime({ records: RECORDS }))).text;
});

async function openExport(options = {}) {
  const device = await renderApp({ records: RECORDS, ...options });
  await openTab('More');
  await pressControl(/Export for your clinician/);
  return device;
}

async function openBackup(options = {}) {
  const device = await renderApp(options);
  await openTab('More');
  await pressControl(/Settings/);
  await pressControl(/Back up or restore/);
  return device;
}

describe('export', () => {
  it('check 11: a paid user shares a PDF for 30 days', async () => {
    const { fileService } = await openExport({ tier: 'pro' });

    await pressControl('30 days', 'radio');
    await pressControl('Share PDF');

    expect(fileService.sharedFiles).toMatchObject([
      {
        name: 'Stillpoint-report-2027-02-16-to-2027-03-17.pdf',
        text: expect.stringContaining('On the train'),
      },
    ]);
  });

  it('check 11: a free user sees the PDF locked', async () => {
    await openExport();

    expect(screen.getByRole('button', { name: 'See Stillpoint Pro' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });

  it('check 11: a free user shares a CSV', async () => {
    const { fileService } = await openExport();

    await pressControl('Share CSV');

    expect(fileService.sharedFiles).toMatchObject([
      { text: expect.stringContaining('On the train') },
    ]);
  });

  it('counts what is included', async () => {
    await openExport();

    expect(screen.getByLabelText('Ear checks, 1')).toBeVisible();
  });

  it('starts All at the first entry', async () => {
    await openExport({ records: { dailyLogs: [buildDailyLog({ date: '2026-03-18' })] } });

    await pressControl('All', 'radio');

    expect(screen.getByText('365 days')).toBeVisible();
  });

  it('leaves notes out when the switch is off', async () => {
    const { fileService } = await openExport();

    await pressControl('Include my notes', 'switch');
    await pressControl('Share CSV');

    expect(fileService.sharedFiles[0].text).not.toContain('On the train');
  });

  it('refuses a reversed range', async () => {
    await openExport();

    await pickDateOrTime('To', '2026-01-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/end date is before the start date/);
    expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
  });

  it('refuses a range without entries', async () => {
    await openExport();

    await pickDateOrTime('From', '2027-03-15');

    expect(screen.getByText('Nothing in this period')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
  });

  it.each([
    ['full-disk', /free storage/],
    ['share-failure', /share sheet didn’t open/],
  ])('keeps the reason for a %s on screen', async (flag, reason) => {
    await openExport({ flags: [flag] });

    await pressControl('Share CSV');

    expect(screen.getByText(reason)).toBeVisible();
  });

  it('shows progress until it is cancelled', async () => {
    await openExport({ tier: 'pro', flags: ['stalled-print'] });
    await pressControl('Share PDF');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  it('removes exported files at the next launch', async () => {
    const device = await openExport();
    await pressControl('Share CSV');
    expect(device.fileService.exportedFiles.size).toBe(1);

    await relaunchApp(device);

    expect(device.fileService.exportedFiles.size).toBe(0);
  });
});

describe('backup', () => {
  it.each([
    ['Yes, it’s saved', 'Last backup today'],
    ['Not yet', 'No backup yet'],
  ])('after the answer "%s", Settings shows "%s"', async (answer, status) => {
    await openBackup({ records: RECORDS });
    await pressControl('Create a backup');

    await pressControl(answer);
    await pressControl('Back');

    expect(screen.getByText(status)).toBeVisible();
  });

  it('previews the counts before it writes', async () => {
    const device = await openBackup();
    device.fileService.setPickedFile(backupText);

    await pressControl('Choose a backup file');

    expect(screen.getByLabelText('Episodes, 1')).toBeOnTheScreen();
    expect(readStoredRecords(device, 'episodes')).toEqual([]);
  });

  it('restores after confirmation', async () => {
    const device = await openBackup();
    device.fileService.setPickedFile(backupText);
    await pressControl('Choose a backup file');

    await pressControl('Restore');

    expect(screen.getByText('2 entries were added or updated.')).toBeVisible();
    expect(readStoredRecords(device, 'episodes')).toEqual(RECORDS.episodes);
  });

  it('edge case 15: names the cause for a truncated file and keeps the diary', async () => {
    const episodes = ['a', 'b', 'c', 'd', 'e'].map((id) =>
      buildEpisode({ id, startAt: RECENT_START_AT }),
    );
    const device = await openBackup({ records: { episodes } });
    device.fileService.setPickedFile(backupText.slice(0, -40));

    await pressControl('Choose a backup file');

    expect(screen.getByText(/cut off or damaged/)).toBeVisible();
    expect(readStoredRecords(device, 'episodes')).toEqual(episodes);
  });
});

describe('the backup row on Today', () => {
  const dailyLogs = [buildDailyLog({ date: '2027-01-05' })];

  it('opens the backup screen', async () => {
    await renderApp({ records: { dailyLogs } });

    await pressControl('Back up');

    expect(screen.getByRole('button', { name: 'Create a backup' })).toBeVisible();
  });

  it('stays dismissed after a relaunch', async () => {
    const device = await renderApp({ records: { dailyLogs } });

    await pressControl('Dismiss the backup reminder');
    await relaunchApp(device);

    expect(screen.queryByText('Back up your diary')).toBeNull();
  });

  it('is hidden while sync is on', async () => {
    const { phone } = await createPairedDevices({ records: { dailyLogs } });

    await launchApp(phone.services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.queryByText('Back up your diary')).toBeNull();
  });

  it('is hidden during an episode', async () => {
    const episodes = [buildEpisode({ startAt: '2027-03-17T09:00:00+01:00', endAt: null })];

    await renderApp({ records: { dailyLogs, episodes } });

    expect(screen.queryByText('Back up your diary', { includeHiddenElements: true })).toBeNull();
  });
});
