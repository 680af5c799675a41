import type { CalendarDate } from '~/domain/calendarDate';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HearingTests: undefined;
      HearingTestForm: { date?: CalendarDate };
      Treatments: undefined;
      TreatmentForm: { date?: CalendarDate; treatmentId?: string };
    }
  }
}

export const insightsRoutes: StackRoute[] = [];
