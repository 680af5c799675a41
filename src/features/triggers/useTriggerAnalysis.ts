import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';

import { analyzeTriggers, loadTriggerRecords, type TriggerAnalysis } from './analyzeTriggers';

/** Analyzes the whole diary, and again only when the date or an analyzed record type changes. */
export function useTriggerAnalysis(): TriggerAnalysis {
  const records = useDiarySelector(useShallow(loadTriggerRecords));
  const currentDate = useCurrentDate();
  return useMemo(() => analyzeTriggers(records, currentDate), [records, currentDate]);
}
