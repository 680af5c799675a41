import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '~/components/Button';
import { EmptyRow } from '~/components/EmptyRow';
import { TwoColumns } from '~/components/TwoColumns';
import type { Ear } from '~/domain/records/commonFields';
import { AudiogramCard } from '~/features/hearing/AudiogramCard';
import { HearingTrendCard } from '~/features/hearing/HearingTrendCard';
import { NoHearingTestRow } from '~/features/hearing/NoHearingTestRow';
import { useHearingVisits } from '~/features/hearing/useHearingVisits';
import { buildEarTrendsChart } from '~/features/insights/buildEarTrendsChart';
import { useChartContext } from '~/features/insights/useChartContext';
import { useInsightsRange } from '~/features/insights/useInsightsRange';
import type { RangeSelection } from '~/features/insights/useRangeSelection';
import { useTimelineRecords } from '~/features/insights/useTimelineRecords';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { EarTrendsCard } from './EarTrendsCard';
import { RangeControl } from './RangeControl';

export function EarsPane({ rangeSelection }: { rangeSelection: RangeSelection }) {
  const navigation = useNavigation();
  const context = useChartContext(useInsightsRange(rangeSelection.dayCount));
  const [preferredEar, setPreferredEar] = useState<Ear | null>(null);
  const records = useTimelineRecords();
  const earChecks = useRecords('earChecks', context.range);
  const visits = useHearingVisits();
  const latestVisit = visits.at(-1);
  const earTrends = useMemo(
    () => buildEarTrendsChart({ ...records, earChecks }, preferredEar, context),
    [records, earChecks, preferredEar, context],
  );
  return (
    <>
      <RangeControl {...rangeSelection} />
      <TwoColumns
        first={
          earTrends ? (
            <EarTrendsCard chart={earTrends} context={context} onChangeEar={setPreferredEar} />
          ) : (
            <EmptyRow
              icon="ear-outline"
              title={getText('insights.ears.title')}
              message={getText('insights.ears.noChecksInRange')}
              actionLabel={getText('insights.ears.check')}
              onPress={() => navigation.navigate('EarCheck', {})}
            />
          )
        }
        second={
          latestVisit ? (
            <>
              <AudiogramCard
                visit={latestVisit}
                earlierVisits={visits.slice(0, -1)}
                onPressHeader={() => navigation.navigate('HearingTests')}
              >
                <Button
                  tone="tonal"
                  shape="compact"
                  icon="add"
                  label={getText('hearing.add')}
                  onPress={() => navigation.navigate('HearingTestForm', {})}
                />
              </AudiogramCard>
              <HearingTrendCard visits={visits} />
            </>
          ) : (
            <NoHearingTestRow message={getText('hearing.empty')} />
          )
        }
      />
    </>
  );
}
