import { useState } from 'react';

import { useTierLimits } from '../entitlement/useTier';

export interface RangeSelection {
  dayCount: number;
  maxDayCount: number;
  setDayCount: (dayCount: number) => void;
}

/** Holds the selected range, and limits it to the tier's longest, also after a downgrade. */
export function useRangeSelection(initialDayCount: number): RangeSelection {
  const [dayCount, setDayCount] = useState(initialDayCount);
  const maxDayCount = useTierLimits().maxInsightsRangeDays;
  return { dayCount: Math.min(dayCount, maxDayCount), maxDayCount, setDayCount };
}
