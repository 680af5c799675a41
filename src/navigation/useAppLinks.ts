import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  ACTIVE_EPISODE_URL,
  normalizeLink,
  PRIVACY_URL,
  START_EPISODE_URL,
} from '~/domain/appLinks';
import { findOpenEpisode } from '~/domain/episodes';
import { useEpisodeControls } from '~/features/episodes/useEpisodeControls';
import { useRuntime } from '~/hooks/useRuntime';

/** Handles the links of the widget, the quick action, the lock-screen timer and Health Connect. */
export function useAppLinks(): void {
  const { diary, services } = useRuntime();
  const navigation = useNavigation();
  const { startAndOpen } = useEpisodeControls();
  useEffect(
    () =>
      services.linkSource.subscribeToLinks((url) => {
        const link = normalizeLink(url);
        if (link === START_EPISODE_URL) startAndOpen();
        if (link === PRIVACY_URL) navigation.navigate('Privacy');
        if (link === ACTIVE_EPISODE_URL && findOpenEpisode(diary.listRecentEpisodes())) {
          navigation.navigate('ActiveEpisode', {});
        }
      }),
    [diary, navigation, services, startAndOpen],
  );
}
