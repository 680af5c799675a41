import { useState } from 'react';

import type { CalendarDate } from '~/domain/calendarDate';
import type { WallTime } from '~/domain/instant';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { useAppTheme } from '~/theme/appTheme';
import { SPACING } from '~/theme/metrics';

import { AppDialog } from '../AppDialog';
import { Button, type ButtonProps } from '../Button';

interface Props extends Pick<ButtonProps, 'tone' | 'shape' | 'icon'> {
  /** Names the button and its picker for screen readers. */
  label: string;
  mode: 'date' | 'time';
  value: WallTime;
  maximumDate?: CalendarDate;
  onChange: (value: WallTime) => void;
}

/** Shows the date or the time of `value`, and opens the platform's picker to change it. */
export function PickerButton({ label, mode, value, maximumDate, onChange, ...buttonProps }: Props) {
  const { presentation, Component: Picker } = useServices().dateTimePicker;
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { dark } = useAppTheme();
  /** The value in the open picker, or null while it is closed. */
  const [draft, setDraft] = useState<WallTime | null>(null);
  const closePicker = () => setDraft(null);
  const text =
    mode === 'date'
      ? formatter.formatRecentDate(value.date, currentDate)
      : formatter.formatTime(value.time);

  function confirmDraft() {
    closePicker();
    if (draft) onChange(draft);
  }

  const picker = draft && (
    <Picker
      accessibilityLabel={label}
      mode={mode}
      value={draft}
      maximumDate={maximumDate}
      isDark={dark}
      uses24HourClock={formatter.locale.uses24HourClock}
      onChange={presentation === 'inline' ? setDraft : onChange}
      onClose={closePicker}
    />
  );

  return (
    <>
      <Button
        tone="neutral"
        shape="compact"
        label={text}
        accessibilityLabel={getText('common.labelledValue', { label, value: text })}
        onPress={() => setDraft(value)}
        style={{ paddingHorizontal: SPACING.md }}
        {...buttonProps}
      />
      {presentation === 'dialog' && picker}
      {presentation === 'inline' && picker && (
        <AppDialog
          title={label}
          onDismiss={closePicker}
          actions={[
            { label: getText('common.done'), onPress: confirmDraft },
            { label: getText('common.cancel'), tone: 'text', onPress: closePicker },
          ]}
        >
          {picker}
        </AppDialog>
      )}
    </>
  );
}
