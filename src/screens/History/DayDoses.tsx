import { useNavigation } from '@react-navigation/native';

import { EmptyRow } from '~/components/EmptyRow';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import type { CalendarDate } from '~/domain/calendarDate';
import { sortDoses } from '~/domain/doses';
import { summarizeDoseEvents } from '~/features/medications/doseHistory';
import { LoggedDoseList } from '~/features/medications/LoggedDoseList';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

export function DayDoses({ date }: { date: CalendarDate }) {
  const navigation = useNavigation();
  const doseEvents = useRecords('doseEvents', { from: date, to: date });
  const hasMedications = useRecords('medications').length > 0;
  const title = getText('medications.doses');
  const addDose = () => navigation.navigate('DoseForm', { date });

  if (doseEvents.length === 0) {
    return (
      hasMedications && (
        <EmptyRow
          icon="medkit-outline"
          title={title}
          message={getText('common.noneOnDay')}
          actionLabel={getText('common.add')}
          onPress={addDose}
        />
      )
    );
  }
  return (
    <>
      <SectionHeader title={title} detail={summarizeDoseEvents(doseEvents)} />
      <LoggedDoseList doseEvents={sortDoses(doseEvents)}>
        <ListRow
          title={getText('medications.doseForm.addTitle')}
          titleColor="primary"
          onPress={addDose}
        />
      </LoggedDoseList>
    </>
  );
}
