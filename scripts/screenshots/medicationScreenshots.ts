import {
  fillField,
  openTab,
  pressControl,
  waitForText,
  type Screenshot,
  type Step,
} from './Screenshot';

const FREE = 'scenario=typical-year';
const PAID = 'scenario=paid';

const openMeds = openTab('Meds');
const openNewMedication = [openMeds, pressControl('Add medicine')];
const openPaywall = [openTab('More'), pressControl('Stillpoint Pro')];
const openSettings = [openTab('More'), pressControl('Settings')];
const saveMedication = pressControl('Save medicine');
const subscribe = pressControl('Subscribe for');

function addMedication(name: string, kind: 'Every day' | 'As needed'): Step[] {
  return [
    ...openNewMedication,
    fillField('Name', name),
    fillField('Dose (optional)', '25 mg'),
    pressControl(kind, 'radio'),
    saveMedication,
  ];
}

const downgradeWithThreeMedications = [
  ...addMedication('Prednisone', 'Every day'),
  ...openSettings,
  pressControl('Restore purchases'),
  pressControl(/^Back$/),
];

export const medicationScreenshots: Screenshot[] = [
  { name: 'meds', query: PAID, steps: addMedication('Meclizine', 'As needed') },
  { name: 'meds-empty', query: 'scenario=empty', steps: [openMeds] },
  { name: 'meds-skipped', query: FREE, steps: [openMeds, pressControl('Skip Hydro')] },
  {
    name: 'meds-paused-medication',
    query: FREE,
    steps: [openMeds, pressControl('once a day'), pressControl('Pause', 'switch'), saveMedication],
  },
  { name: 'meds-permission-denied', query: 'scenario=permissions-denied', steps: [openMeds] },
  {
    name: 'meds-permission-undetermined',
    query: `${FREE}&permission=undetermined`,
    steps: [openMeds],
  },
  { name: 'meds-inexact-alarms', query: `${FREE}&flags=inexact-alarms`, steps: [openMeds] },
  { name: 'meds-scheduling-failed', query: `${FREE}&flags=scheduling-fails`, steps: [openMeds] },
  {
    name: 'meds-reminders-off',
    query: FREE,
    steps: [
      ...openSettings,
      pressControl('Medicine reminders', 'switch'),
      pressControl(/^Back$/),
      openMeds,
    ],
  },
  {
    name: 'meds-downgraded',
    query: `${PAID}&flags=restore-finds-lapse`,
    steps: [...downgradeWithThreeMedications, openMeds],
  },
  {
    name: 'meds-downgraded-today',
    query: `${PAID}&flags=restore-finds-lapse`,
    steps: [...downgradeWithThreeMedications, openTab('Today')],
  },

  { name: 'medication-add', query: 'scenario=empty', steps: openNewMedication },
  {
    name: 'medication-as-needed',
    query: 'scenario=empty',
    steps: [...openNewMedication, pressControl('As needed', 'radio')],
  },
  { name: 'medication-edit', query: FREE, steps: [openMeds, pressControl('3 times a day')] },
  {
    name: 'medication-errors',
    query: 'scenario=empty',
    steps: [...openNewMedication, pressControl('Remove reminder 1'), saveMedication],
  },

  { name: 'dose-history', query: FREE, steps: [openMeds, pressControl('Dose history')] },
  {
    name: 'dose-history-empty',
    query: 'scenario=empty',
    steps: [openMeds, pressControl('Dose history')],
  },
  { name: 'dose-edit', query: FREE, steps: [openMeds, pressControl('16 mg · taken')] },
  {
    name: 'dose-add',
    query: FREE,
    steps: [openMeds, pressControl('Dose history'), pressControl('Add a dose')],
  },
  { name: 'dose-history-day', query: FREE, steps: [openTab('History')] },
  {
    name: 'dose-rescue',
    query: 'scenario=empty',
    steps: [pressControl('Start episode'), pressControl('Took rescue medicine')],
  },

  {
    name: 'reminder-settings',
    query: FREE,
    steps: [...openSettings, pressControl('Evening reminder', 'switch')],
  },
  { name: 'reminder-settings-denied', query: 'scenario=permissions-denied', steps: openSettings },

  { name: 'paywall-entry', query: FREE, steps: [openTab('More')] },
  { name: 'paywall-plans', query: FREE, steps: openPaywall },
  { name: 'paywall-medication-limit', query: FREE, steps: openNewMedication },
  { name: 'paywall-loading', query: `${FREE}&flags=plans-loading`, steps: openPaywall },
  { name: 'paywall-offline', query: 'scenario=offline', steps: openPaywall },
  { name: 'paywall-unavailable', query: `${FREE}&flags=no-plans`, steps: openPaywall },
  ...['cancelled', 'pending', 'failed'].map((outcome) => ({
    name: `paywall-${outcome}`,
    query: `${FREE}&flags=purchase-${outcome}`,
    steps: [...openPaywall, subscribe],
  })),
  {
    name: 'paywall-nothing-to-restore',
    query: FREE,
    steps: [...openPaywall, pressControl('Restore purchases')],
  },
  {
    name: 'paywall-subscribed',
    query: FREE,
    steps: [...openPaywall, subscribe, waitForText('You have Stillpoint Pro')],
  },

  { name: 'legal-privacy', query: FREE, steps: [...openPaywall, pressControl('Privacy')] },
  { name: 'legal-terms', query: FREE, steps: [...openPaywall, pressControl('Terms')] },
];
