import { ChartText } from '~/components/charts/ChartText';
import { EpisodeBands } from '~/components/charts/EpisodeBands';
import type { PlotArea } from '~/components/charts/geometry/axes';
import {
  buildTimeSeriesGeometry,
  type PeriodMean,
} from '~/components/charts/geometry/timeSeriesGeometry';
import { InspectionCursor } from '~/components/charts/InspectionCursor';
import { SeriesLine } from '~/components/charts/SeriesLine';
import { getInspectedItem, type Inspection } from '~/components/charts/useInspection';
import { ValueAxis } from '~/components/charts/ValueAxis';
import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import { MAX_EAR_RATING, type EarSymptom } from '~/domain/records/earCheck';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

export const EAR_TREND_ROW_HEIGHT = 102;

const PLOT_HEIGHT = 66;

interface Props {
  symptom: EarSymptom;
  series: readonly PeriodMean[];
  rowIndex: number;
  /** The area of all rows together. */
  chartArea: PlotArea;
  range: DateRange;
  episodeDates: readonly CalendarDate[];
  inspection: Inspection;
}

/** The SVG elements of one symptom: its name, and its ratings over the episode days. */
export function EarTrendRow(props: Props) {
  const { symptom, series, rowIndex, chartArea, range, episodeDates, inspection } = props;
  const bottom = (rowIndex + 1) * EAR_TREND_ROW_HEIGHT;
  const area = { ...chartArea, top: bottom - PLOT_HEIGHT, bottom };
  const geometry = buildTimeSeriesGeometry(series, { range, area, domain: [0, MAX_EAR_RATING] });
  const endTicks = geometry.ticks.filter(({ value }) => value === 0 || value === MAX_EAR_RATING);
  return (
    <>
      <ChartText
        text={getText(`records.symptoms.${symptom}`)}
        x={0}
        y={area.top - SPACING.md}
        anchor="start"
        color={symptom}
        weight="semibold"
      />
      <EpisodeBands dates={episodeDates} range={range} area={area} />
      <ValueAxis ticks={endTicks} area={area} />
      <SeriesLine geometry={geometry} color={symptom} />
      <InspectionCursor
        point={getInspectedItem(geometry.points, inspection)}
        area={area}
        color={symptom}
      />
    </>
  );
}
