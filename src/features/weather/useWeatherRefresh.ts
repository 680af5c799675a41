import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { isOnboardedValue } from '~/features/onboarding/isOnboardedValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useRuntime } from '~/hooks/useRuntime';

import { refreshWeatherIfDue } from './refreshWeather';

/** Checks whether a refresh is due on each foreground, and each minute while in the foreground. */
export function useWeatherRefresh(): void {
  const runtime = useRuntime();
  const isOnboarded = useDeviceValue(isOnboardedValue);
  const checkRefresh = useCallback(() => {
    if (isOnboarded && AppState.currentState !== 'background') void refreshWeatherIfDue(runtime);
  }, [runtime, isOnboarded]);

  useForegroundEffect(checkRefresh);
  useEffect(() => {
    const intervalId = setInterval(checkRefresh, MS_PER_MINUTE);
    return () => clearInterval(intervalId);
  }, [checkRefresh]);
}
