import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasOpenEpisode } from '~/features/episodes/useOpenEpisode';
import { useDeviceValue } from '~/hooks/useDiary';
import { createAppTheme, type AppTheme } from '~/theme/appTheme';

import { appearanceValue } from './appearance';

/** Returns the motionless attack theme during an episode, and the chosen appearance otherwise. */
export function useCurrentTheme(): AppTheme {
  const hasOpenEpisode = useHasOpenEpisode();
  const appearance = useDeviceValue(appearanceValue);
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  return useMemo(() => {
    if (hasOpenEpisode) return createAppTheme('attack', false);
    const paletteName = appearance === 'system' ? systemAppearance : appearance;
    return createAppTheme(paletteName, !isMotionReduced);
  }, [hasOpenEpisode, appearance, systemAppearance, isMotionReduced]);
}
