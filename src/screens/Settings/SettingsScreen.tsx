import { Banner } from '~/components/Banner';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useDiarySelector } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { BackupSection } from './BackupSection';
import { DeleteAllButton } from './DeleteAllButton';
import { DiarySection } from './DiarySection';
import { DisplaySection } from './DisplaySection';
import { HealthSection } from './HealthSection';
import { RemindersSection } from './RemindersSection';
import { SubscriptionSection } from './SubscriptionSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  const invalidRecordCount = useDiarySelector((diary) => diary.countInvalidRecords());
  return (
    <Screen isWide title={getText('more.settings')} back={{ label: getText('common.back') }}>
      {invalidRecordCount > 0 && (
        <Banner
          title={getText('settings.invalidRecords.title', { count: invalidRecordCount })}
          message={getText('settings.invalidRecords.message')}
        />
      )}
      <TwoColumns
        first={
          <>
            <DisplaySection />
            <DiarySection />
            <RemindersSection />
          </>
        }
        second={
          <>
            <HealthSection />
            <SyncSection />
            <BackupSection />
            <SubscriptionSection />
            <DeleteAllButton />
          </>
        }
      />
    </Screen>
  );
}
