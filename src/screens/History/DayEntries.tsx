import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import type { CalendarDate } from '~/domain/calendarDate';
import {
  describeDailyLog,
  describeEarCheck,
  describeEpisode,
} from '~/features/history/describeEntries';
import { useHistoryDay } from '~/features/history/useHistoryDay';
import { useCurrentDate } from '~/hooks/useClockValue';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

export function DayEntries({ date }: { date: CalendarDate }) {
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const preferences = usePreferences();
  const { episodes, earChecks, dailyLog, hasEntries } = useHistoryDay(date);
  const openDailyLog = () => navigate('DailyLog', { date });
  const emptyRowProps = {
    message: getText('common.noneOnDay'),
    actionLabel: getText('common.add'),
  };
  return (
    <>
      <SectionHeader
        title={formatter.formatRecentDate(date, useCurrentDate(), 'full')}
        detail={
          episodes.length > 0
            ? getText('common.episodeCount', { count: episodes.length })
            : getText('history.noEpisodes')
        }
      />
      {hasEntries && (
        <ListGroup>
          {episodes.map((episode) => (
            <ListRow
              key={episode.id}
              icon="pulse"
              iconColor="episode"
              {...describeEpisode(episode, date, formatter)}
              onPress={() => navigate('EpisodeForm', { episodeId: episode.id })}
            />
          ))}
          {earChecks.map((check) => (
            <ListRow
              key={check.id}
              icon="ear"
              iconColor="ringing"
              {...describeEarCheck(check, formatter)}
              onPress={() => navigate('EarCheck', { earCheckId: check.id })}
            />
          ))}
          {dailyLog && (
            <ListRow
              icon="reader"
              iconColor="success"
              {...describeDailyLog(dailyLog, preferences, formatter)}
              onPress={openDailyLog}
            />
          )}
        </ListGroup>
      )}
      {!dailyLog && (
        <EmptyRow
          icon="reader-outline"
          title={getText('dailyLog.title')}
          onPress={openDailyLog}
          {...emptyRowProps}
        />
      )}
      {earChecks.length === 0 && (
        <EmptyRow
          icon="ear-outline"
          title={getText('earCheck.title')}
          onPress={() => navigate('EarCheck', { date })}
          {...emptyRowProps}
        />
      )}
    </>
  );
}
