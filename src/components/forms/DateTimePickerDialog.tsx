import { useState } from 'react';

import type { CalendarDate } from '~/domain/calendarDate';
import type { WallTime } from '~/domain/instant';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { useAppTheme } from '~/theme/appTheme';

import { AppDialog } from '../AppDialog';

export interface DateTimePickerDialogProps {
  /** Names the picker. */
  label: string;
  mode: 'date' | 'time';
  value: WallTime;
  maximumDate?: CalendarDate;
  onChange: (value: WallTime) => void;
  onClose: () => void;
}

/** The platform's picker, open while it is mounted. `onChange` receives the confirmed value. */
export function DateTimePickerDialog({
  label,
  value,
  onChange,
  ...props
}: DateTimePickerDialogProps) {
  const { presentation, Component: Picker } = useServices().dateTimePicker;
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    ...props,
    accessibilityLabel: label,
    value: draft,
    isDark: useAppTheme().dark,
    uses24HourClock: useFormatter().locale.uses24HourClock,
  };
  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onChange} />;

  function confirmDraft() {
    props.onClose();
    onChange(draft);
  }

  return (
    <AppDialog
      title={label}
      onDismiss={props.onClose}
      actions={[
        { label: getText('common.done'), onPress: confirmDraft },
        { label: getText('common.cancel'), tone: 'text', onPress: props.onClose },
      ]}
    >
      <Picker {...pickerProps} onChange={setDraft} />
    </AppDialog>
  );
}
