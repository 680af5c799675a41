import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { TEST_NOW } from './support/createTestDevice';
import { openTab, pressControl, renderApp } from './support/renderApp';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { generateSampleDiary } from '../dev/sampleDiary/generateSampleDiary';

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
  'More > Settings > Back',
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

it.each([
  ['without an episode', 'Today', 'default'],
  ['during an episode', 'Today > Start episode', 'none'],
])('sets the screen transition %s', async (_state, path, expectedAnimation) => {
  await openScreen(path);

  const [homeScreen] = screen.UNSAFE_root.findAll(({ props }) => 'stackAnimation' in props);

  expect(homeScreen?.props.stackAnimation).toBe(expectedAnimation);
});
