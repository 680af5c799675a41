import { G, Line } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';

import { ChartText } from './ChartText';
import type { PlotArea, ValueTick } from './geometry/axes';

const LABEL_GAP = 6;

interface Props {
  ticks: readonly ValueTick[];
  area: PlotArea;
  side?: 'left' | 'right';
  formatValue?: (value: number) => string;
}

/** Grid lines, with their labels beside `area`. */
export function ValueAxis({ ticks, area, side = 'right', formatValue = String }: Props) {
  const palette = usePalette();
  const placement =
    side === 'right'
      ? ({ x: area.right + LABEL_GAP, anchor: 'start' } as const)
      : ({ x: area.left - LABEL_GAP, anchor: 'end' } as const);
  return ticks.map(({ value, y }) => (
    <G key={value}>
      <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={palette.divider} />
      <ChartText text={formatValue(value)} y={y} {...placement} />
    </G>
  ));
}
