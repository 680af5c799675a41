import { useCallback } from 'react';

import { useTier } from '~/features/entitlement/useTier';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useRuntime } from '~/hooks/useRuntime';

import { importHealthData } from './importHealthData';

/** Imports at launch, on each return to the foreground, at midnight and when the tier changes. */
export function useHealthImport(): void {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const tier = useTier();
  useForegroundEffect(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new date or tier changes the range
    useCallback(() => void importHealthData(runtime), [runtime, currentDate, tier]),
  );
}
