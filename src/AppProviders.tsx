import { isEqual } from 'es-toolkit/predicate';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactNode } from 'react';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { useCurrentTheme } from '~/features/settings/useCurrentTheme';
import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { FormatterContext } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';
import { createFormatter, type Formatter } from '~/i18n/createFormatter';

/** Android changes the locale without restarting the app, so it is read on each foreground. */
function useCurrentFormatter(): Formatter {
  const { localeSource } = useServices();
  const [formatter, setFormatter] = useState(() =>
    createFormatter(localeSource.getLocaleSettings()),
  );
  useForegroundEffect(
    useCallback(() => {
      const locale = localeSource.getLocaleSettings();
      setFormatter((current) =>
        isEqual(current.locale, locale) ? current : createFormatter(locale),
      );
    }, [localeSource]),
  );
  return formatter;
}

/** Provides the formatter and the theme, which both depend on the runtime. */
export function AppProviders({ children }: { children: ReactNode }) {
  const theme = useCurrentTheme();
  return (
    <FormatterContext value={useCurrentFormatter()}>
      <PaperProvider>
        {/* PaperProvider's own `theme` prop resets `animation.scale` to 1. */}
        <ThemeProvider theme={theme}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </FormatterContext>
  );
}
