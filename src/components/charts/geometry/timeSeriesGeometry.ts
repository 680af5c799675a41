import { extent, pairs } from 'd3-array';
import { area as createArea, curveMonotoneX } from 'd3-shape';

import { countDays, DAYS_PER_WEEK, type DateRange } from '~/domain/calendarDate';
import { computeMeanValue, groupByPeriod, listPeriods, type DailyValue } from '~/domain/periods';

import {
  createDateScale,
  createValueScale,
  type HorizontalSpan,
  type PlotArea,
  type Point,
  type ValueDomain,
} from './axes';
import { buildBarPath } from './barGeometry';
import { classifyRangeLength } from './rangeLength';

export interface PeriodMean {
  period: DateRange;
  /** Null when the period has no value. */
  value: number | null;
}

interface LinePoint {
  x: number;
  y: number | null;
}

type TimeSeriesPoint = PeriodMean & HorizontalSpan & LinePoint;

export type TimeSeriesGeometry = ReturnType<typeof buildTimeSeriesGeometry>;

const MAX_POINTS_WITH_DOTS = 31;
const SERIES_UNITS = {
  week: 'day',
  month: 'day',
  quarter: 'day',
  year: 'week',
  multiYear: 'month',
} as const;

/** Returns the unit that keeps a series of up to ten years at 124 points or fewer. */
export function getSeriesUnit(range: DateRange) {
  return SERIES_UNITS[classifyRangeLength(range)];
}

/**
 * Splits `range` by `getSeriesUnit`. A first week or month that is clipped to a few days joins the
 * next, because the mean of so few values would look like a spike.
 */
export function listSeriesPeriods(range: DateRange): DateRange[] {
  const unit = getSeriesUnit(range);
  const periods = listPeriods(range, unit);
  const [first, second, ...others] = periods;
  if (unit === 'day' || !first || !second || countDays(first) >= DAYS_PER_WEEK) return periods;
  return [{ from: first.from, to: second.to }, ...others];
}

/** Returns the mean of `values` in each of the periods from `listSeriesPeriods`. */
export function buildSeries(values: readonly DailyValue[], range: DateRange): PeriodMean[] {
  return averageByPeriod(values, listSeriesPeriods(range));
}

export function averageByPeriod(
  values: readonly DailyValue[],
  periods: readonly DateRange[],
): PeriodMean[] {
  return groupByPeriod(values, periods, ({ date }) => date).map(({ period, items }) => ({
    period,
    value: computeMeanValue(items),
  }));
}

/**
 * Returns a domain that contains `values` and spans at least `minSpan`, so that a flat series
 * looks flat. It is negative only where a value is.
 */
export function fitDomain(values: readonly (number | null)[], minSpan: number): ValueDomain {
  const [min = 0, max = 0] = extent(values, (value) => value);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const lowerBound = Math.max(min - padding, Math.min(0, min));
  return [lowerBound, Math.max(max, lowerBound + minSpan)];
}

/**
 * Returns a line that breaks where `y` is null, the straight segments that span those gaps, and
 * the area down to `baselineY`. A line with gaps has no area, whose slivers would look like bars.
 */
export function buildLinePaths(points: readonly LinePoint[], baselineY: number) {
  const area = createArea<LinePoint>()
    .defined(({ y }) => y !== null)
    .x(({ x }) => x)
    .y0(baselineY)
    .y1(({ y }) => y ?? baselineY)
    .curve(curveMonotoneX);
  const plottedPoints = points
    .map(({ x, y }, index) => ({ x, y, index }))
    .filter(({ y }) => y !== null);
  const gapPath = pairs(plottedPoints)
    .filter(([start, end]) => end.index - start.index > 1)
    .map(([start, end]) => `M${start.x},${start.y}L${end.x},${end.y}`)
    .join('');
  return {
    linePath: area.lineY1()(points) ?? '',
    gapPath,
    areaPath: gapPath ? '' : (area(points) ?? ''),
  };
}

/** Marks every point of a short series. In a long one, marks the last and the isolated points. */
function listDots(points: readonly LinePoint[]): Point[] {
  const hasValue = (index: number) => typeof points[index]?.y === 'number';
  const isShort = points.length <= MAX_POINTS_WITH_DOTS;
  const lastIndex = points.findLastIndex(({ y }) => y !== null);
  return points.flatMap(({ x, y }, index) => {
    const isIsolated = !hasValue(index - 1) && !hasValue(index + 1);
    return y !== null && (isShort || isIsolated || index === lastIndex) ? { x, y } : [];
  });
}

/** Lays out `series`, from `buildSeries`, as a line and as bars. */
export function buildTimeSeriesGeometry(
  series: readonly PeriodMean[],
  { range, domain, area }: { range: DateRange; domain: ValueDomain; area: PlotArea },
) {
  const { getSpan } = createDateScale(range, area);
  const { getY, ticks } = createValueScale(domain, area);
  const points = series.map(({ period, value }): TimeSeriesPoint => ({
    period,
    value,
    ...getSpan(period),
    y: value === null ? null : getY(value),
  }));
  // A recorded 0 keeps a visible stub, which tells it from a missing value.
  const barPaths = points.flatMap((point) =>
    point.y === null ? [] : buildBarPath(point, Math.min(point.y, area.bottom - 2), area.bottom),
  );
  return {
    points,
    ticks,
    dots: listDots(points),
    barsPath: barPaths.join(''),
    ...buildLinePaths(points, area.bottom),
  };
}
