import { scaleLinear } from 'd3-scale';

import type { HorizontalSpan, PlotArea } from './axes';

interface Bar extends HorizontalSpan {
  value: number;
  /** The top of the bar. */
  y: number;
  /** Empty for a value of 0. */
  path: string;
}

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 6;

/** Returns a bar with rounded top corners, centred in `span`. */
export function buildBarPath(span: HorizontalSpan, top: number, bottom: number): string {
  if (top >= bottom) return '';
  const width = Math.min(MAX_BAR_WIDTH, (span.right - span.left) * BAR_WIDTH_RATIO);
  const radius = Math.min(MAX_CORNER_RADIUS, width / 3, bottom - top);
  const arc = `a${radius},${radius} 0 0 1 ${radius},`;
  return [
    `M${span.x - width / 2},${bottom}V${top + radius}`,
    `${arc}${-radius}h${width - 2 * radius}${arc}${radius}`,
    `V${bottom}z`,
  ].join('');
}

/** Returns one equally wide bar for each of `values`. The greatest reaches the top of `area`. */
export function buildBars(values: readonly number[], area: PlotArea): Bar[] {
  const getX = scaleLinear([0, values.length], [area.left, area.right]);
  const getY = scaleLinear([0, Math.max(1, ...values)], [area.bottom, area.top]);
  return values.map((value, index) => {
    const span = { left: getX(index), right: getX(index + 1), x: getX(index + 0.5) };
    const y = getY(value);
    return { ...span, value, y, path: buildBarPath(span, y, area.bottom) };
  });
}
