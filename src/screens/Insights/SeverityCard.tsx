import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartHeadline } from '~/components/charts/ChartHeadline';
import { createPlotArea, LABEL_ROW_HEIGHT } from '~/components/charts/chartLayout';
import { ChartLegend, type LegendItem } from '~/components/charts/ChartLegend';
import { ChartSymbols } from '~/components/charts/ChartSymbols';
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

import { SeverityBand } from './SeverityBand';

const PLOT_HEIGHT = 150;

export function SeverityCard({ chart, context }: { chart: SeverityChart; context: ChartContext }) {
  const { range, formatter } = context;
  const { width, onLayout } = useMeasuredWidth();
  const inspection = useInspection(chart);
  const area = createPlotArea(width, PLOT_HEIGHT);
  const { ticks, dots, dotRadius, isDense, bands } = buildSeverityGeometry(chart, range, area);
  const buildLabels = chart.meanUnit === 'week' ? buildDateLabels : buildPeriodLabels;
  const inspectedRating = getInspectedItem(chart.ratings, inspection);
  const inspectedHeadline = inspectedRating && buildRatingHeadline(inspectedRating, context);
  const dotColor = isDense ? 'heatmap1' : 'episode';
  const legend: LegendItem[] = [
    { label: getText('insights.severity.oneEpisode'), shape: 'circle', color: dotColor },
    {
      label: getText(`insights.severity.averages.${chart.meanUnit}`),
      shape: 'dash',
      color: 'heatmap3',
      strokeWidth: 2.5,
    },
  ];
  // Dense dots would hide the means, so they are drawn under the bands.
  const dotSymbols = (
    <ChartSymbols shape="circle" color={dotColor} points={dots} radius={dotRadius} />
  );
  return (
    <Card>
      <CardHeader icon="analytics" color="episode" title={getText('insights.severity.title')} />
      <ChartHeadline isInspected={!!inspectedRating} {...(inspectedHeadline ?? chart.headline)} />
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
        {isDense && dotSymbols}
        {bands.map((band) => (
          <SeverityBand key={band.x} {...band} bottom={area.bottom} />
        ))}
        {!isDense && dotSymbols}
        <InspectionCursor point={getInspectedItem(dots, inspection)} area={area} color="episode" />
        <LabelRow labels={buildLabels(range, area, formatter)} top={area.bottom} />
      </InspectablePlot>
      <ChartLegend items={legend} />
    </Card>
  );
}
