import { Line } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

import { ChartSymbols } from './ChartSymbols';
import type { PlotArea } from './geometry/axes';

interface Props {
  /** Undefined while nothing is inspected. Without a `y`, only the vertical line is drawn. */
  point: { x: number; y?: number | null } | undefined;
  area: PlotArea;
  color?: ColorRole;
}

export function InspectionCursor({ point, area, color = 'onSurface' }: Props) {
  const palette = usePalette();
  if (!point) return null;
  const { x, y } = point;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={area.top}
        y2={area.bottom}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      {typeof y === 'number' && (
        <ChartSymbols shape="circle" color={color} strokeWidth={3} points={[{ x, y }]} />
      )}
    </>
  );
}
