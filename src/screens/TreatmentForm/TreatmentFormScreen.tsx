import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Chip } from '~/components/Chip';
import { DateField } from '~/components/forms/DateField';
import { FormScreen } from '~/components/forms/FormScreen';
import { TextField } from '~/components/forms/TextField';
import { Row } from '~/components/Row';
import type { CalendarDate } from '~/domain/calendarDate';
import { TREATMENT_KINDS } from '~/domain/records/treatment';
import { createTreatmentFormSchema } from '~/features/treatments/treatmentForm';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { createRecordId } from '~/state/createRecordId';

interface Props {
  route: { params: { date?: CalendarDate; treatmentId?: string } };
}

export function TreatmentFormScreen({ route: { params } }: Props) {
  const { diary } = useRuntime();
  const deleteWithUndo = useDeleteWithUndo();
  const currentDate = useCurrentDate();
  const [id] = useState(() => params.treatmentId ?? createRecordId());
  const [treatment] = useState(() => diary.getRecord('treatments', id));
  const form = useForm({
    defaultValues: {
      date: treatment?.date ?? params.date ?? currentDate,
      kind: treatment?.kind ?? 'medicationChange',
      label: treatment?.label ?? '',
    },
    resolver: zodResolver(createTreatmentFormSchema(currentDate, treatment?.date)),
  });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });
  const deletion = treatment && {
    label: getText('treatments.form.delete'),
    onDelete: () =>
      deleteWithUndo({
        type: 'treatments',
        records: [treatment],
        message: getText('treatments.form.deleted'),
      }),
  };
  return (
    <FormScreen
      form={form}
      title={getText(treatment ? 'treatments.form.editTitle' : 'treatments.add')}
      saveLabel={getText('treatments.form.save')}
      onSave={(values) => diary.saveRecord('treatments', { id, ...values })}
      deletion={deletion}
    >
      <Card>
        <CardHeader title={getText('treatments.form.kind')} color="onSurface" />
        <Row role="radiogroup" aria-label={getText('treatments.form.kind')} isWrapping>
          {TREATMENT_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={getText(`treatments.kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => form.setValue('kind', kind, { shouldDirty: true })}
            />
          ))}
        </Row>
      </Card>
      <Card>
        <Controller
          control={control}
          name="label"
          render={({ field, fieldState }) => (
            <TextField
              label={getText('treatments.form.label')}
              placeholder={getText(`treatments.form.placeholders.${selectedKind}`)}
              returnKeyType="done"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label={getText('treatments.form.date')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
