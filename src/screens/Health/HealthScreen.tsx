import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { Screen } from '~/components/Screen';
import { hasHealthSamples } from '~/features/health/healthRanges';
import { HealthStatusBanner } from '~/features/health/HealthStatusBanner';
import { useHealthStatus } from '~/features/health/useHealthStatus';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { ConnectCard } from './ConnectCard';
import { HealthHistory } from './HealthHistory';

export function HealthScreen() {
  const { navigate } = useNavigation();
  const status = useHealthStatus();
  const currentDate = useCurrentDate();
  const hasSamples = useDiarySelector((diary) => hasHealthSamples(diary, currentDate));
  return (
    <Screen
      title={getText('more.health')}
      subtitle={getText('health.subtitle')}
      back={{ label: getText('common.tabs.more') }}
      isWide={hasSamples}
    >
      {status === 'off' && !hasSamples ? <ConnectCard /> : <HealthStatusBanner status={status} />}
      {hasSamples ? (
        <HealthHistory />
      ) : (
        <EmptyRow
          icon="create-outline"
          title={getText('health.manualEntry.title')}
          message={getText('health.manualEntry.message')}
          onPress={() => navigate('DailyLog', {})}
        />
      )}
    </Screen>
  );
}
