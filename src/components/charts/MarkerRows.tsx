import type { DateRange } from '~/domain/calendarDate';
import { SPACING } from '~/theme/metrics';

import { MARKER_ROW_HEIGHT } from './chartLayout';
import { ChartSymbols } from './ChartSymbols';
import { createDateScale, type PlotArea } from './geometry/axes';
import type { MarkerSet } from './markers';

interface Props {
  markerSets: readonly MarkerSet[];
  range: DateRange;
  area: PlotArea;
}

/** One row of symbols under `area` for each set, so that events of one day never cover each other. */
export function MarkerRows({ markerSets, range, area }: Props) {
  const { getX } = createDateScale(range, area);
  return markerSets.map(({ dates, label, ...symbolStyle }, rowIndex) => {
    const y = area.bottom + rowIndex * MARKER_ROW_HEIGHT + SPACING.sm;
    const points = dates.map((date) => ({ x: getX(date), y }));
    return <ChartSymbols key={label} {...symbolStyle} points={points} />;
  });
}
