import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { findOpenEpisode } from '~/domain/episodes';
import { useRuntime } from '~/hooks/useRuntime';

import { ACTIVE_EPISODE_URL, normalizeLink, START_EPISODE_URL } from './episodeLinks';
import { useEpisodeControls } from './useEpisodeControls';

/** Handles the links of the widget, the quick action and the lock-screen timer. */
export function useEpisodeLinks(): void {
  const { diary, services } = useRuntime();
  const navigation = useNavigation();
  const { startAndOpen } = useEpisodeControls();
  useEffect(
    () =>
      services.linkSource.subscribeToLinks((url) => {
        const link = normalizeLink(url);
        if (link === START_EPISODE_URL) startAndOpen();
        if (link === ACTIVE_EPISODE_URL && findOpenEpisode(diary.listRecords('episodes'))) {
          navigation.navigate('ActiveEpisode', {});
        }
      }),
    [diary, navigation, services, startAndOpen],
  );
}
