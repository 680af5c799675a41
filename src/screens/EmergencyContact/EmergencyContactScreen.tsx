import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { Card } from '~/components/Card';
import { FormScreen } from '~/components/forms/FormScreen';
import { TextField } from '~/components/forms/TextField';
import { MAX_LABEL_LENGTH } from '~/domain/records/commonFields';
import { emergencyContactSchema } from '~/domain/records/preferences';
import { usePreferences } from '~/hooks/useDiary';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { updatePreferences } from '~/state/preferences';

export function EmergencyContactScreen() {
  const { diary } = useRuntime();
  const { emergencyContact } = usePreferences();
  const form = useForm({
    defaultValues: emergencyContact ?? { name: '', phoneNumber: '' },
    resolver: zodResolver(emergencyContactSchema),
  });
  const deletion = {
    label: getText('settings.contact.remove'),
    onDelete: () => updatePreferences(diary, { emergencyContact: null }),
  };
  return (
    <FormScreen
      form={form}
      title={getText('settings.contact.title')}
      subtitle={getText('settings.contact.explanation')}
      saveLabel={getText('settings.contact.save')}
      onSave={(contact) => updatePreferences(diary, { emergencyContact: contact })}
      deletion={emergencyContact ? deletion : undefined}
    >
      <Card>
        <Controller
          control={form.control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              label={getText('settings.contact.name')}
              autoCapitalize="words"
              value={field.value}
              onChangeText={field.onChange}
              error={
                fieldState.error && getText('common.validation.tooLong', { max: MAX_LABEL_LENGTH })
              }
            />
          )}
        />
        <Controller
          control={form.control}
          name="phoneNumber"
          render={({ field, fieldState }) => (
            <TextField
              label={getText('settings.contact.phoneNumber')}
              inputMode="tel"
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error && getText('settings.contact.invalidPhoneNumber')}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
