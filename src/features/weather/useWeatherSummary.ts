import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';

import { loadWeatherSummary, type WeatherSummary } from './loadWeatherSummary';
import { useWeatherState } from './useWeatherState';

/** Re-renders when the date, the diary or the weather state changes. */
export function useWeatherSummary(): WeatherSummary {
  useCurrentDate();
  useDiarySelector((diary) => diary.changes.getState().revision);
  useWeatherState();
  return loadWeatherSummary(useRuntime(), useFormatter());
}
