import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  filled: { background: 'primaryFill', foreground: 'onPrimaryFill' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  surface: { background: 'surface', foreground: 'primary' },
  /** For use on `primaryFill`. */
  inverse: { background: 'onPrimaryFill', foreground: 'primaryFillVariant' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: null, foreground: 'error' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  shape?: 'regular' | 'compact' | 'pill';
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when it is unclear out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'filled',
  shape = 'regular',
  icon,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        styles[shape],
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant={shape === 'regular' ? 'headline' : 'subhead'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs - 2,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.button },
  compact: { borderRadius: RADII.control, paddingHorizontal: SPACING.xs },
  pill: { borderRadius: RADII.card },
  label: { flexShrink: 1 },
});
