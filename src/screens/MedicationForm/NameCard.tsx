import { useController, type Control } from 'react-hook-form';
import { Platform } from 'react-native';

import { Card } from '~/components/Card';
import { TextField } from '~/components/forms/TextField';
import type { MedicationFormValues } from '~/features/medications/medicationForm';
import { getText } from '~/i18n/getText';

import { PresetPicker } from './PresetPicker';
import { PresetWheelButton } from './PresetWheelButton';

/** The iOS picker is a wheel, which would change the name when the user scrolls the form. */
const PresetControl = Platform.OS === 'ios' ? PresetWheelButton : PresetPicker;

export function NameCard({ control }: { control: Control<MedicationFormValues> }) {
  const name = useController({ control, name: 'name' });
  const dose = useController({ control, name: 'dose' });
  return (
    <Card>
      <TextField
        label={getText('medications.form.name')}
        placeholder={getText('medications.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <PresetControl onChange={name.field.onChange} />
      <TextField
        label={getText('medications.form.dose')}
        placeholder={getText('medications.form.dosePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        value={dose.field.value}
        onChangeText={dose.field.onChange}
        error={dose.fieldState.error?.message}
      />
    </Card>
  );
}
