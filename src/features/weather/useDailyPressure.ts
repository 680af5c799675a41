import { useMemo } from 'react';

import type { DateRange } from '~/domain/calendarDate';
import type { DailyValue } from '~/domain/periods';
import { listPressureDays } from '~/domain/pressure';
import { listObservations } from '~/domain/records/weatherSample';
import { useRecords } from '~/hooks/useDiary';

/** Returns the mean pressure in hPa of each day of `range` that has an observation. */
export function useDailyPressure(range: DateRange): DailyValue[] {
  const samples = useRecords('weatherSamples', range);
  return useMemo(
    () =>
      listPressureDays(listObservations(samples)).map(({ date, meanHpa }) => ({
        date,
        value: meanHpa,
      })),
    [samples],
  );
}
