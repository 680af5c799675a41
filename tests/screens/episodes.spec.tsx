import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR, MS_PER_MINUTE } from '~/domain/calendarDate';

import { buildEpisode } from '../support/builders';
import { createTestDevice, readStoredRecords, TEST_NOW } from '../support/createTestDevice';
import { openEpisodeForm, setEpisodeTime } from '../support/diarySteps';
import {
  fillField,
  launchApp,
  pressControl,
  pressTwice,
  relaunchApp,
  renderApp,
  runAndFlush,
  setSlider,
} from '../support/renderApp';

const endedEpisode = buildEpisode({
  startAt: '2027-03-15T08:00:00+01:00',
  endAt: '2027-03-15T09:00:00+01:00',
});
const openEpisode = buildEpisode({ startAt: '2027-03-17T08:17:00+01:00', endAt: null });

async function renderEpisodeForm(episodes = [endedEpisode]) {
  const device = await renderApp({ records: { episodes } });
  await openEpisodeForm('March 15');
  return device;
}

describe('starting', () => {
  it('makes one record from a double tap', async () => {
    const device = await renderApp();

    await pressTwice('Start episode');

    expect(readStoredRecords(device, 'episodes')).toHaveLength(1);
  });

  it('does not treat a double tap as a second start', async () => {
    await renderApp();

    await pressTwice('Start episode');

    expect(screen.queryByText('An episode is already running')).toBeNull();
  });

  it('reports a failed write', async () => {
    const device = await renderApp();
    device.storage.failWritesAfter(0);

    await pressControl('Start episode');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  });

  it('removes a notice that would cover End', async () => {
    const device = await renderEpisodeForm();
    await pressControl('Delete episode');

    await runAndFlush(() => device.linkSource.receiveLink('stillpoint://episode/start'));

    expect(screen.queryByText('Episode deleted')).toBeNull();
  });

  it('starts from the launch link, even before onboarding', async () => {
    const device = createTestDevice({ isOnboarded: false });
    device.linkSource.receiveLink('stillpoint://episode/start');

    await launchApp(device);

    expect(screen.getByRole('button', { name: 'Show help card' })).toBeVisible();
  });

  it('ignores an unknown link', async () => {
    const device = await renderApp();

    await runAndFlush(() => device.linkSource.receiveLink('stillpoint://episode/started'));

    expect(readStoredRecords(device, 'episodes')).toEqual([]);
  });
});

describe('the lock-screen timer', () => {
  it('opens Active episode', async () => {
    const device = await renderApp({ records: { episodes: [openEpisode] } });

    await runAndFlush(() =>
      device.linkSource.receiveLink(device.lockScreenTimer.getContent()!.url),
    );

    expect(screen.getByRole('button', { name: 'Show help card' })).toBeVisible();
  });

  it('names no symptom or diagnosis', async () => {
    const device = await renderApp({ records: { episodes: [openEpisode] } });

    const { title, subtitle } = device.lockScreenTimer.getContent()!;

    expect(`${title}. ${subtitle}`).toMatch(/^Timer running\. Started Mar 17, 8:17\sAM$/);
  });

  it('disappears at End', async () => {
    const device = await renderApp({ records: { episodes: [openEpisode] } });

    await pressControl('End');

    expect(device.lockScreenTimer.getContent()).toBeNull();
  });
});

