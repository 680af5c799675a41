import { useHasOpenEpisode } from '~/features/episodes/useOpenEpisode';
import { isOnboardedValue } from '~/features/onboarding/isOnboardedValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { OnboardingScreen } from '~/screens/Onboarding/OnboardingScreen';

import { TabNavigator } from './TabNavigator';

/** A link can start an episode before onboarding, which then waits until the episode ends. */
export function HomeRoute() {
  const isOnboarded = useDeviceValue(isOnboardedValue);
  const hasOpenEpisode = useHasOpenEpisode();
  return isOnboarded || hasOpenEpisode ? <TabNavigator /> : <OnboardingScreen />;
}
