import { useStore } from 'zustand';

import { useRuntime } from '~/hooks/useRuntime';

import { getWeatherStore, type WeatherState } from './weatherState';

export function useWeatherState(): WeatherState {
  return useStore(getWeatherStore(useRuntime()));
}
