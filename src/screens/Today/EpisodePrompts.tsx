import { useNavigation } from '@react-navigation/native';

import { Banner } from '~/components/Banner';
import { describeEpisodeTimes, formatTimeOn } from '~/features/episodes/describeEpisodeTimes';
import { StillOngoingBanner } from '~/features/episodes/StillOngoingBanner';
import type { TodayModel } from '~/features/today/loadToday';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

/** Questions about episodes that are open for too long, open twice, or not rated. */
export function EpisodePrompts({ today }: { today: TodayModel }) {
  const { activeEpisode, otherOpenEpisodes, unratedEpisode, currentDate } = today;
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  return (
    <>
      {activeEpisode && <StillOngoingBanner episode={activeEpisode} />}
      {otherOpenEpisodes.map(({ id, startAt }) => (
        <Banner
          key={id}
          title={getText('episodes.duplicate.title')}
          message={getText('episodes.duplicate.message', {
            time: formatTimeOn(startAt, null, formatter),
          })}
          actions={[
            {
              label: getText('episodes.duplicate.action'),
              onPress: () => navigate('EpisodeForm', { episodeId: id, isEnding: true }),
            },
          ]}
        />
      ))}
      {unratedEpisode && (
        <Banner
          tone="primary"
          icon="pulse"
          title={getText('episodes.unrated.title')}
          message={describeEpisodeTimes(unratedEpisode, currentDate, formatter)}
          actions={[
            {
              label: getText('episodes.unrated.action'),
              onPress: () => navigate('EpisodeForm', { episodeId: unratedEpisode.id }),
            },
          ]}
        />
      )}
    </>
  );
}
