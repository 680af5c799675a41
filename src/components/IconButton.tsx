import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES } from '~/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: 'tonal' | 'filled' | 'surface';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone = 'tonal',
  isDisabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.base, styles[tone]]}
    >
      <Icon name={icon} size={24} color={tone === 'filled' ? 'onPrimaryFill' : 'primary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  base: {
    width: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonal: { backgroundColor: palette.primaryContainer },
  filled: { backgroundColor: palette.primaryFill },
  surface: { backgroundColor: palette.surface },
}));
