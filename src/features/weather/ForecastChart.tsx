import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChartSymbols } from '~/components/charts/ChartSymbols';
import { ChartText } from '~/components/charts/ChartText';
import { buildLinePaths, fitDomain } from '~/components/charts/geometry/timeSeriesGeometry';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { usePalette } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';

import type { Forecast } from './buildForecast';

const HEIGHT = 148;
const ROW_Y = { label: 18, drop: 40, plotTop: 58, plotBottom: 106, pressure: 130 };
const MIN_SPAN_HPA = 10;

/** One column a day. A pressure-drop day has a tinted column and the size of its drop. */
export function ForecastChart({ forecast: { days, summary } }: { forecast: Forecast }) {
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const columnWidth = width / days.length;
  const means = days.map(({ meanHpa }) => meanHpa);
  const getY = scaleLinear(fitDomain(means, MIN_SPAN_HPA), [ROW_Y.plotBottom, ROW_Y.plotTop]);
  const points = days.map((day, index) => ({
    ...day,
    x: (index + 0.5) * columnWidth,
    y: getY(day.meanHpa),
  }));
  const dropPoints = points.filter(({ drop }) => drop);
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT} aria-hidden>
        {points.map(({ date, x, label, pressure, drop }) => {
          const textStyle = drop && ({ color: 'warning', weight: 'semibold' } as const);
          return (
            <Fragment key={date}>
              {drop && (
                <>
                  <Rect
                    x={x - columnWidth / 2 + 1}
                    width={columnWidth - 2}
                    height={HEIGHT}
                    rx={RADII.control}
                    fill={palette.warningContainer}
                  />
                  <ChartText text={drop.label} x={x} y={ROW_Y.drop} {...textStyle} />
                </>
              )}
              <ChartText text={label} x={x} y={ROW_Y.label} {...textStyle} />
              <ChartText text={pressure} x={x} y={ROW_Y.pressure} {...textStyle} />
            </Fragment>
          );
        })}
        <Path
          d={buildLinePaths(points, HEIGHT).linePath}
          fill="none"
          stroke={palette.pressure}
          strokeWidth={2}
        />
        <ChartSymbols shape="circle" color="pressure" points={points} radius={4.5} />
        <ChartSymbols shape="circle" color="warning" points={dropPoints} radius={6} />
      </Svg>
    </View>
  );
}
