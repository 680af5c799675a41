import { useNavigation } from '@react-navigation/native';

import { Button } from '~/components/Button';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useMilestoneCelebration } from '~/features/streak/useMilestoneCelebration';
import { loadToday } from '~/features/today/loadToday';
import { useFormatter } from '~/hooks/useFormatter';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';

import { BackupRow } from './BackupRow';
import { DailyTasks } from './DailyTasks';
import { DosesCard } from './DosesCard';
import { EpisodePrompts } from './EpisodePrompts';
import { RestoreRow } from './RestoreRow';
import { RunningEpisodeCard } from './RunningEpisodeCard';
import { StartEpisodeButton } from './StartEpisodeButton';
import { StreakCard } from './StreakCard';
import { WeatherCard } from './WeatherCard';

export function TodayScreen() {
  const navigation = useNavigation();
  const today = useViewModel(loadToday);
  const { activeEpisode, currentDate, streak } = today;
  useMilestoneCelebration(streak);
  return (
    <Screen
      isWide
      overline={useFormatter().formatDate(currentDate, 'full')}
      title={getText('common.tabs.today')}
      headerAccessory={
        <Button
          tone="tonal"
          shape="pill"
          icon="hand-left"
          label={getText('more.helpCard')}
          onPress={() => navigation.navigate('HelpCard')}
        />
      }
    >
      <TwoColumns
        first={
          <>
            {activeEpisode ? (
              <RunningEpisodeCard episode={activeEpisode} currentDate={currentDate} />
            ) : (
              <StartEpisodeButton />
            )}
            <EpisodePrompts today={today} />
            {!today.isStreakHidden && <StreakCard streak={streak} currentDate={currentDate} />}
            <DailyTasks today={today} />
          </>
        }
        second={
          <>
            <WeatherCard />
            <DosesCard />
            <BackupRow />
            {!today.hasEntries && <RestoreRow />}
          </>
        }
      />
    </Screen>
  );
}
