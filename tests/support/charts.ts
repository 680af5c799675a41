import { fireEvent, screen } from '@testing-library/react-native';

import { runAndFlush } from './renderApp';

export function getChart(summary: string | RegExp) {
  return screen.getByRole('adjustable', { name: summary });
}

/** Performs a screen reader's swipe on a chart, and returns what it then speaks. */
export async function adjustChart(summary: string | RegExp, actionName: 'increment' | 'decrement') {
  const chart = getChart(summary);
  await runAndFlush(() => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } }));
  return getChart(summary).props['aria-valuetext'];
}
