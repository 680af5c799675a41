import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { EqualRow } from '~/components/EqualRow';
import type { TodayModel } from '~/features/today/loadToday';
import { getText } from '~/i18n/getText';

import { TaskCard } from './TaskCard';

export function DailyTasks({ today }: { today: TodayModel }) {
  const navigation = useNavigation();
  const openDailyLog = () => navigation.navigate('DailyLog', {});
  const openEarCheck = () => navigation.navigate('EarCheck', {});

  if (!today.hasEntries) {
    return (
      <>
        <EmptyRow
          icon="reader-outline"
          title={getText('dailyLog.title')}
          message={getText('common.noEntries')}
          actionLabel={getText('common.add')}
          onPress={openDailyLog}
        />
        <EmptyRow
          icon="ear-outline"
          title={getText('earCheck.title')}
          message={getText('common.noEntries')}
          actionLabel={getText('today.earCheck.check')}
          onPress={openEarCheck}
        />
      </>
    );
  }

  return (
    <EqualRow gap="sm">
      <TaskCard
        icon="reader"
        color="success"
        title={getText('dailyLog.title')}
        status={today.dailyLog}
        onPress={openDailyLog}
      />
      <TaskCard
        icon="ear"
        color="ringing"
        title={getText('earCheck.title')}
        status={today.earCheck}
        onPress={openEarCheck}
      />
    </EqualRow>
  );
}
