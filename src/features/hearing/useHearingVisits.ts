import { useMemo } from 'react';

import { listHearingVisits, type HearingVisit } from '~/domain/hearing';
import { useRecords } from '~/hooks/useDiary';

/** Returns every visit, oldest first. */
export function useHearingVisits(): HearingVisit[] {
  const tests = useRecords('hearingTests');
  return useMemo(() => listHearingVisits(tests), [tests]);
}
