import { useServices } from '~/hooks/useRuntime';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: Props) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="checkmark-sharp" color="onPrimaryFill" size={18} />}
      <AppText
        variant="subhead"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'onPrimaryFill' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: palette.surfaceVariant,
  },
  selected: { backgroundColor: palette.primaryFill },
  label: { flexShrink: 1 },
}));
