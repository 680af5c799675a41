import type { AxisLabel } from '~/components/charts/geometry/axes';
import { buildBars } from '~/components/charts/geometry/barGeometry';
import { buildSymbolPath } from '~/components/charts/geometry/symbols';
import { getCalendarMonth, getMonthRange, type CalendarMonth } from '~/domain/calendarDate';
import { countEpisodesByMonth, getStartDate } from '~/domain/episodeStatistics';
import { getText, joinParts } from '~/i18n/getText';

import { html, type Markup } from '../markup';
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

function isPartialMonth(month: CalendarMonth, { range }: ReportData): boolean {
  const { from, to } = getMonthRange(month);
  return from < range.from || to > range.to;
}

function formatMonthLabel(month: CalendarMonth, data: ReportData): string {
  const name = data.formatter.formatDate(month, 'monthShort');
  return isPartialMonth(month, data)
    ? getText('report.summary.partialMonth', { month: name })
    : name;
}

function describeChart(data: ReportData, labelledMonths: CalendarMonth[]): string {
  const { episodes, treatments, range } = data;
  const earlierCount = episodes.filter((episode) => getStartDate(episode) < range.from).length;
  return joinParts(
    getText('report.summary.monthsCaption'),
    earlierCount > 0 && getText('report.summary.earlierEpisodes', { count: earlierCount }),
    labelledMonths.some((month) => isPartialMonth(month, data)) &&
      getText('report.summary.partialMonthLegend'),
    treatments.length > 0 && getText('report.summary.treatmentLegend'),
  );
}

/** Bars of episodes by month, with a diamond under each month that has a treatment. */
export function renderMonthChart(data: ReportData): Markup {
  const { episodes, treatments, range } = data;
  const monthCounts = countEpisodesByMonth(episodes, range);
  const months = monthCounts.map(({ month }) => month);
  const counts = monthCounts.map(({ count }) => count);
  const bars = buildBars(counts, AREA);
  const isEachLabelled = bars.length <= MAX_LABELLED_MONTHS;
  const peakIndex = counts.indexOf(Math.max(...counts));
  const treatmentMonths = new Set(treatments.map(({ date }) => getCalendarMonth(date)));

  const columns = bars.map(({ x, y, value, path }, index) => {
    const month = months[index] ?? '';
    const createLabel = (text: string): AxisLabel => ({ text, x, anchor: 'middle' });
    const startsYear = month.endsWith('-01') || (isEachLabelled && index === 0);
    return [
      renderPath('bar', path),
      (isEachLabelled || index === peakIndex) &&
        renderLabel(createLabel(String(value)), y - VALUE_GAP, 'value'),
      treatmentMonths.has(month) &&
        renderPath('mark', buildSymbolPath('diamond', [{ x, y: MARKER_Y }], MARKER_RADIUS)),
      isEachLabelled && renderLabel(createLabel(formatMonthLabel(month, data)), MONTH_LABEL_Y),
      startsYear &&
        renderLabel(createLabel(month.slice(0, 4)), isEachLabelled ? YEAR_LABEL_Y : MONTH_LABEL_Y),
    ];
  });
  return html`<p class="caption">${describeChart(data, isEachLabelled ? months : [])}</p>
    ${renderSvg(SIZE, [columns, renderBaseline(AREA)])}`;
}
