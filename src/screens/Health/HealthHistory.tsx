import { useState } from 'react';

import { LockCard } from '~/components/LockCard';
import { SegmentedControl } from '~/components/SegmentedControl';
import { useTierLimits } from '~/features/entitlement/useTier';
import { DEFAULT_DAY_COUNT } from '~/features/health/healthRanges';
import { buildRangeSegments } from '~/features/insights/insightsRanges';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';

import { HealthCharts } from './HealthCharts';

/** The period control, above the charts or the lock card. */
export function HealthHistory() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { maxHealthHistoryDays } = useTierLimits();
  const { isNarrow } = useScreenLayout();
  return (
    <>
      <SegmentedControl
        purpose="filter"
        accessibilityLabel={getText('insights.ranges.label')}
        segments={buildRangeSegments(maxHealthHistoryDays, isNarrow)}
        value={dayCount}
        onChange={setDayCount}
      />
      {dayCount > maxHealthHistoryDays ? (
        <LockCard
          icon="heart"
          title={getText('health.locked.title')}
          message={getText('health.locked.message')}
        />
      ) : (
        <HealthCharts dayCount={dayCount} />
      )}
    </>
  );
}
