import { WeatherScreen } from '~/screens/Weather/WeatherScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Weather: undefined;
    }
  }
}

export const weatherRoutes: StackRoute[] = [{ name: 'Weather', component: WeatherScreen }];
