import { useViewModel } from '~/hooks/useViewModel';

import { loadWeatherSummary, type WeatherSummary } from './loadWeatherSummary';
import { useWeatherState } from './useWeatherState';

/** Also re-renders when the weather state, which `loadWeatherSummary` reads, changes. */
export function useWeatherSummary(): WeatherSummary {
  useWeatherState();
  return useViewModel(loadWeatherSummary);
}
