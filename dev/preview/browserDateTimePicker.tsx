import type { DateTimePicker } from '~/services/dateTimePicker/DateTimePicker';

/** The native picker renders nothing in a browser. */
export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  Component: function BrowserDateTimePicker(props) {
    const { mode, value, maximumDate, onChange } = props;
    return (
      <input
        aria-label={props.accessibilityLabel}
        type={mode}
        defaultValue={value[mode]}
        max={mode === 'date' ? maximumDate : undefined}
        onChange={({ target }) => target.value && onChange({ ...value, [mode]: target.value })}
        style={{ fontSize: 20, padding: 12, colorScheme: props.isDark ? 'dark' : 'light' }}
      />
    );
  },
};
