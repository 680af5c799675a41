import type { DateRange } from '~/domain/calendarDate';

import { MARKER_ROW_HEIGHT } from './chartLayout';
import { ChartSymbols } from './ChartSymbols';
import { createDateScale, type PlotArea } from './geometry/axes';
import type { MarkerSet } from './markers';

interface Props {
  markers: MarkerSet;
  range: DateRange;
  area: PlotArea;
  top: number;
}

export function MarkerRow({ markers: { dates, ...symbolStyle }, range, area, top }: Props) {
  const { getX } = createDateScale(range, area);
  const y = top + MARKER_ROW_HEIGHT / 2 + 2;
  return <ChartSymbols {...symbolStyle} points={dates.map((date) => ({ x: getX(date), y }))} />;
}
