import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Episode } from '~/domain/records/episode';

import { buildEpisode } from './support/builders';
import { TEST_NOW } from './support/createTestDevice';
import { openSettings } from './support/diarySteps';
import { openTab, pressControl, renderApp } from './support/renderApp';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { generateSampleDiary } from '../dev/sampleDiary/generateSampleDiary';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

const records = generateSampleDiary(120, createFakeClock(TEST_NOW, 'Europe/Berlin'));

/** Each path is a tab, then the buttons to press. `tab:` marks a tab inside the screen. */
const PATHS = [
  'Today',
  'Today > Start episode',
  'Today > Start episode > End',
  'Today > Help card',
  'Today > Check ears',
  'Today > Finish log',
  'Today > Air pressure',
  'History > Add entry',
  'History > Add entry > Hearing test',
  'History > Add entry > Treatment',
  'Insights',
  'Insights > tab:Ears',
  'Insights > tab:Triggers',
  'Meds',
  'Meds > Add',
  'More',
  'More > Ask',
  'More > Export for your clinician',
  'More > Hearing tests',
  'More > Treatments',
  'More > Articles',
  'More > Health data',
  'More > Cloud sync',
  'More > Settings',
  'More > Settings > Emergency contact',
  'More > Settings > Back up or restore',
];

async function openScreen(path: string) {
  const [tabName = '', ...controlNames] = path.split(' > ');
  await renderApp({ records, tier: 'pro', permission: 'granted' });
  // Dismisses the milestone that the sample diary has reached.
  await pressControl('Continue');
  await openTab(tabName);
  for (const name of controlNames) {
    const role = name.startsWith('tab:') ? 'tab' : 'button';
    await pressControl(new RegExp(`^(\\W+)?${name.replace('tab:', '')}`), role);
  }
}

function listControls() {
  return screen.UNSAFE_root.findAll(({ type, props }) => {
    const isPressable = props.onClick && props.accessible !== false;
    const isInput = ['TextInput', 'RNCSlider'].includes(String(type));
    return typeof type === 'string' && (isPressable || isInput);
  }).filter((control) => !isHiddenFromAccessibility(control));
}

function describeControl(control) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = control.props;
  const nativeRole = control.type === 'View' ? undefined : control.type;
  const text = within(control).queryAllByText(/\w/)[0]?.props.children;
  return {
    role: role ?? accessibilityRole ?? nativeRole,
    label: ariaLabel ?? accessibilityLabel ?? text,
  };
}

it.each(PATHS)('gives every control a role and a label: %s', async (path) => {
  await openScreen(path);

  const controls = listControls().map(describeControl);

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});

it('hides the screen behind a dialog from screen readers', async () => {
  await openScreen('History > Add entry');

  expect(screen.queryByRole('button', { name: 'Previous month' })).toBeNull();
});

describe('screen transitions', () => {
  async function getSettingsAnimation(episodes: Episode[]) {
    await renderApp({ records: { episodes } });
    await openSettings();
    const screens = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen');
    return screens.at(-1)?.props.stackAnimation;
  }

  it('animate by default', async () => {
    expect(await getSettingsAnimation([])).toBe('default');
  });

  it('are off during an episode', async () => {
    expect(await getSettingsAnimation([buildEpisode({ endAt: null })])).toBe('none');
  });

  it('are off when the system asks for reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    expect(await getSettingsAnimation([])).toBe('none');
  });
});
