import { editInstant, getWallTime, type Instant, type WallTime } from '~/domain/instant';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { FieldError } from './FieldError';
import { PickerButton } from './PickerButton';

interface Props {
  label: string;
  value: Instant;
  onChange: (value: Instant) => void;
  /** Offers only the time. */
  isDateFixed?: boolean;
  error?: string;
}

/** Edits a past instant in the time zone in which it was recorded. */
export function InstantField({ label, value, onChange, isDateFixed, error }: Props) {
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const wallTime = getWallTime(value);
  const changeWallTime = (nextWallTime: WallTime) =>
    onChange(editInstant(value, nextWallTime, clock));
  return (
    <Column gap="xs">
      <Row isSpread>
        <AppText weight="medium">{label}</AppText>
        <Row isWrapping style={{ flexShrink: 1 }}>
          {!isDateFixed && (
            <PickerButton
              label={getText('common.dateOf', { label })}
              mode="date"
              value={wallTime}
              // After westward travel, a record can be dated later than the device's date.
              maximumDate={wallTime.date > currentDate ? wallTime.date : currentDate}
              onChange={changeWallTime}
            />
          )}
          <PickerButton
            label={getText('common.timeOf', { label })}
            mode="time"
            value={wallTime}
            onChange={changeWallTime}
          />
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
