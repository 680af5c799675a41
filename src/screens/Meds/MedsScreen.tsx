import { useNavigation } from '@react-navigation/native';

import { Button } from '~/components/Button';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useAddMedication } from '~/features/medications/useAddMedication';
import { PausedRemindersBanner } from '~/features/reminders/PausedRemindersBanner';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { MedicationSections } from './MedicationSections';
import { NoMedicationsCard } from './NoMedicationsCard';
import { ReminderStatusBanner } from './ReminderStatusBanner';
import { TodayDosesCard } from './TodayDosesCard';

export function MedsScreen() {
  const navigation = useNavigation();
  const addMedication = useAddMedication();
  const hasMedications = useRecords('medications').length > 0;
  return (
    <Screen
      title={getText('common.tabs.meds')}
      isWide
      headerAccessory={
        <Button
          tone="tonal"
          shape="pill"
          icon="add"
          label={getText('common.add')}
          accessibilityLabel={getText('medications.form.addTitle')}
          onPress={addMedication}
        />
      }
    >
      <TwoColumns
        first={
          <>
            <PausedRemindersBanner />
            <ReminderStatusBanner />
            {!hasMedications && <NoMedicationsCard onAdd={addMedication} />}
            <TodayDosesCard />
          </>
        }
        second={
          <>
            <MedicationSections />
            <ListGroup>
              <ListRow
                icon="time"
                title={getText('medications.history.title')}
                onPress={() => navigation.navigate('DoseHistory')}
              />
            </ListGroup>
          </>
        }
      />
    </Screen>
  );
}
