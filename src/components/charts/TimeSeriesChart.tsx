import { extent } from 'd3-array';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';

import { isDateInRange, type CalendarDate, type DateRange } from '~/domain/calendarDate';
import { computeMeanValue, type DailyValue } from '~/domain/periods';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText, joinParts } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';
import type { ColorRole } from '~/theme/palettes';

import { Column } from '../Column';
import { ChartHeadline, type Headline } from './ChartHeadline';
import { createPlotArea, DIGIT_WIDTH, LABEL_ROW_HEIGHT, MARKER_ROW_HEIGHT } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { describeEpisodeDays, describeHeadline } from './describeChart';
import { EpisodeBands } from './EpisodeBands';
import { buildDateLabels, roundDomain } from './geometry/axes';
import {
  buildSeries,
  buildTimeSeriesGeometry,
  fitDomain,
  type PeriodMean,
} from './geometry/timeSeriesGeometry';
import { InspectablePlot } from './InspectablePlot';
import { InspectionCursor } from './InspectionCursor';
import { LabelRow } from './LabelRow';
import { MarkerRows } from './MarkerRows';
import { buildEpisodeMarkers, omitEmptyMarkers } from './markers';
import { SeriesLine } from './SeriesLine';
import { getInspectedItem, useInspection } from './useInspection';
import { ValueAxis } from './ValueAxis';

const PLOT_HEIGHT = 130;

interface Props {
  /** Names the quantity in the spoken summary. */
  label: string;
  /** At most one for each date. A date without one is a gap. Memoize the array. */
  values: readonly DailyValue[];
  range: DateRange;
  /** Bars start at zero. A line fits its axis to the values. */
  mark: 'line' | 'bars';
  color: ColorRole;
  unit: string;
  formatValue: (value: number) => string;
  /** The least that the value axis spans, so that noise is not magnified. */
  minSpan?: number;
  /** From `listEpisodeDates`. */
  episodeDates: readonly CalendarDate[];
}

/**
 * A headline, an inspectable plot and a legend for one daily quantity. The headline is the mean
 * over `range`, or the inspected value. A long range is plotted as weekly or monthly means.
 */
export function TimeSeriesChart(props: Props) {
  const { label, values, range, mark, color, unit, formatValue, minSpan = 2, episodeDates } = props;
  const palette = usePalette();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { width, onLayout } = useMeasuredWidth();
  const { from, to } = range;
  const inspection = useInspection(`${label}/${from}/${to}`);
  const { series, mean } = useMemo(
    () => ({
      series: buildSeries(values, { from, to }),
      mean: computeMeanValue(values.filter(({ date }) => isDateInRange(date, { from, to }))),
    }),
    [values, from, to],
  );

  const plottedValues = series.map(({ value }) => value);
  const domain = roundDomain(
    fitDomain(mark === 'bars' ? [0, ...plottedValues] : plottedValues, minSpan),
  );
  const axisWidth = DIGIT_WIDTH * (formatValue(domain[1]).length + 1);
  const area = createPlotArea(width, PLOT_HEIGHT, axisWidth);
  const geometry = buildTimeSeriesGeometry(series, { range, domain, area });
  const markerSets = omitEmptyMarkers([buildEpisodeMarkers(episodeDates, range)]);
  const labelsTop = area.bottom + markerSets.length * MARKER_ROW_HEIGHT;
  const inspectedPoint = getInspectedItem(geometry.points, inspection);

  function buildHeadline({ period, value }: PeriodMean, episodeText?: string | null): Headline {
    const caption = joinParts(formatter.formatDateRange(period, currentDate), episodeText);
    if (value === null) return { value, unit: getText('charts.noEntry'), caption };
    const isMean = period.from !== period.to;
    return {
      value: formatValue(value),
      unit: isMean ? getText('charts.averageUnit', { unit }) : unit,
      caption,
    };
  }

  function buildSummary(): string {
    const period = formatter.formatDateRange(range, currentDate);
    const [min = 0, max = 0] = extent(plottedValues, (value) => value);
    if (mean === null) return getText('charts.emptySummary', { label, period });
    return getText(min === max ? 'charts.constantSummary' : 'charts.summary', {
      label,
      period,
      unit,
      mean: formatValue(mean),
      min: formatValue(min),
      max: formatValue(max),
    });
  }

  const inspectedHeadline =
    inspectedPoint &&
    buildHeadline(inspectedPoint, describeEpisodeDays(episodeDates, inspectedPoint.period));

  return (
    <Column gap="xs">
      <ChartHeadline
        isInspected={!!inspectedPoint}
        {...(inspectedHeadline ?? buildHeadline({ period: range, value: mean }))}
      />
      <InspectablePlot
        summary={buildSummary()}
        inspectedText={inspectedHeadline && describeHeadline(inspectedHeadline)}
        targets={geometry.points.map(({ x }) => ({ x }))}
        inspection={inspection}
        width={width}
        height={labelsTop + LABEL_ROW_HEIGHT}
        onLayout={onLayout}
      >
        <EpisodeBands dates={episodeDates} range={range} area={area} />
        <ValueAxis ticks={geometry.ticks} area={area} formatValue={formatValue} />
        {mark === 'line' && <SeriesLine geometry={geometry} color={color} />}
        {mark === 'bars' && <Path d={geometry.barsPath} fill={palette[color]} />}
        <InspectionCursor point={inspectedPoint} area={area} color={color} />
        <MarkerRows markerSets={markerSets} range={range} area={area} />
        <LabelRow labels={buildDateLabels(range, area, formatter)} top={labelsTop} />
      </InspectablePlot>
      <ChartLegend items={markerSets} />
    </Column>
  );
}
