import { HealthScreen } from '~/screens/Health/HealthScreen';

import { articleRoutes } from './articleRoutes';
import type { StackRoute } from './StackRoute';
import { weatherRoutes } from './weatherRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: undefined;
    }
  }
}

export const healthRoutes: StackRoute[] = [
  { name: 'Health', component: HealthScreen },
  ...articleRoutes,
  ...weatherRoutes,
];
