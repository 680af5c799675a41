import { G, Line, Rect } from 'react-native-svg';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartHeadline } from '~/components/charts/ChartHeadline';
import { createPlotArea, LABEL_ROW_HEIGHT } from '~/components/charts/chartLayout';
import { ChartLegend, type LegendItem } from '~/components/charts/ChartLegend';
import { ChartSymbols } from '~/components/charts/ChartSymbols';
import { ChartText } from '~/components/charts/ChartText';
import { describeHeadline } from '~/components/charts/describeChart';
import { buildDateLabels, buildPeriodLabels } from '~/components/charts/geometry/axes';
import { buildSeverityGeometry } from '~/components/charts/geometry/severityGeometry';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { InspectionCursor } from '~/components/charts/InspectionCursor';
import { LabelRow } from '~/components/charts/LabelRow';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import { ValueAxis } from '~/components/charts/ValueAxis';
import { buildRatingHeadline, type SeverityChart } from '~/features/insights/buildSeverityChart';
import type { ChartContext } from '~/features/insights/ChartContext';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

const PLOT_HEIGHT = 150;
const MIN_LABELLED_BAND_WIDTH = 26;

/** Below this mean, the band is too low to hold its label. */
const MIN_LABELLED_MEAN = 2;

export function SeverityCard({ chart, context }: { chart: SeverityChart; context: ChartContext }) {
  const { range, formatter } = context;
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const inspection = useInspection(chart);
  const area = createPlotArea(width, PLOT_HEIGHT);
  const { ticks, dots, dotRadius, bands } = buildSeverityGeometry(chart, range, area);
  const buildLabels = chart.meanUnit === 'week' ? buildDateLabels : buildPeriodLabels;
  const inspectedRating = getInspectedItem(chart.ratings, inspection);
  const inspectedHeadline = inspectedRating && buildRatingHeadline(inspectedRating, context);
  const legend: LegendItem[] = [
    { label: getText('insights.severity.oneEpisode'), shape: 'circle', color: 'episode' },
    {
      label: getText(`insights.severity.averages.${chart.meanUnit}`),
      shape: 'dash',
      color: 'heatmap3',
      strokeWidth: 2.5,
    },
  ];
  return (
    <Card>
      <CardHeader icon="analytics" color="episode" title={getText('insights.severity.title')} />
      <ChartHeadline {...(inspectedHeadline ?? chart.headline)} />
      <InspectablePlot
        summary={chart.summary}
        inspectedText={inspectedHeadline && describeHeadline(inspectedHeadline)}
        targets={dots}
        inspection={inspection}
        width={width}
        height={area.bottom + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        <ValueAxis ticks={ticks} area={area} />
        {bands.map(({ value, x, y, left, width: bandWidth }) => (
          <G key={x}>
            <Rect
              x={left}
              y={y}
              width={bandWidth}
              height={area.bottom - y}
              fill={palette.episode}
              opacity={0.13}
            />
            <Line
              x1={left}
              x2={left + bandWidth}
              y1={y}
              y2={y}
              stroke={palette.heatmap3}
              strokeWidth={2.5}
            />
            {bandWidth >= MIN_LABELLED_BAND_WIDTH && value >= MIN_LABELLED_MEAN && (
              <ChartText
                text={formatter.formatNumber(value)}
                x={x}
                y={area.bottom - SPACING.sm}
                color="onSurface"
                weight="bold"
              />
            )}
          </G>
        ))}
        <ChartSymbols shape="circle" color="episode" points={dots} radius={dotRadius} />
        <InspectionCursor point={getInspectedItem(dots, inspection)} area={area} color="episode" />
        <LabelRow labels={buildLabels(range, area, formatter)} top={area.bottom} />
      </InspectablePlot>
      <ChartLegend items={legend} />
    </Card>
  );
}
