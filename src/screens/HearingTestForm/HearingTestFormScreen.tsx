import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { DateField } from '~/components/forms/DateField';
import { FieldError } from '~/components/forms/FieldError';
import { FormScreen } from '~/components/forms/FormScreen';
import { NotesCard } from '~/components/forms/NotesCard';
import { TwoColumns } from '~/components/TwoColumns';
import type { CalendarDate } from '~/domain/calendarDate';
import { listHearingVisits } from '~/domain/hearing';
import {
  buildHearingTestFormInput,
  createHearingTestFormSchema,
} from '~/features/hearing/hearingTestForm';
import { saveHearingVisit } from '~/features/hearing/saveHearingVisit';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useRecords } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { EarResultsCard } from './EarResultsCard';

/** Edits the visit on `params.date` if there is one, and otherwise adds a visit. */
export function HearingTestFormScreen({ route }: { route: { params: { date?: CalendarDate } } }) {
  const runtime = useRuntime();
  const deleteWithUndo = useDeleteWithUndo();
  const currentDate = useCurrentDate();
  const tests = useRecords('hearingTests');
  const [visit] = useState(() =>
    listHearingVisits(tests).find(({ date }) => date === route.params.date),
  );
  const [defaultValues] = useState(() =>
    buildHearingTestFormInput(route.params.date ?? currentDate, visit),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(
      createHearingTestFormSchema({ tests, currentDate, storedDate: visit?.date }),
    ),
  });
  const { control, formState } = form;
  const deletion = visit && {
    label: getText('hearing.form.delete'),
    onDelete: () =>
      deleteWithUndo({
        type: 'hearingTests',
        records: visit.results.map(({ test }) => test),
        message: getText('hearing.form.deleted'),
      }),
  };
  return (
    <FormScreen
      isWide
      form={form}
      title={getText(visit ? 'hearing.form.editTitle' : 'hearing.add')}
      saveLabel={getText('hearing.form.save')}
      onSave={(values) => saveHearingVisit(runtime, values)}
      deletion={deletion}
    >
      <Card>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label={getText('hearing.form.date')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Caption>{getText('hearing.form.guide')}</Caption>
        <FieldError message={formState.errors.ears?.message} />
      </Card>
      <TwoColumns
        first={<EarResultsCard control={control} ear="left" />}
        second={<EarResultsCard control={control} ear="right" />}
      />
      <NotesCard control={control} name="notes" placeholder={getText('hearing.form.optional')} />
    </FormScreen>
  );
}