describe('termination after Start', () => {
  it('keeps a tagged symptom', async () => {
    const device = await renderApp();
    await pressControl('Start episode');
    await pressControl('Nausea', 'checkbox');

    await relaunchApp(device);
    await pressControl('Open');

    expect(screen.getByRole('checkbox', { name: 'Nausea' })).toBeChecked();
  });

  it('keeps an earlier start', async () => {
    const device = await renderApp();
    await pressControl('Start episode');
    await pressControl(/^Started 9:41/);
    await pressControl('Started 15 minutes earlier');

    await relaunchApp(device);

    expect(screen.getByText('0:15:00')).toBeVisible();
  });

  it('keeps the end, and offers to add details', async () => {
    const device = await renderApp();
    await pressControl('Start episode');
    device.clock.advanceBy(20 * MS_PER_MINUTE);
    await pressControl('End');

    await relaunchApp(device);

    expect(screen.getByText(/20 min$/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add details' })).toBeVisible();
  });
});

describe('a long episode', () => {
  it('asks to check the end time past 12 hours', async () => {
    const device = await renderApp({ records: { episodes: [openEpisode] } });
    device.clock.advanceBy(12 * MS_PER_HOUR);

    await pressControl('End');

    expect(screen.getByText(/check the end time/)).toBeVisible();
  });

  const oldEpisode = buildEpisode({ startAt: '2027-03-14T09:00:00+01:00', endAt: null });

  it('asks "Still ongoing?" after 72 hours', async () => {
    await renderApp({ records: { episodes: [oldEpisode] } });

    expect(screen.getByText('Still ongoing?')).toBeVisible();
  });

  it('stops asking once confirmed', async () => {
    await renderApp({ records: { episodes: [oldEpisode] } });

    await pressControl('Yes, still going');

    expect(screen.queryByText('Still ongoing?')).toBeNull();
  });
});

it('lets the user end the older of two open episodes', async () => {
  const olderEpisode = buildEpisode({ startAt: '2027-03-17T06:00:00+01:00', endAt: null });
  const device = await renderApp({ records: { episodes: [olderEpisode, openEpisode] } });

  await pressControl('End or delete it');
  await pressControl('Save episode');

  expect(readStoredRecords(device, 'episodes')).toContainEqual(
    expect.objectContaining({ id: olderEpisode.id, endAt: TEST_NOW }),
  );
});

describe('the episode form', () => {
  it('refuses an end before the start', async () => {
    const device = await renderEpisodeForm();

    await setEpisodeTime('Ended', '2027-03-15 07:00');
    await pressControl('Save episode');

    expect(screen.getByText('The end can’t be before the start.')).toBeVisible();
    expect(readStoredRecords(device, 'episodes')).toEqual([endedEpisode]);
  });

  it('refuses a future time', async () => {
    await renderEpisodeForm();

    await setEpisodeTime('Ended', '2027-03-17 23:00');

    expect(screen.getByText('This time hasn’t happened yet.')).toBeVisible();
  });

  it('refuses a 2,001-character note and keeps it in the field', async () => {
    await renderEpisodeForm();

    await fillField('Notes', 'a'.repeat(2001));
    await pressControl('Save episode');

    expect(screen.getByText('Use 2,000 characters or fewer.')).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('a'.repeat(2001));
  });

  it('reopens an episode when its end is cleared', async () => {
    const device = await renderEpisodeForm();

    await pressControl('Still going on', 'checkbox');
    await pressControl('Save episode');

    expect(readStoredRecords(device, 'episodes')).toMatchObject([{ endAt: null }]);
  });

  it('refuses to reopen while another episode is open', async () => {
    await renderEpisodeForm([endedEpisode, openEpisode]);

    await pressControl('Still going on', 'checkbox');

    expect(screen.getByText('Another episode is running. End that one first.')).toBeVisible();
  });

  it('saves the user’s own symptom', async () => {
    const device = await renderEpisodeForm();
    await pressControl('Add your own');

    await fillField('Your own symptom', ' Brain fog ');
    await pressControl('Save episode');

    expect(readStoredRecords(device, 'episodes')).toMatchObject([
      { symptoms: ['vertigo', 'Brain fog'] },
    ]);
  });

  it('keeps its content when the write fails', async () => {
    const device = await renderEpisodeForm();
    await fillField('Notes', 'Lying still helped');
    device.storage.failWritesAfter(0);

    await pressControl('Save episode');

    expect(screen.getByText(/That wasn’t saved/)).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lying still helped');
  });

  it('asks before discarding an edit', async () => {
    await renderEpisodeForm();
    await setSlider('Severity', 9);

    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves without saving once the user discards', async () => {
    const device = await renderEpisodeForm();
    await setSlider('Severity', 9);
    await pressControl('Cancel');

    await pressControl('Discard');

    expect(screen.queryByText('Edit episode')).toBeNull();
    expect(readStoredRecords(device, 'episodes')).toEqual([endedEpisode]);
  });

  it('deletes the episode', async () => {
    const device = await renderEpisodeForm();

    await pressControl('Delete episode');

    expect(readStoredRecords(device, 'episodes')).toEqual([]);
  });

  it('brings a deleted episode back with Undo', async () => {
    const device = await renderEpisodeForm();
    await pressControl('Delete episode');

    await pressControl('Undo');

    expect(readStoredRecords(device, 'episodes')).toMatchObject([{ id: endedEpisode.id }]);
  });
});
