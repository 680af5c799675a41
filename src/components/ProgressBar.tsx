import { clamp } from 'es-toolkit/math';
import { View } from 'react-native';

import { createThemedStyles, usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

/** Decorative: the text beside it must state the same value. */
export function ProgressBar({ fraction, color = 'primary' }: Props) {
  const styles = useStyles();
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: usePalette()[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: 10, borderRadius: RADII.full, backgroundColor: palette.surfaceVariant },
  fill: { height: '100%', borderRadius: RADII.full },
}));
