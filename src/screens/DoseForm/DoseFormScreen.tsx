import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormScreen } from '~/components/forms/FormScreen';
import type { DoseEvent } from '~/domain/records/doseEvent';
import {
  createDoseFormSchema,
  getDoseFormValues,
  listDoseOptions,
  saveDoseForm,
} from '~/features/medications/doseForm';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { DoseDetailsCard } from './DoseDetailsCard';
import { DoseOptionsCard } from './DoseOptionsCard';

interface Props {
  route: { params: ReactNavigation.RootParamList['DoseForm'] };
}

export function DoseFormScreen({ route }: Props) {
  const { date, doseId } = route.params;
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const deleteWithUndo = useDeleteWithUndo();
  const [options] = useState(() => listDoseOptions(runtime, date, doseId));
  const [original] = useState(() => runtime.diary.getRecord('doseEvents', options[0].id));
  const [defaultValues] = useState(() => getDoseFormValues(options[0], 0, clock));
  const form = useForm({ defaultValues, resolver: zodResolver(createDoseFormSchema(clock)) });
  const option = options[useWatch({ control: form.control, name: 'optionIndex' })] ?? options[0];

  function deleteDose(doseEvent: DoseEvent): void {
    deleteWithUndo({
      type: 'doseEvents',
      records: [doseEvent],
      message: getText('medications.doseForm.deleted'),
    });
  }

  return (
    <FormScreen
      form={form}
      title={getText(original ? 'medications.doseForm.editTitle' : 'medications.doseForm.addTitle')}
      saveLabel={getText('medications.doseForm.save')}
      onSave={(values) => saveDoseForm(runtime, option, values)}
      deletion={
        original && {
          label: getText('medications.doseForm.delete'),
          onDelete: () => deleteDose(original),
        }
      }
    >
      {options.length > 1 && (
        <DoseOptionsCard
          options={options}
          selectedOption={option}
          onSelect={(nextOption, index) =>
            form.reset(getDoseFormValues(nextOption, index, clock), { keepDefaultValues: true })
          }
        />
      )}
      <DoseDetailsCard control={form.control} dose={option} />
    </FormScreen>
  );
}
