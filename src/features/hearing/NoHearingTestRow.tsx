import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import type { CalendarDate } from '~/domain/calendarDate';
import { getText } from '~/i18n/getText';

/** Opens the form for a new test on `date`, which defaults to the current date. */
export function NoHearingTestRow({ message, date }: { message: string; date?: CalendarDate }) {
  const navigation = useNavigation();
  return (
    <EmptyRow
      icon="headset-outline"
      title={getText('hearing.test')}
      message={message}
      actionLabel={getText('common.add')}
      onPress={() => navigation.navigate('HearingTestForm', { date })}
    />
  );
}
