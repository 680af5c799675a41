import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/Button';
import { Row } from '~/components/Row';
import type { DoseRowModel } from '~/features/medications/describeDose';
import { DoseRow } from '~/features/medications/DoseRow';
import { logDose } from '~/features/medications/logDose';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

/** Shows Take and Skip once the dose is due. A press on the row shows them earlier. */
export function PendingDoseRow({ row }: { row: DoseRowModel }) {
  const styles = useStyles();
  const runSave = useSaveAction();
  const [expansionOverride, setExpansionOverride] = useState<boolean | null>(null);
  const isExpanded = expansionOverride ?? row.state !== 'upcoming';
  const labelValues = { name: row.dose.name, time: row.timeText };
  return (
    <View>
      {isExpanded && <View style={styles.highlight} />}
      <DoseRow
        row={row}
        isExpanded={isExpanded}
        onPress={() => setExpansionOverride(!isExpanded)}
      />
      {isExpanded && (
        <Row align="stretch" style={styles.actions}>
          <Button
            tone="surface"
            shape="compact"
            label={getText('medications.skip')}
            accessibilityLabel={getText('medications.skipDose', labelValues)}
            onPress={() => runSave((runtime) => logDose(runtime, row.dose, 'skipped'))}
            style={styles.skip}
          />
          <Button
            shape="compact"
            icon="checkmark-sharp"
            label={getText('medications.take')}
            accessibilityLabel={getText('medications.takeDose', labelValues)}
            onPress={() => runSave((runtime) => logDose(runtime, row.dose, 'taken'))}
            style={styles.take}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: SPACING.xxs,
    left: SPACING.xs,
    right: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: palette.primaryContainer,
  },
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  skip: { flex: 2 },
  take: { flex: 3 },
}));
