import { AskScreen } from '~/screens/Ask/AskScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Ask: undefined;
    }
  }
}

export const askRoutes: StackRoute[] = [{ name: 'Ask', component: AskScreen }];
