import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Divider } from '~/components/Divider';
import { EmptyRow } from '~/components/EmptyRow';
import { Row } from '~/components/Row';
import { loadTodayDoses } from '~/features/medications/todayDoses';
import { useAddMedication } from '~/features/medications/useAddMedication';
import { PausedRemindersBanner } from '~/features/reminders/PausedRemindersBanner';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';

import { DueDoseRow } from './DueDoseRow';

const MAX_DUE_ROW_COUNT = 3;

export function DosesCard() {
  const navigation = useNavigation();
  const addMedication = useAddMedication();
  const { hasMedications, rows, dueRows, nextRow, takenCountText } = useViewModel(loadTodayDoses);
  const title = getText('medications.doses');
  const openMeds = () => navigation.navigate('Home', { screen: 'Meds' });

  if (rows.length === 0) {
    return hasMedications ? (
      <EmptyRow
        icon="medkit-outline"
        title={title}
        message={getText('medications.nothingScheduled')}
        onPress={openMeds}
      />
    ) : (
      <EmptyRow
        icon="medkit-outline"
        title={title}
        message={getText('medications.noMedications')}
        actionLabel={getText('common.add')}
        onPress={addMedication}
      />
    );
  }

  const hiddenRowCount = dueRows.length - MAX_DUE_ROW_COUNT;
  return (
    <>
      <PausedRemindersBanner />
      <Card>
        <CardHeader
          icon="medkit"
          title={title}
          detail={getText('medications.takenCount', { value: takenCountText })}
          onPress={openMeds}
        />
        {dueRows.slice(-MAX_DUE_ROW_COUNT).map((row) => (
          <DueDoseRow key={row.dose.id} row={row} />
        ))}
        {hiddenRowCount > 0 && (
          <Caption>{getText('medications.moreDue', { count: hiddenRowCount })}</Caption>
        )}
        {nextRow && dueRows.length > 0 && <Divider />}
        {nextRow && (
          <Row accessible isSpread gap="xxs">
            <Caption style={styles.nextDose}>
              {getText('medications.next', {
                name: `${nextRow.dose.name} ${nextRow.dose.dose}`.trim(),
              })}
            </Caption>
            <AppText variant="subhead" weight="semibold">
              {nextRow.timeText}
            </AppText>
          </Row>
        )}
        {!nextRow && dueRows.length === 0 && <Caption>{getText('medications.allLogged')}</Caption>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ nextDose: { flexShrink: 1 } });
