import { BackupScreen } from '~/screens/Backup/BackupScreen';
import { ExportScreen } from '~/screens/Export/ExportScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Export: undefined;
      Backup: undefined;
    }
  }
}

export const exportRoutes: StackRoute[] = [
  { name: 'Export', component: ExportScreen },
  { name: 'Backup', component: BackupScreen },
];
