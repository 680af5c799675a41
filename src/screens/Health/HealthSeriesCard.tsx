import { useMemo } from 'react';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { TimeSeriesChart } from '~/components/charts/TimeSeriesChart';
import type { CalendarDate, DateRange } from '~/domain/calendarDate';
import type { HealthSeries } from '~/features/health/buildHealthSeries';
import { getHealthChartOptions } from '~/features/health/getHealthChartOptions';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

interface Props {
  series: HealthSeries;
  range: DateRange;
  episodeDates: readonly CalendarDate[];
}

export function HealthSeriesCard({ series, range, episodeDates }: Props) {
  const { formatInteger, formatNumber } = useFormatter();
  const { sodiumUnit } = usePreferences();
  const { icon, factor, fractionDigits, ...chartProps } = getHealthChartOptions(
    series.type,
    sodiumUnit,
  );
  const values = useMemo(
    () => series.values.map(({ date, value }) => ({ date, value: value * factor })),
    [series, factor],
  );
  const title = getText(`health.types.${series.type}`);
  return (
    <Card>
      <CardHeader
        title={title}
        icon={icon}
        color={chartProps.color}
        detail={series.type === 'hrv' ? getText(`health.hrvMethods.${series.store}`) : undefined}
      />
      <TimeSeriesChart
        {...chartProps}
        label={title}
        values={values}
        range={range}
        episodeDates={episodeDates}
        formatValue={(value) =>
          fractionDigits === 0 ? formatInteger(value) : formatNumber(value, fractionDigits)
        }
      />
    </Card>
  );
}
