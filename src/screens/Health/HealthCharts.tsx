import { EmptyRow } from '~/components/EmptyRow';
import { TwoColumns } from '~/components/TwoColumns';
import { listMissingTypes } from '~/features/health/buildHealthSeries';
import { useHealthCharts } from '~/features/health/useHealthCharts';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { HealthSeriesCard } from './HealthSeriesCard';

/** A chart for each type with values, and one row that names the types without. */
export function HealthCharts({ dayCount }: { dayCount: number }) {
  const { store } = useServices().healthSource;
  const { seriesList, ...chartProps } = useHealthCharts(dayCount);
  const emptyRowProps = { icon: 'heart-outline', title: getText('health.missingTitle') } as const;
  if (seriesList.length === 0) {
    return <EmptyRow {...emptyRowProps} message={getText('health.missingAll')} />;
  }

  const cards = seriesList.map((series) => (
    <HealthSeriesCard key={series.type} series={series} {...chartProps} />
  ));
  const splitIndex = Math.ceil(cards.length / 2);
  const missingLabels = listMissingTypes(seriesList, store).map((type) =>
    getText(`health.types.${type}`),
  );
  return (
    <TwoColumns
      first={cards.slice(0, splitIndex)}
      second={
        <>
          {cards.slice(splitIndex)}
          {missingLabels.length > 0 && (
            <EmptyRow {...emptyRowProps} message={missingLabels.join(', ')} />
          )}
        </>
      }
    />
  );
}
