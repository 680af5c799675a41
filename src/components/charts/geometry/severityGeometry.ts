import type { DateRange } from '~/domain/calendarDate';
import type { DailyValue } from '~/domain/periods';
import { MAX_SEVERITY } from '~/domain/records/episode';

import { createDateScale, createValueScale, type PlotArea } from './axes';
import type { PeriodMean } from './timeSeriesGeometry';

const BAND_GAP = 2;
const MAX_LARGE_DOT_COUNT = 40;
const MAX_MEDIUM_DOT_COUNT = 150;

/** Dots shrink as they multiply, so that ten years of them stay distinct. */
function getDotRadius(dotCount: number): number {
  if (dotCount <= MAX_LARGE_DOT_COUNT) return 5;
  return dotCount <= MAX_MEDIUM_DOT_COUNT ? 3.5 : 2;
}

/** Lays out one dot for each of `ratings`, and a band up to each of the `means` that has a value. */
export function buildSeverityGeometry(
  { ratings, means }: { ratings: readonly DailyValue[]; means: readonly PeriodMean[] },
  range: DateRange,
  area: PlotArea,
) {
  const { getX, getSpan } = createDateScale(range, area);
  const { getY, ticks } = createValueScale([0, MAX_SEVERITY], area);
  return {
    ticks,
    dots: ratings.map(({ date, value }) => ({ x: getX(date), y: getY(value) })),
    dotRadius: getDotRadius(ratings.length),
    isDense: ratings.length > MAX_LARGE_DOT_COUNT,
    bands: means.flatMap(({ period, value }) => {
      if (value === null) return [];
      const { left, right, x } = getSpan(period);
      const width = Math.max(1, right - left - BAND_GAP);
      return { value, x, width, y: getY(value) };
    }),
  };
}
