import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { Column } from '~/components/Column';
import { EmptyRow } from '~/components/EmptyRow';
import { ListScreen } from '~/components/ListScreen';
import { SectionHeader } from '~/components/SectionHeader';
import { loadDoseHistory, summarizeDoseEvents } from '~/features/medications/doseHistory';
import { LoggedDoseList } from '~/features/medications/LoggedDoseList';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

const PAGE_DAY_COUNT = 30;

export function DoseHistoryScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { diary } = useRuntime();
  const [maxDayCount, setMaxDayCount] = useState(PAGE_DAY_COUNT);
  useStore(diary.changes);
  const days = loadDoseHistory(diary, maxDayCount);
  return (
    <ListScreen
      title={getText('medications.history.title')}
      subtitle={days.length > 0 ? getText('medications.history.subtitle') : undefined}
      back={{ label: getText('common.tabs.meds') }}
      headerAccessory={
        <Button
          tone="tonal"
          shape="pill"
          icon="add"
          label={getText('common.add')}
          accessibilityLabel={getText('medications.doseForm.addTitle')}
          onPress={() => navigation.navigate('DoseForm', { date: currentDate })}
        />
      }
      items={days}
      getItemKey={({ date }) => date}
      onEndReached={() => setMaxDayCount(days.length + PAGE_DAY_COUNT)}
      emptyState={
        <EmptyRow
          icon="time-outline"
          title={getText('common.noEntries')}
          message={getText('medications.history.emptyMessage')}
        />
      }
      renderItem={({ date, doseEvents }) => (
        <Column gap="sm">
          <SectionHeader
            title={
              date === currentDate
                ? getText('common.today')
                : formatter.formatRecentDate(date, currentDate, 'full')
            }
            detail={summarizeDoseEvents(doseEvents)}
          />
          <LoggedDoseList doseEvents={doseEvents} />
        </Column>
      )}
    />
  );
}
