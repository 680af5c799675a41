import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SPACING } from '~/theme/metrics';

import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { Metric } from '../Metric';
import { Row } from '../Row';
import type { SymbolStyle } from './ChartSymbols';
import { LegendSymbol } from './LegendSymbol';

export interface LabelledMetric {
  label: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  symbol?: SymbolStyle;
}

export interface Metrics {
  metrics: LabelledMetric[];
  caption: string;
}

/** The headline of a plot with several series: one number for each. */
export function MetricsHeadline({ metrics, caption }: Metrics) {
  const { isStacked } = useScreenLayout();
  return (
    <Column gap="xxs">
      <Row align="flex-start" isWrapping style={isStacked && styles.wrapping}>
        {metrics.map(({ label, value, unit, symbol }) => (
          <Column key={label} style={!isStacked && styles.cell}>
            <Metric value={value} unit={unit} />
            <Row gap="xxs">
              {symbol && <LegendSymbol {...symbol} />}
              <AppText variant="subhead" weight="semibold">
                {label}
              </AppText>
            </Row>
          </Column>
        ))}
      </Row>
      <Caption>{caption}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  wrapping: { columnGap: SPACING.xl },
});
