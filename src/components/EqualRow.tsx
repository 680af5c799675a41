import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import type { SPACING } from '~/theme/metrics';

import { Row } from './Row';

interface Props {
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

/** Gives its children equal widths, or stacks them when the text is large. */
export function EqualRow({ gap, children }: Props) {
  const { isStacked } = useScreenLayout();
  return (
    <Row gap={gap} align="stretch" canStack>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.cell}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
