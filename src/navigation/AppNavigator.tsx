import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType } from 'react';

import { useAppTheme, useIsMotionEnabled } from '~/theme/appTheme';

import { AppEffects } from './AppEffects';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

// No route is a native modal, which would cover the dialogs and the snackbar.
const ANIMATIONS = { push: 'default', sheet: 'slide_from_bottom', none: 'none' } as const;

export function AppNavigator() {
  const { dark, palette } = useAppTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
        {ROUTES.map(({ name, component, transition }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ animation: ANIMATIONS[isMotionEnabled ? (transition ?? 'push') : 'none'] }}
          />
        ))}
      </Stack.Navigator>
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
