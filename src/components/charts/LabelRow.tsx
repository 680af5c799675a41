import { LABEL_ROW_HEIGHT } from './chartLayout';
import { ChartText } from './ChartText';
import type { AxisLabel } from './geometry/axes';

/** The labels of a horizontal axis, in a row that starts at `top`. */
export function LabelRow({ labels, top }: { labels: readonly AxisLabel[]; top: number }) {
  return labels.map((label) => (
    <ChartText key={label.x} {...label} y={top + LABEL_ROW_HEIGHT / 2} />
  ));
}
