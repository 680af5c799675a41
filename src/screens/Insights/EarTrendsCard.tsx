import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import {
  createPlotArea,
  LABEL_ROW_HEIGHT,
  MARKER_ROW_HEIGHT,
} from '~/components/charts/chartLayout';
import { ChartLegend } from '~/components/charts/ChartLegend';
import { describeMetricsHeadline } from '~/components/charts/describeChart';
import { buildDateLabels, createDateScale } from '~/components/charts/geometry/axes';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { LabelRow } from '~/components/charts/LabelRow';
import { MarkerRows } from '~/components/charts/MarkerRows';
import {
  buildEpisodeMarkers,
  buildHearingTestMarkers,
  omitEmptyMarkers,
} from '~/components/charts/markers';
import { MetricsHeadline } from '~/components/charts/MetricsHeadline';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import { SegmentedControl } from '~/components/SegmentedControl';
import type { Ear } from '~/domain/records/commonFields';
import {
  buildEarPeriodHeadline,
  type EarTrendsChart,
} from '~/features/insights/buildEarTrendsChart';
import type { ChartContext } from '~/features/insights/ChartContext';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText } from '~/i18n/getText';

import { EAR_TREND_ROW_HEIGHT, EarTrendRow } from './EarTrendRow';

interface Props {
  chart: EarTrendsChart;
  context: ChartContext;
  onChangeEar: (ear: Ear) => void;
}

export function EarTrendsCard({ chart, context, onChangeEar }: Props) {
  const { range, formatter } = context;
  const { width, onLayout } = useMeasuredWidth();
  const inspection = useInspection(chart);
  const area = { ...createPlotArea(width, 0), bottom: chart.rows.length * EAR_TREND_ROW_HEIGHT };
  const markerSets = omitEmptyMarkers([
    buildEpisodeMarkers(chart.episodeDates, range),
    buildHearingTestMarkers(chart.testDates),
  ]);
  const labelsTop = area.bottom + markerSets.length * MARKER_ROW_HEIGHT;
  const inspectedPeriod = getInspectedItem(chart.periods, inspection);
  const inspectedHeadline =
    inspectedPeriod && buildEarPeriodHeadline(inspectedPeriod, chart, context);
  const hasEarChoice = chart.earOptions.length > 1;
  return (
    <Card>
      <CardHeader
        icon="ear"
        color="ringing"
        title={getText('insights.ears.title')}
        detail={hasEarChoice ? undefined : chart.earName}
      />
      {hasEarChoice && (
        <SegmentedControl
          purpose="filter"
          accessibilityLabel={getText('insights.ears.earLabel')}
          segments={chart.earOptions.map((ear) => ({
            value: ear,
            label: getText(`records.ears.${ear}`),
          }))}
          value={chart.ear}
          onChange={onChangeEar}
        />
      )}
      <MetricsHeadline isInspected={!!inspectedPeriod} {...(inspectedHeadline ?? chart.headline)} />
      <InspectablePlot
        summary={chart.summary}
        inspectedText={inspectedHeadline && describeMetricsHeadline(inspectedHeadline)}
        targets={chart.periods.map(createDateScale(range, area).getSpan)}
        inspection={inspection}
        width={width}
        height={labelsTop + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        {chart.rows.map((row, rowIndex) => (
          <EarTrendRow
            key={row.symptom}
            {...row}
            rowIndex={rowIndex}
            chartArea={area}
            range={range}
            episodeDates={chart.episodeDates}
            inspection={inspection}
          />
        ))}
        <MarkerRows markerSets={markerSets} range={range} area={area} />
        <LabelRow labels={buildDateLabels(range, area, formatter)} top={labelsTop} />
      </InspectablePlot>
      <ChartLegend items={markerSets} />
    </Card>
  );
}
