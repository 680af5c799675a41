import { Path } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

import type { Point } from './geometry/axes';
import { buildSymbolPath, type SymbolShape } from './geometry/symbols';

export interface SymbolStyle {
  shape: SymbolShape;
  color: ColorRole;
  /** Strokes the shape instead of filling it. A cross, a tick and a dash need it. */
  strokeWidth?: number;
  opacity?: number;
}

interface Props extends SymbolStyle {
  points: readonly Point[];
  radius?: number;
}

/** Draws all `points` as one path. A filled circle has a rim that separates it from a line. */
export function ChartSymbols({ shape, color, strokeWidth, opacity, points, radius = 5 }: Props) {
  const palette = usePalette();
  if (points.length === 0) return null;
  const rimWidth = shape === 'circle' ? radius / 5 : 0;
  return (
    <Path
      d={buildSymbolPath(shape, points, radius)}
      fill={strokeWidth ? palette.surface : palette[color]}
      stroke={strokeWidth ? palette[color] : palette.surface}
      strokeWidth={strokeWidth ?? rimWidth}
      strokeLinecap="round"
      opacity={opacity}
    />
  );
}
