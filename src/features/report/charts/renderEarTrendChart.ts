import { buildDateLabels, createDateScale } from '~/components/charts/geometry/axes';
import { buildSymbolPath } from '~/components/charts/geometry/symbols';
import {
  buildTimeSeriesGeometry,
  type PeriodMean,
} from '~/components/charts/geometry/timeSeriesGeometry';
import type { CalendarDate } from '~/domain/calendarDate';
import { MAX_EAR_RATING } from '~/domain/records/earCheck';

import type { Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { renderBaseline, renderLabel, renderPath, renderSvg, renderValueAxis } from './svg';

const SIZE = { width: 214, height: 112 };
const AREA = { left: 18, top: 6, right: SIZE.width - 4, bottom: 84 };
const MARKER_Y = AREA.bottom + 7;
const MARKER_RADIUS = 3;
const DOT_RADIUS = 1.8;

/** One symptom's ratings, with a tick under each of `episodeDates`. */
export function renderEarTrendChart(
  series: readonly PeriodMean[],
  episodeDates: readonly CalendarDate[],
  { range, formatter }: ReportData,
): Markup {
  const { ticks, linePath, dots } = buildTimeSeriesGeometry(series, {
    range,
    domain: [0, MAX_EAR_RATING],
    area: AREA,
  });
  const { getX } = createDateScale(range, AREA);
  const markers = episodeDates.map((date) => ({ x: getX(date), y: MARKER_Y }));
  return renderSvg(SIZE, [
    renderValueAxis(ticks, AREA),
    renderBaseline(AREA),
    renderPath('line', linePath),
    renderPath('mark', buildSymbolPath('circle', dots, DOT_RADIUS)),
    renderPath('axis', buildSymbolPath('tick', markers, MARKER_RADIUS)),
    buildDateLabels(range, AREA, formatter).map((label) => renderLabel(label, SIZE.height - 4)),
  ]);
}
