import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '~/domain/calendarDate';

import { readStoredRecords, type TestDeviceOptions } from '../support/createTestDevice';
import {
  advanceTime,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
  setAppState,
} from '../support/renderApp';
import { buildTriggerDiary } from '../support/triggerBuilders';
import { buildWeatherSample } from '../support/weatherBuilders';

const LOCATION_PROMPT = 'Turn on location for pressure data';

/** The date is before the first milestone of `buildTriggerDiary`, which would cover the tabs. */
async function renderTriggersPane(options: TestDeviceOptions) {
  await renderApp({ now: '2027-03-13T09:41:00+01:00', ...options });
  await openTab('Insights');
  await pressControl('Triggers', 'tab');
}

describe('triggers', () => {
  it('check 9: shows "Not enough data" and the progress after 10 logged days', async () => {
    await renderTriggersPane({ tier: 'pro', records: buildTriggerDiary(10) });

    expect(screen.getByText('Not enough data')).toBeVisible();
    expect(screen.getByLabelText('Days logged, 10 of 30')).toBeVisible();
  });

  it('shows a link with both counts and its evidence level', async () => {
    const { dailyLogs, episodes } = buildTriggerDiary(60);

    await renderTriggersPane({ tier: 'pro', records: { dailyLogs, episodes } });

    expect(screen.getByText('Episodes 5× more likely after high-salt days')).toBeVisible();
    expect(screen.getByLabelText('Sodium over 4 g, 10 of 10 days')).toBeVisible();
    expect(screen.getByLabelText('Other days, 10 of 50 days')).toBeVisible();
    expect(screen.getAllByText('Consistent pattern')[0]).toBeVisible();
  });

  it('says what a factor without enough data lacks', async () => {
    await renderTriggersPane({ tier: 'pro', records: buildTriggerDiary(60) });

    await pressControl(/Not enough data/);

    expect(screen.getByText(/Needs both low-salt days and other days/)).toBeVisible();
  });

  it('shows the pressure sensitivity with the forecast', async () => {
    await renderTriggersPane({
      tier: 'pro',
      permission: 'granted',
      records: buildTriggerDiary(60),
    });

    expect(screen.getByText('Likely affects you')).toBeVisible();
    expect(screen.getByRole('img', { name: /^Pressure forecast in hPa: Today/ })).toBeVisible();
  });

  it('says that the forecast is unavailable when the source has none', async () => {
    await renderTriggersPane({ tier: 'pro', permission: 'granted', flags: ['barometer-only'] });

    expect(screen.getByText('Forecast unavailable')).toBeVisible();
  });

  it('shows a lock card and no result on the free tier', async () => {
    await renderTriggersPane({ records: buildTriggerDiary(60) });

    expect(screen.getByRole('button', { name: 'See Stillpoint Pro' })).toBeVisible();
    expect(screen.queryByText(/more likely/)).toBeNull();
  });
});

describe('weather', () => {
  it('check 10: shows the time of the last sample when offline', async () => {
    const weatherSamples = [buildWeatherSample('2027-03-17T07:15:00+01:00', 1009)];

    await renderApp({ isOnline: false, permission: 'granted', records: { weatherSamples } });

    expect(screen.getByText('1009')).toBeVisible();
    expect(screen.getByText(/^7:15\sAM$/)).toBeVisible();
  });

  it('check 10: shows "Weather unavailable" when offline without a sample', async () => {
    await renderApp({ isOnline: false, permission: 'granted' });

    expect(screen.getByText('Weather unavailable')).toBeVisible();
  });

  it.each([
    ['check 10: starts an episode when offline', { isOnline: false }],
    ['starts an episode while the source hangs', { flags: ['weather-hangs'] }],
  ])('%s', async (_title, options) => {
    const device = await renderApp({ permission: 'granted', ...options });

    await pressControl(/Start episode/);

    expect(readStoredRecords(device, 'episodes')).toHaveLength(1);
  });

  it('takes a reading after the user turns on location', async () => {
    await renderApp();
    await pressControl(new RegExp(LOCATION_PROMPT));

    await pressControl('Turn on location');

    expect(screen.getByText('Latest reading')).toBeVisible();
  });

  it('opens the system settings when the permission is denied', async () => {
    const device = await renderApp({ permission: 'denied' });
    const openSystemSettings = jest.spyOn(device.linkSource, 'openSystemSettings');
    await pressControl(new RegExp(LOCATION_PROMPT));

    await pressControl('Open phone settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('asks for location after the permission is revoked', async () => {
    const device = await renderApp({ permission: 'granted' });
    device.locationSource.setPermission('denied');

    await resumeApp();

    expect(screen.getByText(LOCATION_PROMPT)).toBeVisible();
  });

  it('retries a failed reading on request', async () => {
    const device = await renderApp({ isOnline: false, permission: 'granted' });
    await pressControl(/Weather unavailable/);
    jest
      .spyOn(device.weatherSource, 'getCurrentWeather')
      .mockResolvedValue({ pressureHpa: 1010, humidityPct: null, windKmh: null });

    await pressControl('Try again');

    expect(screen.getByText('Latest reading')).toBeVisible();
  });

  it.each([
    ['active', 2],
    ['background', 1],
  ] as const)('after 30 minutes in the %s state has %d samples', async (appState, sampleCount) => {
    const device = await renderApp({ permission: 'granted' });
    await setAppState(appState);

    await advanceTime(device, 30 * MS_PER_MINUTE);

    expect(readStoredRecords(device, 'weatherSamples')).toHaveLength(sampleCount);
  });

  it('shows the pressure of the selected day in History', async () => {
    const weatherSamples = [buildWeatherSample('2027-03-17T07:15:00+01:00', 1009)];
    await renderApp({ records: { weatherSamples } });

    await openTab('History');

    expect(screen.getByText('Air pressure · 1009 hPa')).toBeVisible();
  });

  it('requests the location permission during onboarding', async () => {
    const device = await renderApp({ isOnboarded: false });
    await pressControl('I understand');
    await pressControl('Not now');

    await pressControl('Turn on location');

    await expect(device.locationSource.getPermission()).resolves.toBe('granted');
  });
});
