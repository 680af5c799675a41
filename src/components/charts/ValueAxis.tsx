import { G, Line } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { ChartText } from './ChartText';
import type { PlotArea, ValueTick } from './geometry/axes';

interface Props {
  ticks: readonly ValueTick[];
  area: PlotArea;
  formatValue?: (value: number) => string;
}

/** Grid lines, with their labels to the right of `area`. */
export function ValueAxis({ ticks, area, formatValue = String }: Props) {
  const palette = usePalette();
  return ticks.map(({ value, y }) => (
    <G key={value}>
      <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={palette.divider} />
      <ChartText text={formatValue(value)} x={area.right + SPACING.xs - 2} y={y} anchor="start" />
    </G>
  ));
}
