import { fireEvent, screen } from '@testing-library/react-native';

import { buildDailyLog } from '../support/builders';
import { readStoredRecords } from '../support/createTestDevice';
import { buildHealthSample, createHealthDevice } from '../support/healthData';
import {
  fillField,
  runAndFlush,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
} from '../support/renderApp';

const SLEEP = { type: 'sleep', date: '2027-03-17', value: 7 };
const CAFFEINE = { type: 'caffeine', date: '2027-03-17', value: 95 };

async function openFromMore(name) {
  await openTab('More');
  await pressControl(name);
}

async function openDailyLog() {
  await pressControl(/^Daily log|^(Finish|Edit) log/);
}

async function launchIntoDailyLog(values, options) {
  const device = createHealthDevice(values, options);
  await launchApp(device);
  await openDailyLog();
  return device;
}

describe('the daily log', () => {
  it('check 6: shows last night’s sleep with a badge', async () => {
    await launchIntoDailyLog([SLEEP]);

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('7');
    expect(screen.getByText('From Health')).toBeOnTheScreen();
  });

  it('check 6: keeps an edited value, without the badge', async () => {
    await launchIntoDailyLog([SLEEP]);

    await fillField('Sleep (h)', '6');
    await pressControl('Save daily log');
    await resumeApp();
    await openDailyLog();

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('6');
    expect(screen.queryByText('From Health')).toBeNull();
  });

  it('saves which values came from the health store', async () => {
    const device = await launchIntoDailyLog([SLEEP, CAFFEINE]);

    await pressControl('Increase Caffeine');
    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([
      { sleepHours: 7, caffeineMg: 120, prefilled: ['sleepHours'] },
    ]);
  });

  it('fills only the blank fields of a saved log', async () => {
    const dailyLogs = [buildDailyLog({ date: '2027-03-17', caffeineMg: 0 })];

    await launchIntoDailyLog([SLEEP, CAFFEINE], { records: { dailyLogs } });

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('7');
    expect(screen.getByLabelText('Caffeine (mg)')).toHaveDisplayValue('0');
  });

  it('closes without a question when it was only pre-filled', async () => {
    await launchIntoDailyLog([SLEEP, CAFFEINE]);

    await pressControl('Cancel');

    expect(screen.queryByRole('button', { name: 'Save daily log' })).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('still asks before discarding an edit that preceded a pre-fill', async () => {
    const device = await launchIntoDailyLog([]);
    await fillField('Water (L)', '2');
    device.healthSource.setValues([SLEEP]);
    await resumeApp();

    await pressControl('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('applies a late value only to a field that was not focused', async () => {
    const device = await launchIntoDailyLog([]);
    // React Native bubbles an input's focus event to its card, but `fireEvent` stops at the input.
    await runAndFlush(() => fireEvent(screen.getByText('Sleep last night'), 'focus'));
    device.healthSource.setValues([SLEEP, CAFFEINE]);

    await resumeApp();

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Caffeine (mg)')).toHaveDisplayValue('95');
  });

  it('leaves a cleared field blank when its health value changes', async () => {
    const device = await launchIntoDailyLog([SLEEP]);
    await fillField('Sleep (h)', '');
    device.healthSource.setValues([{ ...SLEEP, value: 8 }]);

    await resumeApp();

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('');
  });

  it('leaves a cleared field blank after saving and reopening', async () => {
    await launchIntoDailyLog([SLEEP, CAFFEINE]);

    await fillField('Sleep (h)', '');
    await pressControl('Save daily log');
    await openDailyLog();

    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('');
  });

  it.each(['health-hangs', 'health-fails'])('can be saved when the source has %s', async (flag) => {
    const device = await launchIntoDailyLog([SLEEP], { flags: [flag] });

    await fillField('Sleep (h)', '6');
    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ sleepHours: 6 }]);
  });
});

describe('onboarding', () => {
  it('imports after the user connects', async () => {
    const device = await renderApp({ isOnboarded: false });
    device.healthSource.setValues([SLEEP]);
    await pressControl('I understand');

    await pressControl('Connect Apple Health');

    expect(readStoredRecords(device, 'healthSamples')).toMatchObject([{ value: 7 }]);
  });

  it('shows no permission sheet when the step is skipped', async () => {
    const device = await renderApp({ isOnboarded: false });
    const requestPermission = jest.spyOn(device.healthSource, 'requestPermission');
    await pressControl('I understand');

    await pressControl('Not now');

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('the Health screen', () => {
  it('shows the charts after connecting', async () => {
    const device = await renderApp();
    device.healthSource.setValues([SLEEP]);
    await openFromMore('Health data');

    await pressControl('Connect Apple Health');

    expect(screen.getByLabelText('Sleep, Feb 16 – Mar 17: 7 h.')).toBeOnTheScreen();
  });

  it('imports new values when the app returns to the foreground', async () => {
    const device = createHealthDevice([]);
    await launchApp(device);
    await openFromMore('Health data');
    device.healthSource.setValues([SLEEP]);

    await resumeApp();

    expect(screen.getByRole('heading', { name: 'Sleep' })).toBeOnTheScreen();
  });

  it('locks more than 30 days on the free tier', async () => {
    await renderApp({ records: { healthSamples: [buildHealthSample({ date: '2026-12-01' })] } });
    await openFromMore('Health data');

    await pressControl('90 days, with Stillpoint Pro', 'radio');

    expect(screen.getByText('Your full health history')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Steps' })).toBeNull();
  });

  it('shows the whole history on the paid tier', async () => {
    const healthSamples = [buildHealthSample({ date: '2024-12-01' })];
    await renderApp({ tier: 'pro', records: { healthSamples } });
    await openFromMore('Health data');

    await pressControl('All time', 'radio');

    expect(screen.getByLabelText(/^Steps, Dec 1, 2024 .*5,000 steps/)).toBeOnTheScreen();
  });

  it('recovers from a failed read with Try again', async () => {
    const device = createHealthDevice([SLEEP]);
    jest.spyOn(device.healthSource, 'isAvailable').mockRejectedValueOnce(new Error('Binder died'));
    await launchApp(device);
    await openFromMore('Health data');

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Sleep' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('says that Health Connect access is off after a denial', async () => {
    await renderApp({ permission: 'denied', flags: ['health-connect'] });
    await openFromMore('Settings');

    await pressControl('Read from Health Connect', 'switch');

    expect(screen.getByText('Access is off')).toBeOnTheScreen();
  });

  it('names both possible causes when HealthKit returns nothing', async () => {
    await renderApp({ permission: 'denied' });
    await openFromMore('Settings');

    await pressControl('Read from Apple Health', 'switch');

    expect(
      screen.getByText(/has nothing from the last 30 days, or access is off/),
    ).toBeOnTheScreen();
  });

  it('stops the import when the switch is turned off', async () => {
    const device = createHealthDevice([]);
    await launchApp(device);
    await openFromMore('Settings');
    await pressControl('Read from Apple Health', 'switch');
    device.healthSource.setValues([SLEEP]);

    await resumeApp();

    expect(readStoredRecords(device, 'healthSamples')).toEqual([]);
  });
});
