import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Weather: undefined;
    }
  }
}

export const weatherRoutes: StackRoute[] = [];
