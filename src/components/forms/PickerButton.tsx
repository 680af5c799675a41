import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { Button, type ButtonProps } from '../Button';
import { DateTimePickerDialog, type DateTimePickerDialogProps } from './DateTimePickerDialog';

type Props = Omit<DateTimePickerDialogProps, 'onClose'> &
  Pick<ButtonProps, 'tone' | 'shape' | 'icon'>;

/** Shows the date or the time of `value`, and opens the platform's picker to change it. */
export function PickerButton({ tone = 'neutral', shape = 'compact', icon, ...pickerProps }: Props) {
  const { label, mode, value } = pickerProps;
  const { formatRecentDate, formatTime } = useFormatter();
  const currentDate = useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatRecentDate(value.date, currentDate) : formatTime(value.time);
  return (
    <>
      <Button
        tone={tone}
        shape={shape}
        icon={icon}
        label={text}
        accessibilityLabel={getText('common.labelledValue', { label, value: text })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <DateTimePickerDialog {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.md } });
