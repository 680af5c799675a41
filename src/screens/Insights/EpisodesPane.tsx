import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '~/components/Button';
import { EmptyRow } from '~/components/EmptyRow';
import { TwoColumns } from '~/components/TwoColumns';
import { buildEpisodeInsights } from '~/features/insights/buildEpisodeInsights';
import { TimelineCard } from '~/features/insights/TimelineCard';
import { useChartContext } from '~/features/insights/useChartContext';
import { useInsightsRange } from '~/features/insights/useInsightsRange';
import type { RangeSelection } from '~/features/insights/useRangeSelection';
import { useTimelineRecords } from '~/features/insights/useTimelineRecords';
import { getText } from '~/i18n/getText';

import { PressureTrendCard } from './PressureTrendCard';
import { RangeControl } from './RangeControl';
import { SeverityCard } from './SeverityCard';
import { SymptomCard } from './SymptomCard';
import { WeekdayCard } from './WeekdayCard';

export function EpisodesPane({ rangeSelection }: { rangeSelection: RangeSelection }) {
  const navigation = useNavigation();
  const context = useChartContext(useInsightsRange(rangeSelection.dayCount));
  const records = useTimelineRecords();
  const { emptyMessages, severity, weekdays, symptoms, timeline } = useMemo(
    () => buildEpisodeInsights(records, context),
    [records, context],
  );
  return (
    <>
      <RangeControl {...rangeSelection} />
      <TwoColumns
        first={
          <>
            {severity ? (
              <SeverityCard chart={severity} context={context} />
            ) : (
              <EmptyRow
                icon="analytics-outline"
                title={getText('insights.severity.title')}
                message={emptyMessages.severity}
              />
            )}
            {weekdays ? (
              <WeekdayCard chart={weekdays} />
            ) : (
              <EmptyRow
                icon="calendar-clear-outline"
                title={getText('insights.weekdays.title')}
                message={emptyMessages.episodes}
              />
            )}
            {symptoms ? (
              <SymptomCard chart={symptoms} />
            ) : (
              <EmptyRow
                icon="body-outline"
                title={getText('insights.symptoms.title')}
                message={emptyMessages.symptoms}
              />
            )}
          </>
        }
        second={
          <>
            {timeline.isEmpty ? (
              <EmptyRow
                icon="bar-chart-outline"
                title={timeline.title}
                message={emptyMessages.episodes}
              />
            ) : (
              <TimelineCard chart={timeline} context={context}>
                <Button
                  tone="tonal"
                  shape="compact"
                  icon="bandage-outline"
                  label={getText('treatments.title')}
                  onPress={() => navigation.navigate('Treatments')}
                />
              </TimelineCard>
            )}
            <PressureTrendCard range={context.range} />
          </>
        }
      />
    </>
  );
}
