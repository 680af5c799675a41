import { Screen } from '~/components/Screen';
import { getText } from '~/i18n/getText';

import { BackupSection } from './BackupSection';
import { HealthSection } from './HealthSection';
import { RemindersSection } from './RemindersSection';
import { SubscriptionSection } from './SubscriptionSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  return (
    <Screen title={getText('more.settings')} back={{ label: getText('common.back') }}>
      <RemindersSection />
      <HealthSection />
      <SyncSection />
      <BackupSection />
      <SubscriptionSection />
    </Screen>
  );
}
