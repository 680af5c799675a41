import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Column } from '~/components/Column';
import { Metric } from '~/components/Metric';
import { Row } from '~/components/Row';
import { getIdDate } from '~/domain/records/recordTypes';
import { DoseRow } from '~/features/medications/DoseRow';
import { DoseStateIcon } from '~/features/medications/DoseStateIcon';
import { loadTodayDoses } from '~/features/medications/todayDoses';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { PendingDoseRow } from './PendingDoseRow';

export function TodayDosesCard() {
  const navigation = useNavigation();
  const { rows, takenCountText } = useViewModel(loadTodayDoses);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <Column style={styles.shrinking}>
          <CardHeader title={getText('medications.todaysDoses')} />
          <Metric value={takenCountText} unit={getText('medications.states.taken')} />
        </Column>
        <Row aria-hidden isWrapping gap="xxs" style={styles.shrinking}>
          {rows.map(({ dose, state }) => (
            <DoseStateIcon
              key={dose.id}
              state={dose.status === 'pending' ? 'upcoming' : state}
              size={22}
            />
          ))}
        </Row>
      </Row>
      {rows.map((row) => {
        const { id, status } = row.dose;
        return status === 'pending' ? (
          <PendingDoseRow key={id} row={row} />
        ) : (
          <DoseRow
            key={id}
            row={row}
            onPress={() => navigation.navigate('DoseForm', { date: getIdDate(id), doseId: id })}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: SPACING.xxs },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxs },
  shrinking: { flexShrink: 1 },
});
