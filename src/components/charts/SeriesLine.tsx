import { Path } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

import { ChartSymbols } from './ChartSymbols';
import type { TimeSeriesGeometry } from './geometry/timeSeriesGeometry';

const GAP_DASHES = [1, 4];

interface Props {
  geometry: Pick<TimeSeriesGeometry, 'linePath' | 'gapPath' | 'areaPath' | 'dots'>;
  color: ColorRole;
}

/** A line and its dots. A faint dotted segment crosses each gap. */
export function SeriesLine({ geometry: { linePath, gapPath, areaPath, dots }, color }: Props) {
  const hexColor = usePalette()[color];
  return (
    <>
      <Path d={areaPath} fill={hexColor} opacity={0.12} />
      <Path d={gapPath} stroke={hexColor} strokeDasharray={GAP_DASHES} strokeLinecap="round" />
      <Path d={linePath} fill="none" stroke={hexColor} strokeWidth={2} strokeLinecap="round" />
      <ChartSymbols shape="circle" color={color} points={dots} radius={dots.length > 1 ? 3 : 4.5} />
    </>
  );
}
