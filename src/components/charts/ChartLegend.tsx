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
    <Row aria-hidden isWrapping gap="xxs">
      {items.map(({ label, ...symbolStyle }) => (
        <Row key={label} gap="xxs" style={styles.item}>
          <LegendSymbol {...symbolStyle} />
          <Caption variant="footnote" style={styles.label}>
            {label}
          </Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, marginRight: SPACING.sm },
  label: { flexShrink: 1 },
});
