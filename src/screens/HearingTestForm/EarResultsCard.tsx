import { Controller, type Control, type FieldPath } from 'react-hook-form';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { LegendSymbol } from '~/components/charts/LegendSymbol';
import { TextField } from '~/components/forms/TextField';
import { FREQUENCIES_HZ, type TestedEar } from '~/domain/records/hearingTest';
import { getEarSymbol } from '~/features/hearing/describeHearing';
import type {
  HearingTestFormInput,
  HearingTestFormOutput,
} from '~/features/hearing/hearingTestForm';
import { getText } from '~/i18n/getText';

import { ThresholdField } from './ThresholdField';

/** The empty-form and duplicate-test errors depend on every result, so each edit revalidates them. */
const DEPENDENT_FIELDS: FieldPath<HearingTestFormInput>[] = ['ears', 'date'];

interface Props {
  control: Control<HearingTestFormInput, unknown, HearingTestFormOutput>;
  ear: TestedEar;
}

export function EarResultsCard({ control, ear }: Props) {
  const earName = getText(`records.earNames.${ear}`);
  return (
    <Card>
      <CardHeader
        title={earName}
        color={`${ear}Ear`}
        accessory={<LegendSymbol {...getEarSymbol(ear)} />}
      />
      {FREQUENCIES_HZ.map((frequencyHz, index) => (
        <Controller
          key={frequencyHz}
          control={control}
          rules={{ deps: DEPENDENT_FIELDS }}
          name={`ears.${ear}.thresholds.${index}`}
          render={({ field, fieldState }) => (
            <ThresholdField
              earName={earName}
              frequencyHz={frequencyHz}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Controller
        control={control}
        rules={{ deps: DEPENDENT_FIELDS }}
        name={`ears.${ear}.wordRecognitionPct`}
        render={({ field, fieldState }) => (
          <TextField
            label={getText(`hearing.form.wordRecognition.${ear}`)}
            placeholder={getText('hearing.form.optional')}
            inputMode="numeric"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Card>
  );
}
