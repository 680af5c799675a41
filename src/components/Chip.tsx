import { useServices } from '~/hooks/useRuntime';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TICK_SIZE = 14;
const TICK_GAP = 2;
const PADDING = 18;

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
      {isSelected && <Icon name="checkmark-sharp" color="onPrimaryFill" size={TICK_SIZE} />}
      <FittedText
        variant="subhead"
        weight="medium"
        color={isSelected ? 'onPrimaryFill' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: TICK_GAP,
    paddingVertical: SPACING.xs,
    paddingHorizontal: PADDING,
    borderRadius: RADII.card,
    backgroundColor: palette.surfaceVariant,
  },
  // The tick takes its width from the padding, so that no chip moves when one is selected.
  selected: {
    paddingHorizontal: PADDING - (TICK_SIZE + TICK_GAP) / 2,
    backgroundColor: palette.primaryFill,
  },
  label: { flexShrink: 1 },
}));
