import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../support/createTestDevice';
import {
  openEpisodeForm,
  openNewEpisodeForm,
  openHistoryDay,
  setEpisodeTime,
} from '../support/diarySteps';
import {
  fillField,
  launchApp,
  pressControl,
  relaunchApp,
  renderApp,
  resumeApp,
  terminateApp,
} from '../support/renderApp';

async function saveStressForToday(level: number) {
  await pressControl('Daily log');
  await pressControl(`Stress ${level}`, 'radio');
  await pressControl('Save daily log');
}

it('edge case 4: entries from Singapore keep their date and time in Los Angeles', async () => {
  const device = await renderApp({ now: '2027-04-12T10:00:00+08:00', timeZone: 'Asia/Singapore' });
  await saveStressForToday(2);
  await openNewEpisodeForm();
  await setEpisodeTime('Started', '2027-04-12 07:00');
  await setEpisodeTime('Ended', '2027-04-12 09:00');
  await pressControl('Save episode');

  device.clock.setTimeZone('America/Los_Angeles');
  await relaunchApp(device);
  await openHistoryDay('April 12');

  expect(screen.getByText(/^7:00\sAM – 9:00\sAM/)).toBeVisible();
  expect(screen.getByText('Stress 2')).toBeVisible();
});

it('edge case 5: a log saved on 1 January at 20:25 in New York is dated 1 January', async () => {
  const device = await renderApp({
    now: '2027-01-01T20:25:00-05:00',
    timeZone: 'America/New_York',
  });

  await saveStressForToday(2);

  expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ date: '2027-01-01' }]);
});

describe('edge case 6: Today is open at 23:58 and resumes at 00:05', () => {
  async function resumeAfterMidnight() {
    const device = await renderApp({ now: '2027-03-17T23:58:00+01:00' });
    device.clock.setNow('2027-03-18T00:05:00+01:00');
    await resumeApp();
    return device;
  }

  it('shows the new day', async () => {
    await resumeAfterMidnight();

    expect(screen.getByText('Thursday, March 18')).toBeVisible();
  });

  it('saves the log on the new day', async () => {
    const device = await resumeAfterMidnight();

    await saveStressForToday(4);

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([
      { date: '2027-03-18', stress: 4 },
    ]);
  });
});

it('edge case 8: 01:30 to 03:30 on 25 October 2026 in Berlin lasts 3 hours', async () => {
  await renderApp({ now: '2026-10-26T12:00:00+01:00' });
  await openNewEpisodeForm();
  await setEpisodeTime('Started', '2026-10-25 01:30');
  await setEpisodeTime('Ended', '2026-10-25 03:30');
  await pressControl('Save episode');

  await openEpisodeForm('October 25');

  expect(screen.getByText('3 h')).toBeVisible();
});

describe('edge case 9: decimal separators', () => {
  it.each(['0,5', '0.5'])('reads water %s as 0.5 L', async (text) => {
    const device = await renderApp();
    await pressControl('Daily log');

    await fillField('Water (L)', text);
    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ waterL: 0.5 }]);
  });

  it('keeps sodium 2,7 when the log is reopened and saved unchanged', async () => {
    const device = await renderApp();
    await pressControl('Daily log');
    await fillField('Sodium (g sodium)', '2,7');
    await pressControl('Save daily log');

    await pressControl('Finish log');
    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ sodiumGrams: 2.7 }]);
  });
});

describe('edge case 21: started at 22:00, terminated, reopened at 09:00', () => {
  const START_AT = '2027-03-16T22:00:00+01:00';

  async function reopenNextMorning() {
    const device = await renderApp({ now: START_AT });
    await pressControl('Start episode');
    terminateApp();
    await device.lockScreenTimer.hideTimer();
    device.clock.setNow('2027-03-17T09:00:00+01:00');
    await launchApp(device);
    return device;
  }

  it('is open at 11 hours', async () => {
    await reopenNextMorning();

    expect(screen.getByText('11:00:00')).toBeVisible();
  });

  it('restores the lock-screen timer from the original start', async () => {
    const device = await reopenNextMorning();

    expect(device.lockScreenTimer.getContent()?.startMs).toBe(Date.parse(START_AT));
  });
});
