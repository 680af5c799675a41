import { useMemo } from 'react';

import type { DateRange } from '~/domain/calendarDate';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';

import type { ChartContext } from './ChartContext';

/** The result keeps its identity while the dates of the range stay the same. */
export function useChartContext({ from, to }: DateRange): ChartContext {
  const currentDate = useCurrentDate();
  const formatter = useFormatter();
  return useMemo(
    () => ({ range: { from, to }, currentDate, formatter }),
    [from, to, currentDate, formatter],
  );
}
