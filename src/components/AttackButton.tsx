import type { StyleProp, ViewStyle } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';
import type { TextVariant } from '~/theme/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isPrimary?: boolean;
  isCentered?: boolean;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A large button that can be found and pressed without focusing the eyes. */
export function AttackButton(props: Props) {
  const { label, onPress, icon, isPrimary, isCentered = isPrimary, variant, style } = props;
  const styles = useStyles();
  const { isStacked } = useScreenLayout();
  const color = isPrimary ? 'onPrimaryFill' : 'onSurface';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary, isCentered && styles.centered, style]}
    >
      {icon && !isStacked && <Icon name={icon} color={color} size={28} />}
      <AppText variant={variant ?? 'attackLabel'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.attackAction,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surfaceVariant,
  },
  primary: { borderColor: palette.outline, backgroundColor: palette.primaryFill },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
}));
