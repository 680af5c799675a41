import { useNavigation } from '@react-navigation/native';

import { Banner } from '~/components/Banner';
import { getElapsedMs } from '~/domain/episodes';
import type { Episode } from '~/domain/records/episode';
import { useCurrentMinuteMs } from '~/hooks/useClockValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { useSaveAction } from '~/hooks/useSaveAction';
import { formatDuration } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';

import { ongoingConfirmedAtValue, shouldAskIfOngoing } from './stillOngoing';

export function StillOngoingBanner({ episode }: { episode: Episode }) {
  const navigation = useNavigation();
  const runSave = useSaveAction();
  const nowMs = useCurrentMinuteMs();
  if (!shouldAskIfOngoing(episode, useDeviceValue(ongoingConfirmedAtValue), nowMs)) return null;
  return (
    <Banner
      icon="help-circle"
      title={getText('episodes.stillOngoing.title')}
      message={getText('episodes.stillOngoing.message', {
        duration: formatDuration(getElapsedMs(episode.startAt, nowMs)),
      })}
      actions={[
        {
          label: getText('episodes.stillOngoing.confirm'),
          onPress: () =>
            runSave(({ diary }) => diary.setDeviceValue(ongoingConfirmedAtValue, nowMs)),
        },
        {
          label: getText('episodes.stillOngoing.setEnd'),
          onPress: () =>
            navigation.navigate('EpisodeForm', { episodeId: episode.id, isEnding: true }),
        },
      ]}
    />
  );
}
