import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { DiscardDialog } from '~/components/forms/DiscardDialog';
import { FormScreen } from '~/components/forms/FormScreen';
import { PickerButton } from '~/components/forms/PickerButton';
import { TwoColumns } from '~/components/TwoColumns';
import type { CalendarDate } from '~/domain/calendarDate';
import {
  createDailyLogInput,
  createDailyLogSchema,
  saveDailyLog,
  type DailyLogSubmission,
} from '~/features/dailyLog/dailyLogForm';
import { useFieldPrefill } from '~/features/dailyLog/useFieldPrefill';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { AmountCard } from './AmountCard';
import { SodiumCard } from './SodiumCard';
import { StressCard } from './StressCard';

interface Props {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function DailyLogForm({ date, onDateChange }: Props) {
  const runtime = useRuntime();
  const deleteWithUndo = useDeleteWithUndo();
  const currentDate = useCurrentDate();
  const [storedLog] = useState(() => runtime.diary.getRecord('dailyLogs', date));
  const context = { date, storedLog, preferences: usePreferences(), formatter: useFormatter() };
  const form = useForm({
    defaultValues: createDailyLogInput(context),
    mode: 'onTouched',
    resolver: zodResolver(createDailyLogSchema(context)),
  });
  const { control } = form;
  const sleepPrefill = useFieldPrefill(form, 'sleepHours', context);
  const caffeinePrefill = useFieldPrefill(form, 'caffeineMg', context);
  /** The date to open once the user agrees to discard the edits. */
  const [pendingDate, setPendingDate] = useState<CalendarDate | null>(null);

  function requestDate(nextDate: CalendarDate) {
    if (nextDate === date || nextDate > currentDate) return;
    if (form.formState.isDirty) setPendingDate(nextDate);
    else onDateChange(nextDate);
  }

  function saveSubmission(submission: DailyLogSubmission) {
    sleepPrefill.saveClearedState(submission);
    caffeinePrefill.saveClearedState(submission);
    saveDailyLog(runtime, submission);
  }

  const deletion = storedLog && {
    label: getText('dailyLog.delete'),
    onDelete: () =>
      deleteWithUndo({
        type: 'dailyLogs',
        records: [storedLog],
        message: getText('dailyLog.deleted'),
      }),
  };

  return (
    <FormScreen
      isWide
      form={form}
      title={getText('dailyLog.title')}
      saveLabel={getText('dailyLog.save')}
      onSave={saveSubmission}
      deletion={deletion}
      headerAccessory={
        <PickerButton
          tone="tonal"
          shape="pill"
          icon="calendar-clear-outline"
          label={getText('dailyLog.date')}
          mode="date"
          value={{ date, time: '12:00' }}
          maximumDate={currentDate}
          onChange={(wallTime) => requestDate(wallTime.date)}
        />
      }
    >
      <TwoColumns
        first={
          <>
            <SodiumCard control={control} storedGrams={storedLog?.sodiumGrams ?? null} />
            <StressCard control={control} />
            <AmountCard control={control} field="sleepHours" prefill={sleepPrefill} />
          </>
        }
        second={
          <>
            <AmountCard control={control} field="caffeineMg" prefill={caffeinePrefill} />
            <AmountCard control={control} field="waterL" />
            <AmountCard control={control} field="alcoholDrinks" />
          </>
        }
      />
      {pendingDate && (
        <DiscardDialog
          onKeep={() => setPendingDate(null)}
          onDiscard={() => onDateChange(pendingDate)}
        />
      )}
    </FormScreen>
  );
}
