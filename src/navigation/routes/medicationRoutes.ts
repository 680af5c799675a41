import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MedicationForm: { medicationId?: string };
    }
  }
}

export const medicationRoutes: StackRoute[] = [];
