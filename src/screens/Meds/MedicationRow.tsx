import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { FittedText } from '~/components/FittedText';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { Touchable } from '~/components/Touchable';
import type { MedicationRowModel } from '~/features/medications/medicationList';
import { logAsNeededDose } from '~/features/medications/unscheduledDoses';
import { useFormatter } from '~/hooks/useFormatter';
import { useSaveAction } from '~/hooks/useSaveAction';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

function getTileProps({ medication, isReminderPaused }: MedicationRowModel) {
  if (!medication.active) return { name: 'pause', color: 'onSurfaceVariant' } as const;
  if (medication.kind === 'asNeeded') return { name: 'medkit', color: 'episode' } as const;
  if (isReminderPaused) return { name: 'notifications-off', color: 'warning' } as const;
  return { name: 'alarm' } as const;
}

/** Opens the medication's form. An active as-needed medication also has a button that logs a dose. */
export function MedicationRow({ row }: { row: MedicationRowModel }) {
  const { medication, detail } = row;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const runSave = useSaveAction();
  const { isNarrow, isStacked } = useScreenLayout();
  const canLogDose = medication.active && medication.kind === 'asNeeded';
  return (
    <View style={[styles.container, !isNarrow && styles.sideBySide]}>
      <Touchable
        onPress={() => navigation.navigate('MedicationForm', { medicationId: medication.id })}
        style={[styles.summary, !isNarrow && styles.flexible]}
      >
        {!isStacked && <IconTile {...getTileProps(row)} />}
        <Column style={styles.text}>
          <FittedText variant="headline">{medication.name}</FittedText>
          {!!detail && <Caption>{detail}</Caption>}
        </Column>
        {(isNarrow || !canLogDose) && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {canLogDose && (
        <Button
          tone="tonal"
          shape="pill"
          label={getText('medications.logDose')}
          accessibilityLabel={getText('medications.logDoseOf', { name: medication.name })}
          onPress={() => runSave((runtime) => logAsNeededDose(runtime, medication, formatter))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
  text: { flex: 1, gap: 2 },
});
