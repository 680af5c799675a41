import { useController, type Control } from 'react-hook-form';

import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { FittedText } from '~/components/FittedText';
import { InstantField } from '~/components/forms/InstantField';
import { TextField } from '~/components/forms/TextField';
import { SegmentedControl } from '~/components/SegmentedControl';
import type { Dose } from '~/domain/doses';
import { DOSE_STATUSES } from '~/domain/records/doseEvent';
import { getIdDate } from '~/domain/records/recordTypes';
import { formatInstantTime } from '~/features/medications/describeDose';
import type { DoseFormValues } from '~/features/medications/doseForm';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

interface Props {
  control: Control<DoseFormValues>;
  dose: Dose;
}

export function DoseDetailsCard({ control, dose }: Props) {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { field: status } = useController({ control, name: 'status', rules: { deps: 'takenAt' } });
  const takenAt = useController({ control, name: 'takenAt' });
  const doseText = useController({ control, name: 'dose' });
  const isScheduled = dose.reminderId !== null;
  return (
    <Card>
      <Column gap="xxs">
        <FittedText role="heading" variant="headline">
          {dose.name}
        </FittedText>
        <Caption>
          {isScheduled
            ? getText('medications.doseForm.scheduledFor', {
                date: formatter.formatRecentDate(getIdDate(dose.id), currentDate),
                time: formatInstantTime(dose.scheduledAt, formatter),
              })
            : getText('medications.sections.asNeeded')}
        </Caption>
      </Column>
      {isScheduled && (
        <SegmentedControl
          accessibilityLabel={getText('medications.doseForm.status')}
          segments={DOSE_STATUSES.map((value) => ({
            value,
            label: getText(`medications.doseForm.statuses.${value}`),
          }))}
          value={status.value}
          onChange={status.onChange}
        />
      )}
      {status.value === 'taken' && (
        <InstantField
          label={getText('medications.doseForm.takenAt')}
          value={takenAt.field.value}
          onChange={takenAt.field.onChange}
          error={takenAt.fieldState.error?.message}
        />
      )}
      <TextField
        label={getText('medications.form.dose')}
        autoCapitalize="none"
        autoCorrect={false}
        value={doseText.field.value}
        onChangeText={doseText.field.onChange}
        error={doseText.fieldState.error?.message}
      />
    </Card>
  );
}
