import { useMemo } from 'react';

import { useRecords } from '~/hooks/useDiary';

import type { TimelineRecords } from './buildTimelineChart';

export function useTimelineRecords(): TimelineRecords {
  const episodes = useRecords('episodes');
  const hearingTests = useRecords('hearingTests');
  const treatments = useRecords('treatments');
  return useMemo(
    () => ({ episodes, hearingTests, treatments }),
    [episodes, hearingTests, treatments],
  );
}
