import { useState } from 'react';

import { LockCard } from '~/components/LockCard';
import { SegmentedControl, type Segment } from '~/components/SegmentedControl';
import { useTierLimits } from '~/features/entitlement/useTier';
import {
  HEALTH_RANGE_DAYS,
  HEALTH_RANGE_NAMES,
  type HealthRangeName,
} from '~/features/health/healthRanges';
import { getText } from '~/i18n/getText';

import { HealthCharts } from './HealthCharts';

/** The period control, above the charts or the lock card. */
export function HealthHistory() {
  const [rangeName, setRangeName] = useState<HealthRangeName>('month');
  const { maxHealthHistoryDays } = useTierLimits();
  const isLocked = (name: HealthRangeName) => HEALTH_RANGE_DAYS[name] > maxHealthHistoryDays;

  function buildSegment(value: HealthRangeName): Segment<HealthRangeName> {
    const label = getText(`health.ranges.${value}`);
    if (!isLocked(value)) return { value, label };
    const accessibilityLabel = getText('health.ranges.locked', { range: label });
    return { value, label, accessibilityLabel, icon: 'lock-closed' };
  }

  return (
    <>
      <SegmentedControl
        purpose="filter"
        accessibilityLabel={getText('health.ranges.label')}
        segments={HEALTH_RANGE_NAMES.map(buildSegment)}
        value={rangeName}
        onChange={setRangeName}
      />
      {isLocked(rangeName) ? (
        <LockCard
          icon="heart"
          title={getText('health.locked.title')}
          message={getText('health.locked.message')}
        />
      ) : (
        <HealthCharts rangeName={rangeName} />
      )}
    </>
  );
}
