import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SPACING } from '~/theme/metrics';

import { AppText } from '../AppText';
import { Caption } from '../Caption';
import { Column } from '../Column';
import { Metric } from '../Metric';
import { Row } from '../Row';
import type { SymbolStyle } from './ChartSymbols';
import { HeadlineFrame } from './HeadlineFrame';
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
export function MetricsHeadline({
  metrics,
  caption,
  isInspected,
}: Metrics & { isInspected: boolean }) {
  const { isStacked } = useScreenLayout();
  return (
    <HeadlineFrame isInspected={isInspected}>
      <Row align="flex-start" isWrapping>
        {metrics.map(({ label, value, unit, symbol }) => (
          <Column key={label} style={isStacked ? styles.wrappingCell : styles.cell}>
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
      <Caption style={styles.caption}>{caption}</Caption>
    </HeadlineFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  caption: { marginTop: SPACING.xxs },
  wrappingCell: { marginRight: SPACING.md },
});
