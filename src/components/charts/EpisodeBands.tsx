import { Path } from 'react-native-svg';

import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import { usePalette } from '~/theme/appTheme';

import { createDateScale, type PlotArea } from './geometry/axes';
import { getSeriesUnit } from './geometry/timeSeriesGeometry';

interface Props {
  dates: readonly CalendarDate[];
  range: DateRange;
  area: PlotArea;
}

/** Shades the episode days behind a daily series. A longer range has only the marker row. */
export function EpisodeBands({ dates, range, area }: Props) {
  const palette = usePalette();
  if (dates.length === 0 || getSeriesUnit(range) !== 'day') return null;
  const { getSpan } = createDateScale(range, area);
  const bands = dates.map((date) => {
    const { left, right } = getSpan({ from: date, to: date });
    return `M${left},${area.top}H${right}V${area.bottom}H${left}z`;
  });
  return <Path d={bands.join('')} fill={palette.episode} opacity={0.16} />;
}
