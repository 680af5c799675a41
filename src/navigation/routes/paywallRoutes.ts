import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Paywall: undefined;
      Privacy: undefined;
      Terms: undefined;
    }
  }
}

export const paywallRoutes: StackRoute[] = [];
