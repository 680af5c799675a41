import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE, type CalendarDate } from '~/domain/calendarDate';
import { getCurrentDate, type Clock } from '~/services/clock/Clock';

import { useServices } from './useRuntime';

/**
 * Re-renders when `selector` returns another primitive. It is evaluated at each multiple of
 * `intervalMs` and when the app returns to the foreground.
 */
export function useClockValue<T extends string | number | boolean | null>(
  selector: (clock: Clock) => T,
  intervalMs = MS_PER_MINUTE,
): T {
  const { clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout>;
      function scheduleTick() {
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            onChange();
          },
          intervalMs - (clock.getNowMs() % intervalMs),
        );
      }
      scheduleTick();
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [clock, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selector(clock));
}

export function useCurrentDate(): CalendarDate {
  return useClockValue(getCurrentDate);
}

/** Returns the epoch milliseconds at which the current minute began. */
export function useCurrentMinuteMs(): number {
  return useClockValue((clock) => Math.floor(clock.getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE);
}
