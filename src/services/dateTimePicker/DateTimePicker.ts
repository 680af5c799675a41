import type { ComponentType } from 'react';

import type { CalendarDate } from '~/domain/calendarDate';
import type { WallTime } from '~/domain/instant';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: WallTime;
  accessibilityLabel: string;
  maximumDate?: CalendarDate;
  onChange: (value: WallTime) => void;
  onClose: () => void;
}

/** A picker that is open while it is mounted. */
export interface DateTimePicker {
  /** `inline` needs a dialog around it. `dialog` presents its own and calls `onClose`. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DateTimePickerProps & { isDark: boolean; uses24HourClock: boolean }>;
}
