import { StyleSheet } from 'react-native';

import { SPACING } from '~/theme/metrics';

import { Caption } from '../Caption';
import { Row } from '../Row';
import type { SymbolStyle } from './ChartSymbols';
import { LegendSymbol } from './LegendSymbol';

export interface LegendItem extends SymbolStyle {
  label: string;
}

/** Hidden from screen readers, which get the same facts from the chart's summary and values. */
export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  if (items.length === 0) return null;
  return (
    <Row aria-hidden isWrapping gap="xxs" style={styles.legend}>
      {items.map(({ label, ...symbolStyle }) => (
        <Row key={label} gap="xxs" style={styles.shrinking}>
          <LegendSymbol {...symbolStyle} />
          <Caption variant="footnote" style={styles.shrinking}>
            {label}
          </Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md },
  shrinking: { flexShrink: 1 },
});
