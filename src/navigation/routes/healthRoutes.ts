import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: undefined;
      Weather: undefined;
    }
  }
}

export const healthRoutes: StackRoute[] = [];
