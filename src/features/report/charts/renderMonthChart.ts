import type { AxisLabel } from '~/components/charts/geometry/axes';
import { buildBars } from '~/components/charts/geometry/barGeometry';
import { buildSymbolPath } from '~/components/charts/geometry/symbols';
import { getCalendarMonth } from '~/domain/calendarDate';
import { countEpisodesByMonth } from '~/domain/episodeStatistics';

import type { Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { renderBaseline, renderLabel, renderPath, renderSvg } from './svg';

const SIZE = { width: 420, height: 142 };
const AREA = { left: 0, top: 14, right: SIZE.width, bottom: 104 };
const MARKER_Y = AREA.bottom + 8;
const MARKER_RADIUS = 4;
const MONTH_LABEL_Y = AREA.bottom + 24;
const YEAR_LABEL_Y = SIZE.height - 3;
const VALUE_GAP = 4;

/** With more months than this, only the years and the highest count are labelled. */
const MAX_LABELLED_MONTHS = 18;

/** Bars of episodes by month, with a diamond under each month that has a treatment. */
export function renderMonthChart({ episodes, treatments, range, formatter }: ReportData): Markup {
  const monthCounts = countEpisodesByMonth(episodes, range);
  const counts = monthCounts.map(({ count }) => count);
  const bars = buildBars(counts, AREA);
  const isEachLabelled = bars.length <= MAX_LABELLED_MONTHS;
  const peakIndex = counts.indexOf(Math.max(...counts));
  const treatmentMonths = new Set(treatments.map(({ date }) => getCalendarMonth(date)));

  const columns = bars.map(({ x, y, value, path }, index) => {
    const month = monthCounts[index]?.month ?? '';
    const createLabel = (text: string): AxisLabel => ({ text, x, anchor: 'middle' });
    const startsYear = month.endsWith('-01') || (isEachLabelled && index === 0);
    return [
      renderPath('bar', path),
      (isEachLabelled || index === peakIndex) &&
        renderLabel(createLabel(String(value)), y - VALUE_GAP, 'value'),
      treatmentMonths.has(month) &&
        renderPath('mark', buildSymbolPath('diamond', [{ x, y: MARKER_Y }], MARKER_RADIUS)),
      isEachLabelled &&
        renderLabel(createLabel(formatter.formatDate(month, 'monthShort')), MONTH_LABEL_Y),
      startsYear &&
        renderLabel(createLabel(month.slice(0, 4)), isEachLabelled ? YEAR_LABEL_Y : MONTH_LABEL_Y),
    ];
  });
  return renderSvg(SIZE, [columns, renderBaseline(AREA)]);
}
