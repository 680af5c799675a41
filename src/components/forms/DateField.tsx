import type { CalendarDate } from '~/domain/calendarDate';
import { useCurrentDate } from '~/hooks/useClockValue';

import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { FieldError } from './FieldError';
import { PickerButton } from './PickerButton';

interface Props {
  label: string;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  error?: string;
}

/** Edits a date up to the current date. */
export function DateField({ label, value, onChange, error }: Props) {
  return (
    <Column gap="xs">
      <Row isSpread>
        <AppText weight="medium">{label}</AppText>
        <PickerButton
          label={label}
          mode="date"
          value={{ date: value, time: '12:00' }}
          maximumDate={useCurrentDate()}
          onChange={({ date }) => onChange(date)}
        />
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
