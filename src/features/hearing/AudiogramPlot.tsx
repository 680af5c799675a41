import { Rect } from 'react-native-svg';

import { ChartText } from '~/components/charts/ChartText';
import { buildAudiogramAxes, getFrequencyX } from '~/components/charts/geometry/audiogramGeometry';
import { InspectablePlot } from '~/components/charts/InspectablePlot';
import { InspectionCursor } from '~/components/charts/InspectionCursor';
import type { InspectionSurfaceProps } from '~/components/charts/InspectionSurface';
import { LabelRow } from '~/components/charts/LabelRow';
import { getInspectedItem } from '~/components/charts/useInspection';
import { ValueAxis } from '~/components/charts/ValueAxis';
import type { HearingVisit } from '~/domain/hearing';
import type { FrequencyHz } from '~/domain/records/hearingTest';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { AudiogramTrace } from './AudiogramTrace';

const PLOT_TOP = 28;
const PLOT_BOTTOM = 270;
const AXIS_WIDTH = 32;
const UNIT_WIDTH = 12;

interface Props extends Pick<InspectionSurfaceProps, 'summary' | 'inspectedText' | 'inspection'> {
  visit: HearingVisit;
  earlierVisit: HearingVisit | undefined;
  /** The inspectable frequencies. */
  frequencies: readonly FrequencyHz[];
}

export function AudiogramPlot({ visit, earlierVisit, frequencies, ...surfaceProps }: Props) {
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const area = { left: AXIS_WIDTH, top: PLOT_TOP, right: width - UNIT_WIDTH, bottom: PLOT_BOTTOM };
  const { frequencyLabels, ticks, typicalRangeBottom } = buildAudiogramAxes(area);
  const targets = frequencies.map((frequencyHz) => ({ x: getFrequencyX(frequencyHz, area) }));
  // The left ear is drawn last: its cross stays visible inside the right ear's circle.
  const listTests = (source: HearingVisit) => source.results.map(({ test }) => test).reverse();
  return (
    <InspectablePlot
      {...surfaceProps}
      targets={targets}
      width={width}
      height={area.bottom + SPACING.md}
      onLayout={onLayout}
    >
      <Rect
        x={area.left}
        y={area.top}
        width={area.right - area.left}
        height={typicalRangeBottom - area.top}
        fill={palette.successContainer}
      />
      <ChartText
        text={getText('hearing.audiogram.typicalRange')}
        x={area.right - SPACING.xxs}
        y={area.top + SPACING.sm - 2}
        anchor="end"
        color="success"
      />
      <LabelRow
        labels={[
          ...frequencyLabels,
          { text: getText('hearing.audiogram.hertz'), x: width, anchor: 'end' },
        ]}
        top={0}
      />
      <ChartText text={getText('hearing.decibels')} x={SPACING.md} y={area.top} weight="semibold" />
      <ValueAxis ticks={ticks} area={area} side="left" />
      <InspectionCursor point={getInspectedItem(targets, surfaceProps.inspection)} area={area} />
      {earlierVisit &&
        listTests(earlierVisit).map((test) => (
          <AudiogramTrace key={test.id} test={test} area={area} isEarlier />
        ))}
      {listTests(visit).map((test) => (
        <AudiogramTrace key={test.id} test={test} area={area} />
      ))}
    </InspectablePlot>
  );
}
