import { StyleSheet, View, type ViewProps } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SPACING } from '~/theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: 'center' | 'baseline' | 'flex-start' | 'flex-end' | 'stretch';
  /** Pushes the children to both ends, and wraps them when they do not fit. */
  isSpread?: boolean;
  isWrapping?: boolean;
  /** Becomes a column when the text is too large for side-by-side content. */
  canStack?: boolean;
}

export function Row({
  gap = 'xs',
  align = 'center',
  isSpread,
  isWrapping,
  canStack,
  style,
  ...viewProps
}: Props) {
  const isColumn = useScreenLayout().isStacked && canStack;
  const rowStyle = [
    styles.row,
    { alignItems: align },
    isSpread && styles.spread,
    (isSpread || isWrapping) && styles.wrapping,
  ];
  return <View style={[{ gap: SPACING[gap] }, !isColumn && rowStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
