import { Screen } from '~/components/Screen';
import { getText } from '~/i18n/getText';

import { BackupRow } from './BackupRow';
import { DosesCard } from './DosesCard';
import { WeatherCard } from './WeatherCard';

export function TodayScreen() {
  return (
    <Screen title={getText('common.tabs.today')}>
      <WeatherCard />
      <DosesCard />
      <BackupRow />
    </Screen>
  );
}
