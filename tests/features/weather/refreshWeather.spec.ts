import { noop } from 'es-toolkit/function';

import { MS_PER_DAY, MS_PER_MINUTE } from '~/domain/calendarDate';
import { SOURCE_TIMEOUT_MS } from '~/features/weather/fetchWeather';
import { refreshWeatherIfDue } from '~/features/weather/refreshWeather';
import { forecastValue, getWeatherStore } from '~/features/weather/weatherState';
import { createRuntime } from '~/state/runtime';

import { buildEpisode } from '../../support/builders';
import {
  createTestRuntime,
  TEST_NOW,
  type TestDeviceOptions,
} from '../../support/createTestDevice';
import { OTHER_LOCATION } from '../../support/weatherBuilders';

type TestRuntime = ReturnType<typeof createTestRuntime>;

const READING = { pressureHpa: 1010, humidityPct: 60, windKmh: 12 };

function createWeatherRuntime(options?: TestDeviceOptions) {
  return createTestRuntime({ permission: 'granted', ...options });
}

function listSamples({ diary }: TestRuntime) {
  return diary.listRecords('weatherSamples');
}

function getStatus(runtime: TestRuntime) {
  return getWeatherStore(runtime).getState().status;
}

async function refreshAfter(runtime: TestRuntime, durationMs: number) {
  runtime.services.clock.advanceBy(durationMs);
  await refreshWeatherIfDue(runtime);
}

beforeEach(() => jest.useFakeTimers());

describe('schedule', () => {
  it('stores an observation with the time and location', async () => {
    const runtime = createWeatherRuntime();

    await refreshWeatherIfDue(runtime);

    expect(listSamples(runtime)).toMatchObject([
      { observedAt: TEST_NOW, source: 'observation', location: { lat: 52.5, lon: 13.4 } },
    ]);
  });

  it.each([
    [29, 1],
    [30, 2],
  ])('after %d minutes has %d samples', async (minutes, sampleCount) => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);

    await refreshAfter(runtime, minutes * MS_PER_MINUTE);

    expect(listSamples(runtime)).toHaveLength(sampleCount);
  });

  it('keeps the interval across a relaunch', async () => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);
    const relaunchedRuntime = createRuntime(runtime.services);

    await refreshWeatherIfDue(relaunchedRuntime);

    expect(relaunchedRuntime.diary.listRecords('weatherSamples')).toHaveLength(1);
  });

  it('stores one sample for concurrent checks', async () => {
    const runtime = createWeatherRuntime();

    await Promise.all([refreshWeatherIfDue(runtime), refreshWeatherIfDue(runtime)]);

    expect(listSamples(runtime)).toHaveLength(1);
  });

  it('refreshes after the clock is set back', async () => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);

    await refreshAfter(runtime, -MS_PER_DAY);

    expect(listSamples(runtime)).toHaveLength(2);
  });

  it.each([
    [4, 0],
    [5, 1],
  ])('%d minutes after a failure has %d samples', async (minutes, sampleCount) => {
    const runtime = createWeatherRuntime();
    jest.spyOn(runtime.services.weatherSource, 'getCurrentWeather').mockRejectedValueOnce(Error());
    await refreshWeatherIfDue(runtime);

    await refreshAfter(runtime, minutes * MS_PER_MINUTE);

    expect(listSamples(runtime)).toHaveLength(sampleCount);
  });

  it.each([
    ['without location permission', { permission: 'undetermined' }],
    ['before onboarding', { isOnboarded: false }],
    [
      'for the first time during an episode, since that can prompt',
      { records: { episodes: [buildEpisode({ endAt: null })] } },
    ],
  ] as const)('does not read the source %s', async (_name, options) => {
    const runtime = createWeatherRuntime(options);
    const getCurrentWeather = jest.spyOn(runtime.services.weatherSource, 'getCurrentWeather');

    await refreshWeatherIfDue(runtime);

    expect(getCurrentWeather).not.toHaveBeenCalled();
  });

  it('refreshes during an episode once a reading has succeeded', async () => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);
    runtime.diary.saveRecord('episodes', buildEpisode({ endAt: null }));

    await refreshAfter(runtime, 30 * MS_PER_MINUTE);

    expect(listSamples(runtime)).toHaveLength(2);
  });
});

