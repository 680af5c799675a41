import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, color = 'onSurfaceVariant', size = 20 }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
