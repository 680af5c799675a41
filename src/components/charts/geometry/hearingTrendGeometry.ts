import { line } from 'd3-shape';

import type { DateRange } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import { TESTED_EARS } from '~/domain/records/hearingTest';

import { createDateScale, createValueScale, roundDomain, type PlotArea, type Point } from './axes';
import { fitDomain } from './timeSeriesGeometry';

const MIN_SPAN_DB = 40;

const buildLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
);

/** Lays out each ear's pure-tone averages. As on an audiogram, the level increases downward. */
export function buildHearingTrendGeometry(
  visits: readonly HearingVisit[],
  range: DateRange,
  area: PlotArea,
) {
  const results = visits.flatMap((visit) => visit.results);
  const averagesDb = results.map(({ averageDb }) => averageDb);
  const [minDb, maxDb] = roundDomain(fitDomain([0, ...averagesDb], MIN_SPAN_DB));
  const { getX } = createDateScale(range, area);
  const { getY, ticks } = createValueScale([maxDb, minDb], area);
  const points = results.flatMap(({ test, averageDb, change }) =>
    averageDb === null ? [] : { ear: test.ear, change, x: getX(test.date), y: getY(averageDb) },
  );
  return {
    ticks,
    visitPositions: visits.map(({ date }) => ({ x: getX(date) })),
    changedPoints: points.filter(({ change }) => change?.isSignificant),
    traces: TESTED_EARS.map((ear) => {
      const earPoints = points.filter((point) => point.ear === ear);
      return { ear, points: earPoints, linePath: buildLine(earPoints) ?? '' };
    }),
  };
}
