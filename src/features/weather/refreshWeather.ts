import { withTimeout } from 'es-toolkit/promise';
import { attemptAsync } from 'es-toolkit/util';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { findOpenEpisode } from '~/domain/episodes';
import { isSameLocation } from '~/domain/pressure';
import type { CoarseLocation } from '~/domain/records/weatherSample';
import { isOnboardedValue } from '~/features/onboarding/isOnboardedValue';
import type { Runtime } from '~/state/runtime';

import { fetchForecast, fetchObservation, SOURCE_TIMEOUT_MS } from './fetchWeather';
import {
  forecastValue,
  getWeatherStore,
  isLocationOff,
  refreshedAtValue,
  type RefreshStatus,
} from './weatherState';

const REFRESH_INTERVAL_MS = 30 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** Delete all resets `isOnboardedValue`, so a response that arrives after it is discarded. */
function isDiaryActive({ diary }: Runtime): boolean {
  return diary.getDeviceValue(isOnboardedValue);
}

/** When the source fails, the stored forecast stays unless it is for another location. */
async function refreshForecast(runtime: Runtime, location: CoarseLocation): Promise<void> {
  const { diary, services } = runtime;
  const samples = await fetchForecast(services, location);
  if (!isDiaryActive(runtime)) return;
  const stored = diary.getDeviceValue(forecastValue);
  if (samples) {
    const fetchedAtMs = services.clock.getNowMs();
    diary.setDeviceValue(forecastValue, { fetchedAtMs, location, samples });
  } else if (stored && !isSameLocation(stored.location, location)) {
    diary.setDeviceValue(forecastValue, null);
  }
}

async function storeCurrentWeather(runtime: Runtime): Promise<RefreshStatus> {
  const { diary, services } = runtime;
  const [, observation] = await attemptAsync(() => fetchObservation(services));
  if (!isDiaryActive(runtime)) return 'idle';
  if (!observation) return 'unavailable';
  try {
    diary.saveRecord('weatherSamples', observation);
    diary.setDeviceValue(refreshedAtValue, services.clock.getNowMs());
    await refreshForecast(runtime, observation.location);
    return 'idle';
  } catch {
    return 'saveFailed';
  }
}

/** Stores an observation and the forecast now. A failure is reported in the weather state. */
export async function refreshWeather(runtime: Runtime): Promise<void> {
  const store = getWeatherStore(runtime);
  if (store.getState().status === 'refreshing') return;
  store.setState({ status: 'refreshing', attemptedAtMs: runtime.services.clock.getNowMs() });
  store.setState({ status: await storeCurrentWeather(runtime) });
}

/** A `startMs` in the future means that the clock was set back, and counts as elapsed. */
function hasElapsed(intervalMs: number, startMs: number | null, nowMs: number): boolean {
  return startMs === null || nowMs < startMs || nowMs - startMs >= intervalMs;
}

function isRefreshDue(runtime: Runtime): boolean {
  const { diary, services } = runtime;
  const state = getWeatherStore(runtime).getState();
  if (isLocationOff(state) || !isDiaryActive(runtime)) return false;
  const refreshedAtMs = diary.getDeviceValue(refreshedAtValue);
  // The first barometer reading opens a permission prompt on iOS.
  if (refreshedAtMs === null && findOpenEpisode(diary.listRecentEpisodes())) return false;
  const nowMs = services.clock.getNowMs();
  return (
    hasElapsed(REFRESH_INTERVAL_MS, refreshedAtMs, nowMs) &&
    (state.status === 'idle' || hasElapsed(RETRY_INTERVAL_MS, state.attemptedAtMs, nowMs))
  );
}

/** Reads the location permission, then refreshes at most every 30 minutes. It never prompts. */
export async function refreshWeatherIfDue(runtime: Runtime): Promise<void> {
  const [, permission] = await attemptAsync(() =>
    withTimeout(() => runtime.services.locationSource.getPermission(), SOURCE_TIMEOUT_MS),
  );
  getWeatherStore(runtime).setState({ permission });
  if (isRefreshDue(runtime)) await refreshWeather(runtime);
}

/** Opens the system's location prompt. The first refresh continues in the background. */
export async function requestLocationPermission(runtime: Runtime): Promise<void> {
  const permission = await runtime.services.locationSource.requestPermission();
  getWeatherStore(runtime).setState({ permission });
  if (permission === 'granted' && isDiaryActive(runtime)) void refreshWeather(runtime);
}
