import type { PlotArea } from './geometry/axes';

/** Leaves room for the upper half of the top tick's label. */
const TOP_INSET = 10;

/** Leaves room for the left half of a symbol on the first day. */
const LEFT_INSET = 4;

const VALUE_AXIS_WIDTH = 28;
export const MARKER_ROW_HEIGHT = 18;
export const LABEL_ROW_HEIGHT = 24;

/** An upper estimate for one digit of an axis label. */
export const DIGIT_WIDTH = 8;

/** Returns the area of a plot that has its value axis on the right. */
export function createPlotArea(
  chartWidth: number,
  plotHeight: number,
  axisWidth = VALUE_AXIS_WIDTH,
): PlotArea {
  return {
    left: LEFT_INSET,
    top: TOP_INSET,
    right: chartWidth - axisWidth,
    bottom: TOP_INSET + plotHeight,
  };
}
