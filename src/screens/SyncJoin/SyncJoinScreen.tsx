import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { TextField } from '~/components/forms/TextField';
import { Screen } from '~/components/Screen';
import { syncKeySchema } from '~/features/sync/syncKey';
import { joinSync } from '~/features/sync/syncSetup';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

const joinFormSchema = z.object({ syncKey: syncKeySchema });

export function SyncJoinScreen() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { syncKey: '' },
  });
  const { isSubmitting } = formState;

  const submitForm = handleSubmit(async ({ syncKey }) => {
    const result = await joinSync(runtime, syncKey);
    if (result === 'cancelled' || !navigation.isFocused()) return;
    if (result === 'enabled') navigation.dispatch(StackActions.popTo('Sync'));
    else setError('syncKey', { message: getText(`sync.notes.setupFailures.${result}`) });
  });

  return (
    <Screen
      title={getText('sync.join.title')}
      subtitle={getText('sync.join.subtitle')}
      back={{ label: getText('common.cancel'), hasChevron: false }}
      footer={
        <Button
          label={getText(isSubmitting ? 'sync.join.submitting' : 'sync.join.submit')}
          isDisabled={isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <Card>
        <Controller
          control={control}
          name="syncKey"
          render={({ field, fieldState }) => (
            <TextField
              label={getText('sync.join.field')}
              value={field.value}
              error={fieldState.error?.message}
              multiline
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              onChangeText={field.onChange}
            />
          )}
        />
        <Caption>{getText('sync.join.hint')}</Caption>
      </Card>
      <Banner tone="primary" message={getText('sync.join.merge')} />
    </Screen>
  );
}
