import { screen } from '@testing-library/react-native';

import { openTab, pickDateOrTime, pressControl } from './renderApp';

/** `dayLabel` is a month and day, such as `March 10`. */
export function getHeatmapDay(dayLabel: string) {
  return screen.getByRole('button', { name: new RegExp(`day, ${dayLabel}, \\d+ episode`) });
}

export async function openHistoryDay(dayLabel: string) {
  await openTab('History');
  await pressControl(new RegExp(`day, ${dayLabel}, \\d+ episode`));
}

export async function openEpisodeForm(dayLabel: string) {
  await openHistoryDay(dayLabel);
  await pressControl(/^Episode · /);
}

export async function openSettings() {
  await openTab('More');
  await pressControl('Settings');
}

/** `wallTime` is `YYYY-MM-DD HH:mm`. */
export async function setEpisodeTime(label: 'Started' | 'Ended', wallTime: string) {
  const [date = '', time = ''] = wallTime.split(' ');
  await pickDateOrTime(`${label} date`, date);
  await pickDateOrTime(`${label} time`, time);
}

export async function openNewEpisodeForm() {
  await openTab('History');
  await pressControl('Add entry');
  await pressControl('Past episode');
}
