import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette, paletteName) => ({
  card: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: paletteName === 'light' ? '0 4px 14px #4A3A1C0D' : undefined,
  },
}));
