import { useController, type Control } from 'react-hook-form';

import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { FieldError } from '~/components/forms/FieldError';
import { SegmentedControl } from '~/components/SegmentedControl';
import { MEDICATION_KINDS, type Medication } from '~/domain/records/medication';
import { appendReminder, type MedicationFormValues } from '~/features/medications/medicationForm';
import { getText } from '~/i18n/getText';

import { ReminderTimeRow } from './ReminderTimeRow';

interface Props {
  control: Control<MedicationFormValues>;
  savedReminders: Medication['reminders'];
}

export function ScheduleCard({ control, savedReminders }: Props) {
  const { field: kind } = useController({ control, name: 'kind', rules: { deps: 'reminders' } });
  const { field: reminders, fieldState } = useController({ control, name: 'reminders' });
  const title = getText('medications.form.schedule');

  function changeTime(id: string, time: string) {
    reminders.onChange(
      reminders.value.map((reminder) => (reminder.id === id ? { id, time } : reminder)),
    );
  }

  function removeReminder(id: string) {
    reminders.onChange(reminders.value.filter((reminder) => reminder.id !== id));
  }

  return (
    <Card>
      <CardHeader title={title} color="onSurface" />
      <SegmentedControl
        accessibilityLabel={title}
        segments={MEDICATION_KINDS.map((value) => ({
          value,
          label: getText(`medications.sections.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'asNeeded' ? (
        <Caption>{getText('medications.form.asNeededNote')}</Caption>
      ) : (
        <>
          {reminders.value.map(({ id, time }, index) => (
            <ReminderTimeRow
              key={id}
              number={index + 1}
              time={time}
              onChange={(nextTime) => changeTime(id, nextTime)}
              onRemove={() => removeReminder(id)}
            />
          ))}
          <FieldError message={fieldState.error?.message} />
          <Button
            tone="tonal"
            shape="compact"
            icon="add"
            label={getText('medications.form.addReminder')}
            onPress={() => reminders.onChange(appendReminder(reminders.value, savedReminders))}
          />
        </>
      )}
    </Card>
  );
}
