import { zip } from 'es-toolkit/array';
import { G, Line, Path } from 'react-native-svg';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartHeadline } from '~/components/charts/ChartHeadline';
import { LABEL_ROW_HEIGHT } from '~/components/charts/chartLayout';
import { ChartText } from '~/components/charts/ChartText';
import { describeHeadline } from '~/components/charts/describeChart';
import { buildBars } from '~/components/charts/geometry/barGeometry';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import type { WeekdayChart } from '~/features/insights/buildWeekdayChart';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';

const BARS_BOTTOM = 112;

export function WeekdayCard({ chart }: { chart: WeekdayChart }) {
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const inspection = useInspection(chart);
  const inspectedDay = getInspectedItem(chart.days, inspection);
  const area = { left: 0, top: LABEL_ROW_HEIGHT, right: width, bottom: BARS_BOTTOM };
  const bars = buildBars(
    chart.days.map(({ count }) => count),
    area,
  );
  return (
    <Card>
      <CardHeader
        icon="calendar-clear"
        color="episode"
        title={getText(`insights.weekdays.${inspectedDay ? 'inspectedTitle' : 'title'}`)}
      />
      <ChartHeadline
        isInspected={!!inspectedDay}
        {...(inspectedDay ?? chart).headline}
        variant="title1"
      />
      <InspectablePlot
        summary={chart.summary}
        inspectedText={inspectedDay && describeHeadline(inspectedDay.headline)}
        targets={bars.map(({ x }) => ({ x }))}
        inspection={inspection}
        width={width}
        height={area.bottom + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        <Line x1={0} x2={width} y1={area.bottom} y2={area.bottom} stroke={palette.divider} />
        {zip(chart.days, bars).map(([day, { x, y, path }]) => {
          const isEmphasized = inspectedDay ? day === inspectedDay : day.isPeak;
          const textProps = isEmphasized ? ({ color: 'onSurface', weight: 'bold' } as const) : {};
          return (
            <G key={day.label}>
              <Path d={path} fill={isEmphasized ? palette.episode : palette.heatmap1} />
              <ChartText
                text={String(day.count)}
                x={x}
                y={y - LABEL_ROW_HEIGHT / 2}
                {...textProps}
              />
              <ChartText
                text={day.label}
                x={x}
                y={area.bottom + LABEL_ROW_HEIGHT / 2}
                {...textProps}
              />
            </G>
          );
        })}
      </InspectablePlot>
    </Card>
  );
}
