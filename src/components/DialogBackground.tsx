import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '~/hooks/useRuntime';

/** Hides `children` from screen readers while a dialog is open. Paper's dialog leaves them reachable. */
export function DialogBackground({ children }: { children: ReactNode }) {
  const isCovered = useStore(useRuntime().openDialogCount, (count) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
