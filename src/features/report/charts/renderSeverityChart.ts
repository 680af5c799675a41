import {
  buildDateLabels,
  createDateScale,
  createValueScale,
} from '~/components/charts/geometry/axes';
import { buildSymbolPath } from '~/components/charts/geometry/symbols';
import { getStartDate } from '~/domain/episodeStatistics';
import { MAX_SEVERITY } from '~/domain/records/episode';

import type { Markup } from '../markup';
import type { ReportData } from '../ReportData';
import { renderBaseline, renderLabel, renderPath, renderSvg, renderValueAxis } from './svg';

const SIZE = { width: 690, height: 112 };
const AREA = { left: 20, top: 6, right: SIZE.width - 6, bottom: 94 };
const DOT_RADIUS = 2.6;

/** One stem for each rated episode, at its start or at the start of the range. */
export function renderSeverityChart({ episodes, range, formatter }: ReportData): Markup {
  const { getX } = createDateScale(range, AREA);
  const { getY, ticks } = createValueScale([0, MAX_SEVERITY], AREA);
  const points = episodes.flatMap((episode) => {
    if (episode.severity === null) return [];
    return {
      x: Math.max(getX(getStartDate(episode)), getX(range.from)),
      y: getY(episode.severity),
    };
  });
  return renderSvg(SIZE, [
    renderValueAxis(ticks, AREA),
    renderBaseline(AREA),
    renderPath('stem', points.map(({ x, y }) => `M${x},${y}V${AREA.bottom}`).join('')),
    renderPath('mark', buildSymbolPath('circle', points, DOT_RADIUS)),
    buildDateLabels(range, AREA, formatter).map((label) => renderLabel(label, SIZE.height - 4)),
  ]);
}
