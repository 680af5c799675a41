import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SPACING } from '~/theme/metrics';

import { Card } from './Card';
import { Divider } from './Divider';
import { ICON_TILE_SIZE } from './IconTile';

interface Props {
  /** Each child must render a row: leave absent rows out instead of returning null from them. */
  children: ReactNode;
  hasIcons?: boolean;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, hasIcons = true }: Props) {
  const { isStacked } = useScreenLayout();
  const dividerInset = SPACING.md + (hasIcons && !isStacked ? ICON_TILE_SIZE + SPACING.sm : 0);
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={index}>
          {index > 0 && <Divider inset={dividerInset} />}
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xxs },
});
