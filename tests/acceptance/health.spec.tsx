import { screen } from '@testing-library/react-native';

import { readStoredRecords } from '../support/createTestDevice';
import { buildHealthSample, createHealthDevice } from '../support/healthData';
import { launchApp, openTab, pressControl, renderApp, resumeApp } from '../support/renderApp';

const SLEEP = { type: 'sleep', date: '2027-03-17', value: 7 };

async function openFromMore(name) {
  await openTab('More');
  await pressControl(name);
}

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

    await pressControl('Year, Stillpoint Pro', 'radio');

    expect(screen.getByText('Your full health history')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Steps' })).toBeNull();
  });

  it('shows the whole history on the paid tier', async () => {
    const healthSamples = [buildHealthSample({ date: '2024-12-01' })];
    await renderApp({ tier: 'pro', records: { healthSamples } });
    await openFromMore('Health data');

    await pressControl('All', 'radio');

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
