import type { CalendarDate } from '~/domain/calendarDate';
import { HearingTestFormScreen } from '~/screens/HearingTestForm/HearingTestFormScreen';
import { HearingTestsScreen } from '~/screens/HearingTests/HearingTestsScreen';
import { TreatmentFormScreen } from '~/screens/TreatmentForm/TreatmentFormScreen';
import { TreatmentsScreen } from '~/screens/Treatments/TreatmentsScreen';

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

export const insightsRoutes: StackRoute[] = [
  { name: 'HearingTests', component: HearingTestsScreen },
  { name: 'HearingTestForm', component: HearingTestFormScreen, transition: 'sheet' },
  { name: 'Treatments', component: TreatmentsScreen },
  { name: 'TreatmentForm', component: TreatmentFormScreen, transition: 'sheet' },
];
