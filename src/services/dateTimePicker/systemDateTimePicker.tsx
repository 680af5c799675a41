import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { getWallTime, toUtcEpochMs } from '~/domain/instant';

import type { DateTimePicker } from './DateTimePicker';

const presentation = Platform.OS === 'ios' ? 'inline' : 'dialog';

/** Runs in UTC, so that the wall time that it shows is independent of the device's time zone. */
export const systemDateTimePicker: DateTimePicker = {
  presentation,
  Component: function SystemDateTimePicker(props) {
    const { mode, value, maximumDate, onChange, onClose } = props;
    return (
      <NativeDateTimePicker
        accessibilityLabel={props.accessibilityLabel}
        mode={mode}
        display={presentation === 'inline' ? 'spinner' : 'default'}
        themeVariant={props.isDark ? 'dark' : 'light'}
        is24Hour={props.uses24HourClock}
        timeZoneName="UTC"
        value={new Date(toUtcEpochMs(value))}
        maximumDate={
          mode === 'date' && maximumDate
            ? new Date(toUtcEpochMs({ date: maximumDate, time: '23:59' }))
            : undefined
        }
        onValueChange={(_event, date) => {
          if (presentation === 'dialog') onClose();
          onChange({ ...value, [mode]: getWallTime(date.toISOString())[mode] });
        }}
        onDismiss={onClose}
      />
    );
  },
};
