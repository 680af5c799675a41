import { useMemo } from 'react';

import { TimeSeriesChart } from '~/components/charts/TimeSeriesChart';
import type { DateRange } from '~/domain/calendarDate';
import { listEpisodeDates } from '~/domain/episodeStatistics';
import type { DailyValue } from '~/domain/periods';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { formatHectopascals } from './formatWeather';

const MIN_SPAN_HPA = 10;

interface Props {
  /** From `useDailyPressure`. */
  values: readonly DailyValue[];
  range: DateRange;
}

/** Daily mean pressure, with episode days marked. */
export function PressureChart({ values, range }: Props) {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const episodes = useRecords('episodes');
  const { from, to } = range;
  const episodeDates = useMemo(
    () => listEpisodeDates(episodes, { from, to }, currentDate),
    [episodes, from, to, currentDate],
  );
  return (
    <TimeSeriesChart
      label={getText('weather.title')}
      values={values}
      range={range}
      mark="line"
      color="pressure"
      unit={getText('weather.hpa')}
      formatValue={(value) => formatHectopascals(value, formatter)}
      minSpan={MIN_SPAN_HPA}
      episodeDates={episodeDates}
    />
  );
}
