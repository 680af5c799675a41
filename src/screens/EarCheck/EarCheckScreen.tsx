import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Card } from '~/components/Card';
import { FormScreen } from '~/components/forms/FormScreen';
import { InstantField } from '~/components/forms/InstantField';
import { SegmentedControl } from '~/components/SegmentedControl';
import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantDate } from '~/domain/instant';
import { EAR_SYMPTOMS } from '~/domain/records/earCheck';
import {
  createEarCheckFormSchema,
  loadEarCheckForm,
  saveEarCheck,
} from '~/features/earCheck/earCheckForm';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { EarRatingCard } from './EarRatingCard';

const CHECKED_EARS = ['left', 'right', 'both'] as const;

export type EarCheckParams = {
  earCheckId?: string;
  /** The day of a new check. Defaults to the current date. */
  date?: CalendarDate;
};

export function EarCheckScreen({ route: { params } }: StaticScreenProps<EarCheckParams>) {
  const runtime = useRuntime();
  const deleteWithUndo = useDeleteWithUndo();
  const { formatDate } = useFormatter();
  const [original] = useState(() =>
    params.earCheckId ? runtime.diary.getRecord('earChecks', params.earCheckId) : undefined,
  );
  const [{ values, previousCheck, isTimeEditable }] = useState(() =>
    loadEarCheckForm(runtime, params.date, original),
  );
  const form = useForm({
    defaultValues: values,
    mode: 'onChange',
    resolver: zodResolver(createEarCheckFormSchema(runtime.services.clock, values)),
  });
  const deletion = original && {
    label: getText('earCheck.delete'),
    onDelete: () =>
      deleteWithUndo({
        type: 'earChecks',
        records: [original],
        message: getText('earCheck.deleted'),
      }),
  };

  return (
    <FormScreen
      form={form}
      title={getText('earCheck.title')}
      saveLabel={getText('earCheck.save')}
      onSave={(submittedValues) => saveEarCheck(runtime, submittedValues, original)}
      deletion={deletion}
    >
      {isTimeEditable && (
        <Card>
          <Controller
            control={form.control}
            name="takenAt"
            render={({ field, fieldState }) => (
              <InstantField
                isDateFixed
                label={formatDate(getInstantDate(field.value), 'long')}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      )}
      <Controller
        control={form.control}
        name="ear"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={getText('earCheck.ear')}
            segments={CHECKED_EARS.map((ear) => ({
              value: ear,
              label: getText(`records.ears.${ear}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {EAR_SYMPTOMS.map((symptom) => (
        <Controller
          key={symptom}
          control={form.control}
          name={symptom}
          render={({ field }) => (
            <EarRatingCard
              symptom={symptom}
              previousCheck={previousCheck}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
