import { Barometer } from 'expo-sensors';

import { barometerWeatherSource } from '~/services/weather/barometerWeatherSource';

jest.mock('expo-sensors', () => ({
  Barometer: { isAvailableAsync: jest.fn(), addListener: jest.fn() },
}));

const LOCATION = { lat: 52.5, lon: 13.4 };
const barometer = jest.mocked(Barometer);
const remove = jest.fn();

function emitOnSubscription(pressure: number) {
  barometer.addListener.mockImplementation((listener) => {
    listener({ pressure, timestamp: 0 });
    return { remove };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  remove.mockClear();
  barometer.isAvailableAsync.mockResolvedValue(true);
  barometer.addListener.mockReturnValue({ remove });
});

it('returns the first measurement, without humidity or wind', async () => {
  emitOnSubscription(1008.42);

  await expect(barometerWeatherSource.getCurrentWeather(LOCATION)).resolves.toEqual({
    pressureHpa: 1008.42,
    humidityPct: null,
    windKmh: null,
  });
});

it('unsubscribes after a measurement', async () => {
  emitOnSubscription(1008);

  await barometerWeatherSource.getCurrentWeather(LOCATION);

  expect(remove).toHaveBeenCalledTimes(1);
});

it('rejects on a device without a barometer', async () => {
  barometer.isAvailableAsync.mockResolvedValue(false);

  await expect(barometerWeatherSource.getCurrentWeather(LOCATION)).rejects.toThrow('no barometer');
});

it('times out and unsubscribes when the sensor emits nothing', async () => {
  const rejection = expect(barometerWeatherSource.getCurrentWeather(LOCATION)).rejects.toThrow(
    'timed out',
  );

  await jest.runAllTimersAsync();

  await rejection;
  expect(remove).toHaveBeenCalledTimes(1);
});
