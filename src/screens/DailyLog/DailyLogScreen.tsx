import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { CalendarDate } from '~/domain/calendarDate';
import { useServices } from '~/hooks/useRuntime';
import { getCurrentDate } from '~/services/clock/Clock';

import { DailyLogForm } from './DailyLogForm';

/** `date` defaults to the current date when the screen opens. */
export function DailyLogScreen({ route }: StaticScreenProps<{ date?: CalendarDate }>) {
  const { clock } = useServices();
  const [date, setDate] = useState(() => route.params.date ?? getCurrentDate(clock));
  return <DailyLogForm key={date} date={date} onDateChange={setDate} />;
}
