import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '~/components/AppDialog';
import { ListRow, type ListRowProps } from '~/components/ListRow';
import type { CalendarDate } from '~/domain/calendarDate';
import { useEpisodeControls } from '~/features/episodes/useEpisodeControls';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

export function AddMenu({ date, onClose }: { date: CalendarDate; onClose: () => void }) {
  const { navigate } = useNavigation();
  const { startAndOpen } = useEpisodeControls();
  const items: (ListRowProps & { onPress: () => void })[] = [
    { icon: 'play', title: getText('history.addMenu.startNow'), onPress: startAndOpen },
    {
      icon: 'pulse',
      iconColor: 'episode',
      title: getText('history.addMenu.pastEpisode'),
      onPress: () => navigate('EpisodeForm', { date }),
    },
    {
      icon: 'reader',
      iconColor: 'success',
      title: getText('dailyLog.title'),
      onPress: () => navigate('DailyLog', { date }),
    },
    {
      icon: 'ear',
      iconColor: 'ringing',
      title: getText('earCheck.title'),
      onPress: () => navigate('EarCheck', { date }),
    },
    {
      icon: 'headset',
      title: getText('history.addMenu.hearingTest'),
      onPress: () => navigate('HearingTestForm', { date }),
    },
    {
      icon: 'bandage',
      title: getText('history.addMenu.treatment'),
      onPress: () => navigate('TreatmentForm', { date }),
    },
  ];
  return (
    <AppDialog
      title={getText('history.addMenu.title', { date: useFormatter().formatDate(date, 'long') })}
      onDismiss={onClose}
      actions={[{ label: getText('common.cancel'), tone: 'text', onPress: onClose }]}
    >
      <View style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -SPACING.md } });
