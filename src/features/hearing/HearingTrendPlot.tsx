import { G, Path } from 'react-native-svg';

import {
  createPlotArea,
  LABEL_ROW_HEIGHT,
  MARKER_ROW_HEIGHT,
} from '~/components/charts/chartLayout';
import { ChartLegend, type LegendItem } from '~/components/charts/ChartLegend';
import { ChartSymbols } from '~/components/charts/ChartSymbols';
import { buildDateLabels } from '~/components/charts/geometry/axes';
import { buildHearingTrendGeometry } from '~/components/charts/geometry/hearingTrendGeometry';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { InspectionCursor } from '~/components/charts/InspectionCursor';
import { LabelRow } from '~/components/charts/LabelRow';
import { MarkerRows } from '~/components/charts/MarkerRows';
import { buildEpisodeMarkers, omitEmptyMarkers } from '~/components/charts/markers';
import { getInspectedItem, type Inspection } from '~/components/charts/useInspection';
import { ValueAxis } from '~/components/charts/ValueAxis';
import { SIGNIFICANT_CHANGE_DB } from '~/domain/hearing';
import { useFormatter } from '~/hooks/useFormatter';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';

import type { HearingTrendChart } from './buildHearingTrendChart';
import { getEarSymbol } from './describeHearing';

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 32;

/** Above this many visits, the symbols shrink so that neighbours do not touch. */
const MAX_VISITS_WITH_LARGE_SYMBOLS = 16;

interface Props {
  chart: HearingTrendChart;
  inspection: Inspection;
  inspectedText: string | undefined;
}

export function HearingTrendPlot({ chart, inspection, inspectedText }: Props) {
  const { visits, range } = chart;
  const palette = usePalette();
  const formatter = useFormatter();
  const { width, onLayout } = useMeasuredWidth();
  const area = createPlotArea(width, PLOT_HEIGHT, AXIS_WIDTH);
  const { ticks, traces, changedPoints, visitPositions } = buildHearingTrendGeometry(
    visits,
    range,
    area,
  );
  const radius = visits.length <= MAX_VISITS_WITH_LARGE_SYMBOLS ? 4.5 : 2.5;
  const markerSets = omitEmptyMarkers([buildEpisodeMarkers(chart.episodeDates, range)]);
  const labelsTop = area.bottom + markerSets.length * MARKER_ROW_HEIGHT;
  const changeSymbol: LegendItem = {
    label: getText('hearing.trend.significantChange', { value: SIGNIFICANT_CHANGE_DB }),
    shape: 'circle',
    color: 'warning',
    opacity: 0.35,
  };
  return (
    <>
      <InspectablePlot
        summary={chart.summary}
        inspectedText={inspectedText}
        targets={visitPositions}
        inspection={inspection}
        width={width}
        height={labelsTop + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        <ValueAxis ticks={ticks} area={area} />
        <InspectionCursor point={getInspectedItem(visitPositions, inspection)} area={area} />
        <ChartSymbols {...changeSymbol} points={changedPoints} radius={radius * 2.8} />
        {traces.map(({ ear, points, linePath }) => (
          <G key={ear}>
            <Path d={linePath} fill="none" stroke={palette[`${ear}Ear`]} strokeWidth={1.5} />
            <ChartSymbols {...getEarSymbol(ear)} points={points} radius={radius} />
          </G>
        ))}
        <MarkerRows markerSets={markerSets} range={range} area={area} />
        <LabelRow labels={buildDateLabels(range, area, formatter)} top={labelsTop} />
      </InspectablePlot>
      <ChartLegend items={changedPoints.length > 0 ? [...markerSets, changeSymbol] : markerSets} />
    </>
  );
}
