import { StyleSheet } from 'react-native';

import { Button } from '~/components/Button';
import { Column } from '~/components/Column';
import { ListRow } from '~/components/ListRow';
import { Touchable } from '~/components/Touchable';
import type { MedicationRowModel } from '~/features/medications/medicationList';
import { logAsNeededDose } from '~/features/medications/unscheduledDoses';
import { useFormatter } from '~/hooks/useFormatter';
import { useSaveAction } from '~/hooks/useSaveAction';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

interface Props {
  row: MedicationRowModel;
  onPress: () => void;
}

export function AsNeededRow({ row: { medication, detail }, onPress }: Props) {
  const formatter = useFormatter();
  const runSave = useSaveAction();
  const { isNarrow } = useScreenLayout();
  return (
    <Column style={!isNarrow && styles.row}>
      <Touchable onPress={onPress} style={!isNarrow && styles.summary}>
        <ListRow icon="medkit" iconColor="episode" title={medication.name} subtitle={detail} />
      </Touchable>
      <Button
        tone="tonal"
        shape="pill"
        label={getText('medications.logDose')}
        accessibilityLabel={getText('medications.logDoseOf', { name: medication.name })}
        onPress={() => runSave((runtime) => logAsNeededDose(runtime, medication, formatter))}
        style={isNarrow && styles.stackedButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  summary: { flex: 1, marginRight: -SPACING.xs },
  stackedButton: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
