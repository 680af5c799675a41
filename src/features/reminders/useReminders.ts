import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useEffect } from 'react';

import { useForegroundEffect } from '~/hooks/useForegroundEffect';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';

import { handleReminderResponse } from './handleReminderResponse';
import { reconcileReminders } from './reconcileReminders';
import { planReminders } from './reminderPlan';

/** Reconciles on each foreground, and whenever a change to the diary changes the plan. */
function useReminderSchedule(): void {
  const runtime = useRuntime();
  const formatter = useFormatter();

  useForegroundEffect(
    useCallback(() => void reconcileReminders(runtime, formatter), [runtime, formatter]),
  );

  useEffect(() => {
    let previousPlan = planReminders(runtime.diary, formatter);
    return runtime.diary.changes.subscribe(() => {
      const plan = planReminders(runtime.diary, formatter);
      if (isEqual(plan, previousPlan)) return;
      previousPlan = plan;
      void reconcileReminders(runtime, formatter);
    });
  }, [runtime, formatter]);
}

function useReminderResponses(): void {
  const { notifier } = useRuntime().services;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const runSave = useSaveAction();

  useEffect(
    () =>
      notifier.subscribeToResponses((response) =>
        runSave((runtime) => {
          const destination = handleReminderResponse(runtime, response, formatter);
          switch (destination?.screen) {
            case 'Meds':
              return navigation.navigate('Home', { screen: 'Meds' }, { pop: true });
            case 'DailyLog':
              return navigation.navigate('DailyLog', { date: destination.date });
            case 'DoseForm':
              return navigation.navigate('DoseForm', {
                date: destination.date,
                doseId: destination.doseId,
              });
          }
        }),
      ),
    [notifier, formatter, navigation, runSave],
  );
}

export function useReminders(): void {
  useReminderSchedule();
  useReminderResponses();
}
