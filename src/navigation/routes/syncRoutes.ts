import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sync: undefined;
    }
  }
}

export const syncRoutes: StackRoute[] = [];
