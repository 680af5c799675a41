import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { createAppTheme } from '~/theme/appTheme';
import type { PaletteName } from '~/theme/palettes';

interface Props {
  paletteName: Exclude<PaletteName, 'light'>;
  children: ReactNode;
}

/** Gives one screen a dark, motionless theme, whatever the app's appearance. */
export function ThemeScope({ paletteName, children }: Props) {
  const theme = useMemo(() => createAppTheme(paletteName, false), [paletteName]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="light" />
      {children}
    </ThemeProvider>
  );
}
