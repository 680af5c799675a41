import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartHeadline } from '~/components/charts/ChartHeadline';
import {
  createPlotArea,
  LABEL_ROW_HEIGHT,
  MARKER_ROW_HEIGHT,
} from '~/components/charts/chartLayout';
import { ChartLegend } from '~/components/charts/ChartLegend';
import { describeHeadline } from '~/components/charts/describeChart';
import { buildDateLabels, buildPeriodLabels, roundDomain } from '~/components/charts/geometry/axes';
import {
  buildTimeSeriesGeometry,
  fitDomain,
} from '~/components/charts/geometry/timeSeriesGeometry';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { LabelRow } from '~/components/charts/LabelRow';
import { MarkerRows } from '~/components/charts/MarkerRows';
import {
  buildHearingTestMarkers,
  buildTreatmentMarkers,
  omitEmptyMarkers,
} from '~/components/charts/markers';
import { PeriodColumns } from '~/components/charts/PeriodColumns';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import { ValueAxis } from '~/components/charts/ValueAxis';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { usePalette } from '~/theme/appTheme';

import { describeTimelinePeriod, type TimelineChart } from './buildTimelineChart';
import type { ChartContext } from './ChartContext';

const PLOT_HEIGHT = 120;

/** A shorter axis would have ticks between whole episodes. */
const MIN_AXIS_COUNT = 3;

interface Props {
  chart: TimelineChart;
  context: ChartContext;
  /** Shown at the bottom of the card. */
  children: ReactNode;
}

/** Episode counts as bars, above the treatments and hearing tests of the same dates. */
export function TimelineCard({ chart, context, children }: Props) {
  const { range, formatter } = context;
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const inspection = useInspection(chart);
  const area = createPlotArea(width, PLOT_HEIGHT);
  const counts = chart.series.map(({ value }) => value);
  const domain = roundDomain(fitDomain([0, ...counts], MIN_AXIS_COUNT));
  const { points, ticks, barsPath } = buildTimeSeriesGeometry(chart.series, {
    range,
    domain,
    area,
  });
  const markerSets = omitEmptyMarkers([
    buildTreatmentMarkers(chart.treatments.map(({ date }) => date)),
    buildHearingTestMarkers(chart.testDates),
  ]);
  const labelsTop = area.bottom + markerSets.length * MARKER_ROW_HEIGHT;
  const buildLabels = chart.unit === 'month' ? buildPeriodLabels : buildDateLabels;
  const inspectedPoint = getInspectedItem(points, inspection);
  const details = inspectedPoint && describeTimelinePeriod(inspectedPoint, chart, context);
  return (
    <Card>
      <CardHeader icon="bar-chart" color="episode" title={chart.title} />
      <ChartHeadline isInspected={!!inspectedPoint} {...(details ?? chart).headline} />
      <InspectablePlot
        summary={chart.summary}
        inspectedText={
          details && [describeHeadline(details.headline), ...details.events].join('. ')
        }
        targets={points.map(({ x }) => ({ x }))}
        inspection={inspection}
        width={width}
        height={labelsTop + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        <PeriodColumns
          spans={points}
          inspectedSpan={inspectedPoint}
          top={area.top}
          bottom={labelsTop}
        />
        <ValueAxis ticks={ticks} area={area} />
        <Path d={barsPath} fill={palette.episode} />
        <MarkerRows markerSets={markerSets} range={range} area={area} />
        <LabelRow labels={buildLabels(range, area, formatter)} top={labelsTop} />
      </InspectablePlot>
      <ChartLegend items={markerSets} />
      {details?.events.map((event, index) => (
        <AppText key={index} variant="subhead">
          {event}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
