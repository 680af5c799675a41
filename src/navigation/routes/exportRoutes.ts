import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Export: undefined;
    }
  }
}

export const exportRoutes: StackRoute[] = [];
