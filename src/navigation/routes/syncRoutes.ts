import { SyncScreen } from '~/screens/Sync/SyncScreen';
import { SyncJoinScreen } from '~/screens/SyncJoin/SyncJoinScreen';
import { SyncKeyScreen } from '~/screens/SyncKey/SyncKeyScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
      SyncKey: undefined;
      SyncJoin: undefined;
    }
  }
}

export const syncRoutes: StackRoute[] = [
  { name: 'Sync', component: SyncScreen },
  { name: 'SyncKey', component: SyncKeyScreen },
  { name: 'SyncJoin', component: SyncJoinScreen, transition: 'sheet' },
];
