import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RuntimeContext } from '~/hooks/useRuntime';
import { CrashScreen } from '~/screens/Crash/CrashScreen';
import type { Services } from '~/services/Services';
import { createRuntime } from '~/state/runtime';
import { FONT_ASSETS } from '~/theme/fontAssets';

import { AppContent } from './AppContent';

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <RuntimeContext value={runtime}>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </RuntimeContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
