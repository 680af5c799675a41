import { StyleSheet, View } from 'react-native';

import { usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';
import { applyOpacity, type ColorRole } from '~/theme/palettes';

import { Icon, type IconName } from './Icon';

export const ICON_TILE_SIZE = 36;

export function IconTile({ name, color = 'primary' }: { name: IconName; color?: ColorRole }) {
  const palette = usePalette();
  const backgroundColor =
    color === 'primary' ? palette.primaryContainer : applyOpacity(palette[color], 0.14);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
