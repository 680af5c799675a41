import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { ChartHeadline } from '~/components/charts/ChartHeadline';
import { describeHeadline } from '~/components/charts/describeChart';
import { InspectionSurface } from '~/components/charts/InspectionSurface';
import { getInspectedItem, useInspection } from '~/components/charts/useInspection';
import type { SymptomChart } from '~/features/insights/buildSymptomChart';
import { getText } from '~/i18n/getText';

import { SymptomBar } from './SymptomBar';

const COLLAPSED_ROW_COUNT = 6;

export function SymptomCard({ chart }: { chart: SymptomChart }) {
  const [isExpanded, setIsExpanded] = useState(false);
  /** Measured, since a row grows when its label wraps. */
  const [rowCentreByIndex, setRowCentreByIndex] = useState<Record<number, number>>({});
  const inspection = useInspection(chart);
  const rows = isExpanded ? chart.rows : chart.rows.slice(0, COLLAPSED_ROW_COUNT);
  const inspectedRow = getInspectedItem(rows, inspection);

  function storeRowCentre(index: number, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setRowCentreByIndex((centres) => ({ ...centres, [index]: layout.y + layout.height / 2 }));
  }

  return (
    <Card>
      <CardHeader
        icon="body"
        color="episode"
        title={getText(`insights.symptoms.${inspectedRow ? 'inspectedTitle' : 'title'}`)}
      />
      <ChartHeadline
        isInspected={!!inspectedRow}
        {...(inspectedRow ?? chart).headline}
        variant="title1"
      />
      <InspectionSurface
        summary={chart.summary}
        inspectedText={inspectedRow && describeHeadline(inspectedRow.headline)}
        targets={rows.map((_, index) => ({ y: rowCentreByIndex[index] }))}
        inspection={inspection}
      >
        {rows.map((row, index) => (
          <SymptomBar
            key={index}
            label={row.headline.value}
            count={row.count}
            fraction={row.fraction}
            isEmphasized={inspectedRow ? row === inspectedRow : row.isPeak}
            onLayout={(event) => storeRowCentre(index, event)}
          />
        ))}
      </InspectionSurface>
      {chart.rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          tone="text"
          shape="compact"
          label={getText(`insights.symptoms.${isExpanded ? 'showFewer' : 'showAll'}`, {
            count: chart.rows.length,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
