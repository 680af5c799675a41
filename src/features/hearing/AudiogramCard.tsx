import { useMemo, useState, type ReactNode } from 'react';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartLegend } from '~/components/charts/ChartLegend';
import { describeMetricsHeadline } from '~/components/charts/describeChart';
import { MetricsHeadline } from '~/components/charts/MetricsHeadline';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import { Chip } from '~/components/Chip';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import type { HearingVisit } from '~/domain/hearing';
import { useRecords } from '~/hooks/useDiary';
import { getText, joinParts } from '~/i18n/getText';

import { AudiogramPlot } from './AudiogramPlot';
import {
  buildAudiogramChart,
  buildFrequencyHeadline,
  describeEarlierVisit,
} from './buildAudiogramChart';
import { useHearingContext } from './useHearingContext';
import { VisitStepper } from './VisitStepper';

interface Props {
  visit: HearingVisit;
  /** The visits that can be overlaid, oldest first. */
  earlierVisits: readonly HearingVisit[];
  onPressHeader?: () => void;
  /** Shown at the bottom of the card. */
  children: ReactNode;
}

export function AudiogramCard({ visit, earlierVisits, onPressHeader, children }: Props) {
  const context = useHearingContext();
  const episodes = useRecords('episodes');
  const chart = useMemo(
    () => buildAudiogramChart(visit, episodes, context),
    [visit, episodes, context],
  );
  const [comparedDate, setComparedDate] = useState<CalendarDate | null>(null);
  const previousVisit = earlierVisits.at(-1);
  const earlierVisit = comparedDate
    ? (earlierVisits.find(({ date }) => date === comparedDate) ?? previousVisit)
    : undefined;
  const inspection = useInspection(visit);
  const frequencyHz = getInspectedItem(chart.frequencies, inspection);
  const inspectedHeadline = frequencyHz && buildFrequencyHeadline(visit, frequencyHz);
  const earlierText = earlierVisit && describeEarlierVisit(earlierVisit, frequencyHz, context);
  return (
    <Card>
      <CardHeader
        icon="headset"
        title={getText('hearing.test')}
        detail={chart.dateText}
        onPress={onPressHeader}
      />
      <MetricsHeadline isInspected={!!frequencyHz} {...(inspectedHeadline ?? chart.headline)} />
      <AudiogramPlot
        visit={visit}
        earlierVisit={earlierVisit}
        frequencies={chart.frequencies}
        inspection={inspection}
        summary={joinParts(chart.summary, earlierText)}
        inspectedText={
          inspectedHeadline && joinParts(describeMetricsHeadline(inspectedHeadline), earlierText)
        }
      />
      {!!earlierText && (
        <ChartLegend
          items={[{ label: earlierText, shape: 'dash', color: 'baseline', strokeWidth: 2 }]}
        />
      )}
      {!!chart.wordScores && <Caption>{chart.wordScores}</Caption>}
      <Caption variant="footnote">{chart.footnote}</Caption>
      {previousVisit && (
        <Row>
          <Chip
            label={getText('hearing.audiogram.compare')}
            isSelected={!!earlierVisit}
            onPress={() => setComparedDate(earlierVisit ? null : previousVisit.date)}
          />
        </Row>
      )}
      {earlierVisit && earlierVisits.length > 1 && (
        <VisitStepper
          label={getText('hearing.audiogram.comparedWith')}
          visits={earlierVisits}
          date={earlierVisit.date}
          onChange={setComparedDate}
        />
      )}
      {children}
    </Card>
  );
}
