import { StyleSheet } from 'react-native';

import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { FittedText } from '~/components/FittedText';
import { Touchable } from '~/components/Touchable';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText, joinParts } from '~/i18n/getText';
import { SIZES, SPACING } from '~/theme/metrics';

import type { DoseRowModel } from './describeDose';
import { DoseStateIcon } from './DoseStateIcon';

interface Props {
  row: DoseRowModel;
  /** Set for a pending dose, whose row shows and hides its actions. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function DoseRow({ row, isExpanded, onPress }: Props) {
  const { dose, state, timeText, detail } = row;
  const { isNarrow, isStacked } = useScreenLayout();
  return (
    <Touchable
      aria-label={joinParts(dose.name, timeText, detail)}
      aria-expanded={isExpanded}
      accessibilityHint={getText(
        `medications.hints.${dose.status === 'pending' ? 'log' : 'correct'}`,
      )}
      onPress={onPress}
      style={styles.row}
    >
      {!isStacked && <DoseStateIcon state={state} />}
      <Column style={styles.text}>
        <FittedText variant="headline">{dose.name}</FittedText>
        {(isNarrow || !!detail) && <Caption>{joinParts(isNarrow && timeText, detail)}</Caption>}
      </Column>
      {!isNarrow && (
        <Caption
          color={state === 'due' ? 'primary' : 'onSurfaceVariant'}
          weight={state === 'due' ? 'semibold' : 'regular'}
        >
          {timeText}
        </Caption>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingVertical: SPACING.sm - 2,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
