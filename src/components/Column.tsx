import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '~/theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent, and lets its text wrap. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: Props) {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({ flexible: { flexGrow: 1, flexShrink: 1, minWidth: 0 } });
