import { useMemo } from 'react';

import { Banner } from '~/components/Banner';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { describeMetricsHeadline } from '~/components/charts/describeChart';
import { MetricsHeadline } from '~/components/charts/MetricsHeadline';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import type { HearingVisit } from '~/domain/hearing';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { buildHearingTrendChart, buildVisitHeadline } from './buildHearingTrendChart';
import { describeChanges } from './describeHearing';
import { HearingTrendPlot } from './HearingTrendPlot';
import { useHearingContext } from './useHearingContext';

/** The pure-tone average of every visit, above the episodes of the same dates. */
export function HearingTrendCard({ visits }: { visits: readonly HearingVisit[] }) {
  const context = useHearingContext();
  const episodes = useRecords('episodes');
  const chart = useMemo(
    () => buildHearingTrendChart(visits, episodes, context),
    [visits, episodes, context],
  );
  const inspection = useInspection(chart);
  if (!chart) return null;

  const inspectedVisit = getInspectedItem(chart.visits, inspection);
  const visit = inspectedVisit ?? chart.latestVisit;
  const headline = buildVisitHeadline(visit, context);
  const changes = describeChanges(visit, context);
  return (
    <Card>
      <CardHeader icon="pulse" title={getText('hearing.trend.title')} />
      <MetricsHeadline isInspected={!!inspectedVisit} {...headline} />
      <HearingTrendPlot
        chart={chart}
        inspection={inspection}
        inspectedText={inspectedVisit && [describeMetricsHeadline(headline), ...changes].join('. ')}
      />
      {changes.length > 0 && <Banner tone="neutral" message={changes.join('\n')} />}
      <Caption variant="footnote">
        {getText(
          chart.visits.length > 1 ? 'hearing.audiogram.readingGuide' : 'hearing.trend.singleTest',
        )}
      </Caption>
    </Card>
  );
}
