import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '~/domain/calendarDate';

import { buildEpisode } from '../support/builders';
import { readStoredRecords, TEST_NOW } from '../support/createTestDevice';
import {
  getHeatmapDay,
  openHistoryDay,
  openNewEpisodeForm,
  setEpisodeTime,
} from '../support/diarySteps';
import {
  advanceTime,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  setSlider,
} from '../support/renderApp';

describe('check 1: a fresh install', () => {
  it('shows a dash as the streak', async () => {
    await renderApp();

    expect(screen.getByText('—')).toBeVisible();
  });

  it('shows an empty heatmap', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getAllByRole('button', { name: /, 0 episodes$/ })).toHaveLength(17);
  });
});

describe('check 2: logging an episode', () => {
  it('runs the timer in the app', async () => {
    const device = await renderApp();

    await pressControl('Start episode');
    await advanceTime(device, 5000);

    expect(screen.getByText('0:00:05')).toBeVisible();
  });

  it('runs the timer on the lock screen', async () => {
    const device = await renderApp();

    await pressControl('Start episode');

    expect(device.lockScreenTimer.getContent()?.startMs).toBe(Date.parse(TEST_NOW));
  });

  it('shows the rated episode on today in History', async () => {
    const device = await renderApp();
    await pressControl('Start episode');
    device.clock.advanceBy(45 * MS_PER_MINUTE);

    await pressControl('End');
    await setSlider('Severity', 7);
    await pressControl('Vertigo', 'checkbox');
    await pressControl('Save episode');
    await openTab('History');

    expect(screen.getByText('Episode · severity 7')).toBeVisible();
    expect(screen.getByText(/9:41\sAM – 10:26\sAM · 45 min\sVertigo/)).toBeVisible();
  });
});

it('check 3: an episode from 22:00 on day 1 to 03:00 on day 3 colours days 1 to 3', async () => {
  await renderApp();
  await openNewEpisodeForm();

  await setEpisodeTime('Started', '2027-03-01 22:00');
  await setEpisodeTime('Ended', '2027-03-03 03:00');
  await pressControl('Save episode');

  const labels = [1, 2, 3, 4].map((day) => getHeatmapDay(`March ${day}`).props.accessibilityLabel);
  expect(labels).toEqual([
    'Monday, March 1, 1 episode',
    'Tuesday, March 2, 1 episode',
    'Wednesday, March 3, 1 episode',
    'Thursday, March 4, 0 episodes',
  ]);
});

describe('check 4: starting while an episode is open', () => {
  const openEpisode = buildEpisode({ startAt: '2027-03-17T08:17:00+01:00', endAt: null });

  async function startSecondEpisode() {
    const device = await renderApp({ records: { episodes: [openEpisode] } });
    await openTab('History');
    await pressControl('Add entry');
    await pressControl('Start episode now');
    return device;
  }

  it('asks to end the open one', async () => {
    await startSecondEpisode();

    expect(screen.getByText('End it before you start another.')).toBeOnTheScreen();
  });

  it('creates no second episode', async () => {
    const device = await startSecondEpisode();

    expect(readStoredRecords(device, 'episodes')).toEqual([openEpisode]);
  });

  it('ends the open one when the user agrees', async () => {
    const device = await startSecondEpisode();

    await pressControl('End that episode');

    expect(readStoredRecords(device, 'episodes')).toMatchObject([{ endAt: TEST_NOW }]);
  });
});

it('check 5: a log added for yesterday appears dated yesterday', async () => {
  const device = await renderApp();
  await openHistoryDay('March 16');

  await pressControl('Daily log');
  await pressControl('High', 'radio');
  await pressControl('Save daily log');

  expect(screen.getByText('High sodium')).toBeVisible();
  expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ date: '2027-03-16' }]);
});

describe('check 12: the last episode ended 7 days ago', () => {
  const records = { episodes: [buildEpisode({ endAt: '2027-03-10T09:00:00+01:00' })] };

  it('celebrates the 7-day milestone', async () => {
    await renderApp({ records });

    expect(screen.getByText('One week episode-free')).toBeVisible();
  });

  it('does not repeat it after reopening', async () => {
    const device = await renderApp({ records });

    await relaunchApp(device);

    expect(screen.queryByText('One week episode-free')).toBeNull();
  });
});
