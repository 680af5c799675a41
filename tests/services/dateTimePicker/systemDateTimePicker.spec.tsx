import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { systemDateTimePicker } from '~/services/dateTimePicker/systemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(mode: 'date' | 'time') {
  const onChange = jest.fn();
  render(
    <systemDateTimePicker.Component
      accessibilityLabel="Started"
      mode={mode}
      value={{ date: '2027-04-12', time: '07:00' }}
      isDark={false}
      uses24HourClock
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return { onChange, nativeProps: jest.mocked(NativeDateTimePicker).mock.lastCall![0] };
}

it('shows the wall time whatever the device’s time zone', () => {
  expect(renderPicker('time').nativeProps).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-04-12T07:00:00Z'),
  });
});

it.each([
  ['date', { date: '2027-03-01', time: '07:00' }],
  ['time', { date: '2027-04-12', time: '22:30' }],
] as const)('changes only the %s', (mode, expected) => {
  const { onChange, nativeProps } = renderPicker(mode);

  nativeProps.onValueChange!(EVENT, new Date('2027-03-01T22:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});
