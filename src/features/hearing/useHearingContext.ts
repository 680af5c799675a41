import { useMemo } from 'react';

import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';

import type { HearingContext } from './describeHearing';

export function useHearingContext(): HearingContext {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  return useMemo(() => ({ formatter, currentDate }), [formatter, currentDate]);
}
