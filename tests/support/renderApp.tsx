import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, View, type AppStateStatus } from 'react-native';

import { App } from '~/App';
import type { DateTimePicker } from '~/services/dateTimePicker/DateTimePicker';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

const testPicker: DateTimePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Component: function TestPicker(props) {
    return <View testID="picker" {...props} />;
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs `action`, then the promises and short timers that it started. */
export async function runAndFlush(action: () => unknown = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function launchApp(device: TestDevice) {
  render(<App services={{ ...device, dateTimePicker: testPicker }} />);
  await runAndFlush();
}

/** Renders the real App on a new fake device, and returns that device. */
export async function renderApp(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  await launchApp(device);
  return device;
}

/** Discards everything in memory, as process death does. */
export function terminateApp() {
  screen.unmount();
}

export async function relaunchApp(device: TestDevice) {
  terminateApp();
  await launchApp(device);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await runAndFlush(() => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Sends the app to the background and returns it to the foreground. */
export async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

/** Advances the device's clock and the JavaScript timers together. */
export async function advanceTime(device: TestDevice, durationMs: number) {
  device.clock.advanceBy(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

type Role = Parameters<typeof screen.getByRole>[0];

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

/** Presses a button twice before React renders, as a double tap can. */
export async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openTab(name: string) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  const tab = screen.getAllByRole(role, { name }).at(-1)!;
  await runAndFlush(() => fireEvent.press(tab));
}

export async function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(field, text));
}

export async function setSlider(label: string, value: number) {
  const slider = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent(slider, 'valueChange', value));
}

/** Opens the picker named `label` and picks `text`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(label: string, text: string) {
  await pressControl(new RegExp(`^${label}, `));
  const { mode, value, onChange, onClose } = screen.getByTestId('picker').props;
  await runAndFlush(() => onChange({ ...value, [mode]: text }));
  if (testPicker.presentation === 'inline') await pressControl('Done');
  else await runAndFlush(onClose);
}
