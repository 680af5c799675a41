import type { CalendarDate } from '~/domain/calendarDate';
import { DoseFormScreen } from '~/screens/DoseForm/DoseFormScreen';
import { DoseHistoryScreen } from '~/screens/DoseHistory/DoseHistoryScreen';
import { MedicationFormScreen } from '~/screens/MedicationForm/MedicationFormScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      MedicationForm: { medicationId?: string };
      /** Without `doseId`, the form adds a dose on `date`. */
      DoseForm: { date: CalendarDate; doseId?: string };
      DoseHistory: undefined;
    }
  }
}

export const medicationRoutes: StackRoute[] = [
  { name: 'MedicationForm', component: MedicationFormScreen, transition: 'sheet' },
  { name: 'DoseForm', component: DoseFormScreen, transition: 'sheet' },
  { name: 'DoseHistory', component: DoseHistoryScreen },
];
