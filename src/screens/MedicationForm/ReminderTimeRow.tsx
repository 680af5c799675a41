import { AppText } from '~/components/AppText';
import { PickerButton } from '~/components/forms/PickerButton';
import { IconButton } from '~/components/IconButton';
import { Row } from '~/components/Row';
import type { TimeOfDay } from '~/domain/instant';
import { useCurrentDate } from '~/hooks/useClockValue';
import { getText } from '~/i18n/getText';

interface Props {
  /** Starts at 1. */
  number: number;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  onRemove: () => void;
}

export function ReminderTimeRow({ number, time, onChange, onRemove }: Props) {
  const label = getText('medications.form.reminder', { number });
  return (
    <Row isSpread gap="xxs">
      <AppText weight="medium">{label}</AppText>
      <Row gap="xxs">
        <PickerButton
          label={label}
          mode="time"
          value={{ date: useCurrentDate(), time }}
          onChange={(wallTime) => onChange(wallTime.time)}
        />
        <IconButton
          tone="surface"
          icon="close-circle-outline"
          accessibilityLabel={getText('medications.form.removeReminder', { number })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}
