import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormScreen } from '~/components/forms/FormScreen';
import { ListGroup } from '~/components/ListGroup';
import { SwitchRow } from '~/components/SwitchRow';
import { TwoColumns } from '~/components/TwoColumns';
import { countActiveMedications } from '~/domain/medications';
import type { Medication } from '~/domain/records/medication';
import { useHasOpenEpisode } from '~/features/episodes/useOpenEpisode';
import {
  createMedicationFormSchema,
  getMedicationFormValues,
  type MedicationFormValues,
} from '~/features/medications/medicationForm';
import { restoreMedication, saveMedication } from '~/features/medications/saveMedication';
import { requestReminderPermission } from '~/features/reminders/reconcileReminders';
import { reminderSettingsValue } from '~/features/reminders/reminderSettings';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useDeviceValue, useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { NameCard } from './NameCard';
import { ScheduleCard } from './ScheduleCard';

interface Props {
  route: { params: ReactNavigation.RootParamList['MedicationForm'] };
}

export function MedicationFormScreen({ route }: Props) {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const hasOpenEpisode = useHasOpenEpisode();
  const { areDoseRemindersOn } = useDeviceValue(reminderSettingsValue);
  const medications = useRecords('medications');
  const [original] = useState(() => medications.find(({ id }) => id === route.params.medicationId));
  const [defaultValues] = useState(() => getMedicationFormValues(original));
  const otherMedications = medications.filter(({ id }) => id !== original?.id);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createMedicationFormSchema(otherMedications, formatter)),
  });

  function saveValues(values: MedicationFormValues): void | false {
    if (saveMedication(runtime, values, original) === 'limitReached') {
      navigation.navigate('Paywall', { reason: 'medicationLimit' });
      return false;
    }
    const needsReminders = areDoseRemindersOn && values.active && values.kind === 'scheduled';
    if (needsReminders && !hasOpenEpisode) void requestReminderPermission(runtime, formatter);
  }

  function deleteMedication(medication: Medication): void {
    deleteWithUndo({
      type: 'medications',
      records: [medication],
      message: getText('medications.form.deleted', { name: medication.name }),
      restoreRecords: () =>
        restoreMedication(runtime, medication, countActiveMedications(medications)),
    });
  }

  return (
    <FormScreen
      form={form}
      isWide
      title={getText(original ? 'medications.form.editTitle' : 'medications.form.addTitle')}
      saveLabel={getText('medications.form.save')}
      onSave={saveValues}
      deletion={
        original && {
          label: getText('medications.form.delete'),
          onDelete: () => deleteMedication(original),
        }
      }
    >
      <TwoColumns
        first={<NameCard control={form.control} />}
        second={
          <>
            <ScheduleCard control={form.control} savedReminders={original?.reminders ?? []} />
            {original && (
              <Controller
                control={form.control}
                name="active"
                render={({ field }) => (
                  <ListGroup>
                    <SwitchRow
                      title={getText('medications.form.pause')}
                      subtitle={getText('medications.form.pauseNote')}
                      value={!field.value}
                      onChange={(isPaused) => field.onChange(!isPaused)}
                    />
                  </ListGroup>
                )}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}
