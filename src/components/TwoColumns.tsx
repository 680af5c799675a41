import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';

import { Column } from './Column';

/** Shows `first` beside `second` on a tablet, and above it on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasTwoColumns } = useScreenLayout();
  const columnStyle = hasTwoColumns && styles.column;
  return (
    <Column gap={hasTwoColumns ? 'lg' : 'sm'} style={hasTwoColumns && styles.row}>
      <Column gap="sm" style={columnStyle}>
        {first}
      </Column>
      <Column gap="sm" style={columnStyle}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
