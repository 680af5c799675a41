import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '~/components/AppText';
import { Row } from '~/components/Row';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { usePalette } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

const BAR_HEIGHT = 12;

/** The longest bar leaves the rest of its row to the count. */
const MAX_BAR_WIDTH_PCT = 76;

interface Props {
  label: string;
  count: number;
  /** From 0 to 1. */
  fraction: number;
  isEmphasized: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function SymptomBar({ label, count, fraction, isEmphasized, onLayout }: Props) {
  const palette = usePalette();
  const { isStacked } = useScreenLayout();
  const barStyle = {
    width: `${fraction * MAX_BAR_WIDTH_PCT}%`,
    backgroundColor: isEmphasized ? palette.episode : palette.heatmap1,
  } as const;
  return (
    <Row canStack gap="xxs" onLayout={onLayout} style={styles.row}>
      <AppText
        variant="subhead"
        weight={isEmphasized ? 'semibold' : 'regular'}
        style={!isStacked && styles.label}
      >
        {label}
      </AppText>
      <Row style={!isStacked && styles.track}>
        <View style={[styles.bar, barStyle]} />
        <AppText variant="subhead" weight="semibold">
          {count}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  label: { width: '42%' },
  track: { flex: 1 },
  bar: { minWidth: SPACING.xxs, height: BAR_HEIGHT, borderRadius: RADII.full },
});
