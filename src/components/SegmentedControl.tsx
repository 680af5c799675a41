import { View } from 'react-native';

import { useServices } from '~/hooks/useRuntime';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';
import { applyOpacity } from '~/theme/palettes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface Props<Value> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `input` records an answer and marks it with a tick. `filter` changes what is displayed. */
  purpose?: 'input' | 'filter';
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  purpose = 'input',
}: Props<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { isNarrow, isStacked } = useScreenLayout();
  const selectedColor = purpose === 'input' ? 'onPrimaryFill' : 'onSurface';
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isStacked && styles.wrapping]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? selectedColor : 'onSurfaceVariant';
        const hasTick = isSelected && purpose === 'input' && !isNarrow;
        const icon = hasTick ? 'checkmark-sharp' : segment.icon;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            accessibilityHint={segment.description}
            onPress={() => {
              haptics.playSelection();
              onChange(segment.value);
            }}
            style={[styles.segment, isStacked && styles.padded, isSelected && styles[purpose]]}
          >
            <Row gap="xxs">
              {icon && <Icon name={icon} color={color} size={15} />}
              <AppText variant="subhead" weight="semibold" color={color} style={styles.label}>
                {segment.label}
              </AppText>
            </Row>
            {!!segment.description && (
              <AppText variant="footnote" color={color} align="center">
                {segment.description}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette, paletteName) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xxs,
    borderRadius: RADII.button,
    // Translucent, so that the track shows on both a card and the background.
    backgroundColor: applyOpacity(palette.divider, 0.7),
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.control,
  },
  padded: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  input: { backgroundColor: palette.primaryFill },
  filter: {
    backgroundColor: paletteName === 'light' ? palette.surface : palette.primaryFill,
    boxShadow: '0 1px 4px #00000026',
  },
}));
