import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { dismissNotice } from '~/state/runtime';

import { endEpisode, startEpisode } from './episodeActions';

/** Start and End as every screen and link performs them: store first, then navigate. */
export function useEpisodeControls() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const runSave = useSaveAction();
  return useMemo(
    () => ({
      startAndOpen() {
        runSave((runtime) => {
          const isEndRequested = startEpisode(runtime) === 'alreadyOpen';
          // A notice would cover End.
          dismissNotice(runtime);
          haptics.playSuccess();
          navigation.navigate('ActiveEpisode', { isEndRequested });
        });
      },
      endAndRate(episodeId: string) {
        runSave((runtime) => {
          endEpisode(runtime, episodeId);
          haptics.playSuccess();
          navigation.navigate('EpisodeFinish', { episodeId });
        });
      },
    }),
    [haptics, navigation, runSave],
  );
}
