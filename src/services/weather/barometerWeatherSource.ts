import { withTimeout } from 'es-toolkit/promise';
import { Barometer } from 'expo-sensors';

import type { WeatherSource } from './WeatherSource';

/** iOS emits neither a measurement nor an error when Motion & Fitness access is denied. */
const MEASUREMENT_TIMEOUT_MS = 15_000;

async function measurePressureHpa(): Promise<number> {
  if (!(await Barometer.isAvailableAsync())) throw new Error('The device has no barometer');
  let subscription: ReturnType<typeof Barometer.addListener> | undefined;
  const measurement = new Promise<number>((resolve) => {
    subscription = Barometer.addListener(({ pressure }) => resolve(pressure));
  });
  try {
    return await withTimeout(() => measurement, MEASUREMENT_TIMEOUT_MS);
  } finally {
    subscription?.remove();
  }
}

/** Reads station pressure from the phone's barometer. It makes no network request. */
export const barometerWeatherSource: WeatherSource = {
  getCurrentWeather: async () => ({
    pressureHpa: await measurePressureHpa(),
    humidityPct: null,
    windKmh: null,
  }),
  getForecast: async () => [],
};