describe('faulty sources', () => {
  const hang = () => new Promise<never>(noop);
  const throwError = () => {
    throw new Error('Source failure');
  };

  async function refreshUntilTimeout(runtime: TestRuntime) {
    const refresh = refreshWeatherIfDue(runtime);
    await jest.advanceTimersByTimeAsync(SOURCE_TIMEOUT_MS);
    await refresh;
  }

  it.each([
    ['hangs', hang],
    ['throws', throwError],
    ['returns NaN', async () => ({ ...READING, pressureHpa: NaN })],
    ['returns 0 hPa', async () => ({ ...READING, pressureHpa: 0 })],
    ['returns pascals', async () => ({ ...READING, pressureHpa: 101_300 })],
  ])('stores nothing when the weather source %s', async (_name, getCurrentWeather) => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getCurrentWeather = getCurrentWeather;

    await refreshUntilTimeout(runtime);

    expect([getStatus(runtime), listSamples(runtime)]).toEqual(['unavailable', []]);
  });

  it.each([
    ['hangs', hang],
    ['throws', throwError],
    ['returns a latitude of 91', async () => ({ lat: 91, lon: 0 })],
  ])('stores nothing when the location source %s', async (_name, getCoarseLocation) => {
    const runtime = createWeatherRuntime();
    runtime.services.locationSource.getCoarseLocation = getCoarseLocation;

    await refreshUntilTimeout(runtime);

    expect([getStatus(runtime), listSamples(runtime)]).toEqual(['unavailable', []]);
  });

  it.each([
    ['hangs', hang],
    ['throws', throwError],
  ])('still refreshes when the permission check %s', async (_name, getPermission) => {
    const runtime = createWeatherRuntime();
    runtime.services.locationSource.getPermission = getPermission;

    await refreshUntilTimeout(runtime);

    expect(listSamples(runtime)).toHaveLength(1);
  });

  it('keeps the pressure of a reading with impossible humidity and wind', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getCurrentWeather = async () => ({
      pressureHpa: 1010,
      humidityPct: 140,
      windKmh: -3,
    });

    await refreshWeatherIfDue(runtime);

    expect(listSamples(runtime)).toMatchObject([
      { pressureHpa: 1010, humidityPct: null, windKmh: null },
    ]);
  });

  it('stores the observation when the forecast hangs', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getForecast = hang;

    await refreshUntilTimeout(runtime);

    expect([getStatus(runtime), listSamples(runtime).length]).toEqual(['idle', 1]);
  });

  it('stores only valid forecast samples, in the time zone of the device', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getForecast = async () => [
      { observedAt: '2027-03-17T23:30:00Z', pressureHpa: 1010 },
      { observedAt: '2027-03-18T12:00:00Z', pressureHpa: -999 },
      { observedAt: 'tomorrow', pressureHpa: 1010 },
    ];

    await refreshWeatherIfDue(runtime);

    expect(runtime.diary.getDeviceValue(forecastValue)?.samples).toEqual([
      { observedAt: '2027-03-18T00:30:00+01:00', pressureHpa: 1010 },
    ]);
  });

  it('keeps the stored forecast when the next request fails', async () => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);
    runtime.services.weatherSource.getForecast = throwError;

    await refreshAfter(runtime, 30 * MS_PER_MINUTE);

    expect(runtime.diary.getDeviceValue(forecastValue)?.samples).toHaveLength(28);
  });

  it('discards the forecast of another location when the next request fails', async () => {
    const runtime = createWeatherRuntime();
    await refreshWeatherIfDue(runtime);
    runtime.services.weatherSource.getForecast = throwError;
    runtime.services.locationSource.getCoarseLocation = async () => OTHER_LOCATION;

    await refreshAfter(runtime, 30 * MS_PER_MINUTE);

    expect(runtime.diary.getDeviceValue(forecastValue)).toBeNull();
  });
});

describe('storage', () => {
  it('reports a failed write', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.storage.failWritesAfter(0);

    await refreshWeatherIfDue(runtime);

    expect(getStatus(runtime)).toBe('saveFailed');
  });

  it('writes nothing when all data is deleted during the reading', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getCurrentWeather = async () => {
      runtime.diary.clearAll();
      return READING;
    };

    await refreshWeatherIfDue(runtime);

    expect(listSamples(runtime)).toEqual([]);
  });

  it('writes nothing when all data is deleted during the forecast request', async () => {
    const runtime = createWeatherRuntime();
    runtime.services.weatherSource.getForecast = async () => {
      runtime.diary.clearAll();
      return [];
    };

    await refreshWeatherIfDue(runtime);

    expect(runtime.diary.getDeviceValue(forecastValue)).toBeNull();
  });
});
