import { useEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Runs `effect` on mount, when its identity changes, and on each return to the foreground.
 * Memoize it with `useCallback`.
 */
export function useForegroundEffect(effect: () => void): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
