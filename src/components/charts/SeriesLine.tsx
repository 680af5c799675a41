import { Path } from 'react-native-svg';

import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

import { ChartSymbols } from './ChartSymbols';
import type { TimeSeriesGeometry } from './geometry/timeSeriesGeometry';

interface Props {
  geometry: Pick<TimeSeriesGeometry, 'linePath' | 'areaPath' | 'dots'>;
  color: ColorRole;
}

/** A line with a tinted area under it, and its dots. */
export function SeriesLine({ geometry: { linePath, areaPath, dots }, color }: Props) {
  const hexColor = usePalette()[color];
  return (
    <>
      <Path d={areaPath} fill={hexColor} opacity={0.12} />
      <Path d={linePath} fill="none" stroke={hexColor} strokeWidth={2} strokeLinecap="round" />
      <ChartSymbols shape="circle" color={color} points={dots} radius={4} />
    </>
  );
}
