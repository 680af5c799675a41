import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '~/components/Card';
import { FormScreen } from '~/components/forms/FormScreen';
import { SODIUM_UNITS } from '~/domain/records/preferences';
import { formatAmountInput } from '~/features/dailyLog/formatAmount';
import { parseAmount } from '~/features/dailyLog/parseAmount';
import { SodiumAmountField } from '~/features/dailyLog/SodiumAmountField';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { updatePreferences } from '~/state/preferences';

const targetSchema = z
  .object({ text: z.string(), sodiumUnit: z.enum(SODIUM_UNITS) })
  .transform(({ text, sodiumUnit }, { addIssue }) => {
    const { amount, error } = parseAmount(text, 'sodiumGrams', sodiumUnit);
    if (error) addIssue({ code: 'custom', path: ['text'], message: error });
    return { sodiumTargetGrams: amount, sodiumUnit };
  });

export function SodiumTargetScreen() {
  const { diary } = useRuntime();
  const { sodiumTargetGrams, sodiumUnit } = usePreferences();
  const text = formatAmountInput(sodiumTargetGrams, sodiumUnit, useFormatter());
  const form = useForm({
    defaultValues: { text, sodiumUnit },
    resolver: zodResolver(targetSchema),
  });
  const { field: textField, fieldState } = useController({ control: form.control, name: 'text' });
  const { field: unitField } = useController({ control: form.control, name: 'sodiumUnit' });
  const deletion = {
    label: getText('settings.sodiumTarget.remove'),
    onDelete: () => updatePreferences(diary, { sodiumTargetGrams: null }),
  };
  return (
    <FormScreen
      form={form}
      title={getText('settings.sodiumTarget.title')}
      subtitle={getText('settings.sodiumTarget.explanation')}
      saveLabel={getText('settings.sodiumTarget.save')}
      onSave={(changes) => updatePreferences(diary, changes)}
      deletion={sodiumTargetGrams === null ? undefined : deletion}
    >
      <Card>
        <SodiumAmountField
          label={getText('settings.sodiumTarget.amount')}
          text={textField.value}
          unit={unitField.value}
          storedGrams={sodiumTargetGrams}
          error={fieldState.error?.message}
          onTextChange={textField.onChange}
          onUnitChange={unitField.onChange}
        />
      </Card>
    </FormScreen>
  );
}
