import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MS_PER_DAY } from '~/domain/calendarDate';
import { FREE_ENTITLEMENT } from '~/domain/entitlement';
import { EVENING_REMINDER_ID } from '~/features/reminders/reminderPlan';

import { buildEpisode } from '../support/builders';
import {
  createTestDevice,
  readStoredRecords,
  TEST_NOW,
  type TestDeviceOptions,
} from '../support/createTestDevice';
import {
  buildDoseEvent,
  buildMedication,
  buildMedications,
  getFirstReminderId,
} from '../support/medicationBuilders';
import {
  fillField,
  launchApp,
  openTab,
  pickDateOrTime,
  pressControl,
  renderApp,
  resumeApp,
  runAndFlush,
  terminateApp,
} from '../support/renderApp';

const medication = buildMedication();
const takenDose = buildDoseEvent(medication, '2027-03-17T08:00:00+01:00');
const takenResponse = {
  reminderId: getFirstReminderId(medication),
  action: 'taken',
  deliveredAtMs: Date.parse(takenDose.scheduledAt),
} as const;

function renderWithMedication(options: TestDeviceOptions = {}) {
  return renderApp({
    permission: 'granted',
    ...options,
    records: { medications: [medication], ...options.records },
  });
}

async function openMedication(rowName = /once a day/) {
  await openTab('Meds');
  await pressControl(rowName);
}

async function openNewMedication() {
  await openTab('Meds');
  await pressControl('Add medicine');
}

async function openSettings() {
  await openTab('More');
  await pressControl('Settings');
}

async function openPaywall(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await openTab('More');
  await pressControl(/Stillpoint Pro/);
  return device;
}

describe('medication form', () => {
  it('schedules the reminders of a new medication, after asking for permission', async () => {
    const device = await renderApp();
    await openNewMedication();
    await fillField('Name', ' Betahistine ');
    await pressControl('Add a time');
    await pickDateOrTime('Reminder 2', '21:15');

    await pressControl('Save medicine');

    expect(readStoredRecords(device, 'medications')).toMatchObject([{ name: 'Betahistine' }]);
    expect(device.notifier.listReminders().map(({ time }) => time)).toEqual(['08:00', '21:15']);
  });

  it('fills only the name from a preset', async () => {
    await renderApp();
    await openNewMedication();

    if (Platform.OS === 'ios') await pressControl('Choose from a list');
    await runAndFlush(() =>
      fireEvent(screen.getAllByLabelText('Choose from a list').at(-1)!, 'valueChange', 'Meclizine'),
    );
    if (Platform.OS === 'ios') await pressControl('Done');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meclizine');
    expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('');
  });

  it('shows each error beside its field', async () => {
    await renderApp();
    await openNewMedication();
    await pressControl('Add a time');
    await pickDateOrTime('Reminder 2', '08:00');

    await pressControl('Save medicine');

    expect(screen.getByText(/Type the medicine’s name/)).toBeVisible();
    expect(screen.getByText(/8:00\sAM is listed twice/)).toBeVisible();
  });

  it('cancels the reminders of a paused medication', async () => {
    const device = await renderWithMedication();
    await openMedication();
    await pressControl('Pause this medicine', 'switch');

    await pressControl('Save medicine');

    expect(device.notifier.listReminders()).toEqual([]);
  });

  it('schedules the reminders again when a deletion is undone', async () => {
    const device = await renderWithMedication();
    await openMedication();
    await pressControl('Delete medicine');
    expect(device.notifier.listReminders()).toEqual([]);

    await pressControl('Undo');

    expect(device.notifier.listReminders()).toHaveLength(1);
  });

  it('edge case 22: keeps a dose taken when its reminder moves to 09:00', async () => {
    await renderWithMedication();
    await pressControl(/^Take Betahistine/);
    await openMedication();
    await pickDateOrTime('Reminder 1', '09:00');

    await pressControl('Save medicine');

    expect(screen.getByText('1 of 1')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Take / })).toBeNull();
  });
});

describe('doses', () => {
  it('skips a dose, and offers it again after Undo', async () => {
    const device = await renderWithMedication();
    await openTab('Meds');
    await pressControl(/^Skip Betahistine/);
    expect(readStoredRecords(device, 'doseEvents')).toMatchObject([{ status: 'skipped' }]);

    await pressControl('Undo');

    expect(screen.getByText('16 mg · due now')).toBeVisible();
  });

  it('takes a dose before it is due', async () => {
    const device = await renderWithMedication({ now: '2027-03-17T06:00:00+01:00' });
    await openTab('Meds');
    await pressControl(/^Betahistine · 8:00/);

    await pressControl(/^Take Betahistine/);

    expect(readStoredRecords(device, 'doseEvents')).toMatchObject([
      { takenAt: '2027-03-17T06:00:00+01:00' },
    ]);
  });

  it('edge case 6: offers the dose of the new day after midnight', async () => {
    const device = await renderWithMedication({
      now: '2027-03-17T23:58:00+01:00',
      records: { doseEvents: [takenDose] },
    });
    device.clock.setNow('2027-03-18T00:05:00+01:00');

    await resumeApp();

    expect(screen.getByText('0 of 1 taken')).toBeVisible();
  });

  it('keeps a dose due when the write fails', async () => {
    const device = await renderWithMedication();
    device.storage.failWritesAfter(0);

    await pressControl(/^Take Betahistine/);

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 taken')).toBeVisible();
  });

  it('corrects the time of a dose from History', async () => {
    await renderWithMedication({ records: { doseEvents: [takenDose] } });
    await openTab('History');
    await pressControl(/^Betahistine · 8:00/);
    await pickDateOrTime('Taken time', '08:45');

    await pressControl('Save dose');

    expect(screen.getByText(/taken at 8:45/)).toBeVisible();
  });

  it('corrects the status of a dose from the dose history', async () => {
    await renderWithMedication({ records: { doseEvents: [takenDose] } });
    await openTab('Meds');
    await pressControl('Dose history');
    await pressControl(/^Betahistine · 8:00/);
    await pressControl('Skipped', 'radio');

    await pressControl('Save dose');

    expect(screen.getByText('1 skipped')).toBeVisible();
  });

  it('adds the dose that is chosen in the form', async () => {
    const device = await renderWithMedication();
    await openTab('Meds');
    await pressControl('Dose history');
    await pressControl('Add a dose');
    await pressControl('Rescue medicine', 'radio');

    await pressControl('Save dose');

    expect(readStoredRecords(device, 'doseEvents')).toMatchObject([
      { name: 'Rescue medicine', dose: '', takenAt: TEST_NOW },
    ]);
  });

  it('logs a rescue dose in one tap without a saved medication', async () => {
    const device = await renderApp();
    await pressControl(/Start episode/);

    await pressControl('Took rescue medicine');

    expect(readStoredRecords(device, 'doseEvents')).toMatchObject([{ medicationId: null }]);
    expect(screen.getByText(/Last dose at 9:41/)).toBeVisible();
  });
});

describe('reminders', () => {
  it('edge case 10: fires 84 reminders in 14 days while the app is closed', async () => {
    const times = ['08:00', '14:00', '20:00'];
    const device = await renderWithMedication({
      records: { medications: [buildMedication({ times }), buildMedication({ times })] },
    });

    terminateApp();

    expect(device.notifier.listDeliveries({ from: '2027-03-18', to: '2027-03-31' })).toHaveLength(
      84,
    );
  });

  it('applies Taken from a cold start', async () => {
    const device = createTestDevice({ records: { medications: [medication] } });
    device.notifier.receiveResponse(takenResponse);

    await launchApp(device);

    expect(screen.getByText('1 of 1 taken')).toBeVisible();
  });

  it('says "Already taken" on opening the reminder of a taken dose', async () => {
    const device = await renderWithMedication({ records: { doseEvents: [takenDose] } });

    await runAndFlush(() => device.notifier.receiveResponse({ ...takenResponse, action: 'open' }));

    expect(screen.getByText(/^Already taken/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Meds' })).toBeVisible();
  });

  it('opens the daily log from the evening reminder', async () => {
    const device = await renderApp();
    await openSettings();
    await pressControl('Evening reminder', 'switch');
    expect(device.notifier.listReminders()).toMatchObject([{ id: EVENING_REMINDER_ID }]);

    await runAndFlush(() =>
      device.notifier.receiveResponse({
        reminderId: EVENING_REMINDER_ID,
        action: 'open',
        deliveredAtMs: Date.parse(TEST_NOW),
      }),
    );

    expect(screen.getByRole('heading', { name: 'Daily log' })).toBeVisible();
  });

  it('shows reminders as off in Settings after the permission is revoked', async () => {
    const device = await renderWithMedication();
    await openSettings();
    device.notifier.setPermission('denied');

    await resumeApp();

    expect(screen.getByText('Reminders are off')).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Medicine reminders' })).not.toBeChecked();
  });

  it('warns of late reminders until exact alarms are allowed', async () => {
    await renderWithMedication({ flags: ['inexact-alarms'] });
    await openTab('Meds');
    await pressControl('Allow alarms');

    await resumeApp();

    expect(screen.queryByText('Reminders may be late')).toBeNull();
  });

  it('asks for no permission when a medication is saved during an episode', async () => {
    const device = await renderApp({
      records: { episodes: [buildEpisode({ startAt: TEST_NOW, endAt: null })] },
    });
    await openNewMedication();
    await fillField('Name', 'Betahistine');

    await pressControl('Save medicine');

    expect(await device.notifier.getPermission()).toBe('undetermined');
  });

  it('cancels every reminder and the lock-screen timer on Delete all', async () => {
    const device = await renderWithMedication({
      records: { episodes: [buildEpisode({ startAt: TEST_NOW, endAt: null })] },
    });
    await openSettings();
    await pressControl('Evening reminder', 'switch');
    expect(device.notifier.listReminders()).toHaveLength(2);
    expect(device.lockScreenTimer.getContent()).not.toBeNull();

    await pressControl('Delete all data');
    await pressControl('Delete');
    await pressControl('Delete everything');

    expect(device.notifier.listReminders()).toEqual([]);
    expect(device.lockScreenTimer.getContent()).toBeNull();
  });
});

describe('Stillpoint Pro', () => {
  it('check 7: opens the paywall when a free user adds a third medication', async () => {
    await renderApp({ records: { medications: buildMedications('First', 'Second') } });

    await openNewMedication();

    expect(screen.getByRole('heading', { name: 'Stillpoint Pro' })).toBeVisible();
    expect(screen.getByText(/includes 2 active medicines/)).toBeVisible();
  });

  it('keeps the form through the paywall, and reactivates after a purchase', async () => {
    const paused = buildMedication({ name: 'Third', active: false });
    const device = await renderWithMedication({
      records: { medications: [...buildMedications('First', 'Second'), paused] },
    });
    await openMedication(/Third/);
    await pressControl('Pause this medicine', 'switch');
    await pressControl('Save medicine');
    await pressControl('Subscribe for $29.99 a year');
    await pressControl('Continue');

    await pressControl('Save medicine');

    expect(device.notifier.listReminders()).toHaveLength(3);
  });

  it('buys the selected plan', async () => {
    const device = await openPaywall();
    await pressControl(/Monthly/, 'radio');

    await pressControl('Subscribe for $4.99 a month');

    expect(await device.billingSource.getReceipt()).toContain('stillpoint.pro.monthly');
    expect(screen.getByText('You have Stillpoint Pro')).toBeVisible();
  });

  it('states a failed purchase and keeps the offer', async () => {
    await openPaywall({ flags: ['purchase-failed'] });

    await pressControl(/^Subscribe/);

    expect(screen.getByText(/didn’t go through/)).toBeVisible();
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
  });

  it('starts Pro on the next foreground after a pending purchase is approved', async () => {
    const device = await openPaywall({ flags: ['purchase-pending'] });
    await pressControl(/^Subscribe/);
    device.billingSource.setEntitlement({ ...FREE_ENTITLEMENT, isPro: true });

    await resumeApp();

    expect(screen.getByText('You have Stillpoint Pro')).toBeVisible();
  });

  it('says that purchases are unavailable without plans', async () => {
    await openPaywall({ flags: ['no-plans'] });

    expect(screen.getByText('Purchases are unavailable')).toBeVisible();
  });

  it('loads the prices again after a failure', async () => {
    const device = await openPaywall({ flags: ['store-unreachable'] });
    device.billingSource.setReachable(true);

    await pressControl('Try again');

    expect(screen.getByText('$29.99')).toBeVisible();
  });

  it.each(['Terms', 'Privacy'])('opens %s from the paywall', async (name) => {
    await openPaywall();

    await pressControl(name);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  it('restores a purchase from Settings', async () => {
    await renderApp({ flags: ['restore-finds-pro'] });
    await openSettings();

    await pressControl('Restore purchases');

    expect(screen.getByText('Stillpoint Pro is restored.')).toBeOnTheScreen();
  });

  it('keeps every medication after a lapse, and names the paused one on Today', async () => {
    const device = await renderWithMedication({
      tier: 'pro',
      records: { medications: buildMedications('First', 'Second', 'Third') },
    });
    device.billingSource.setEntitlement(FREE_ENTITLEMENT);
    device.clock.advanceBy(MS_PER_DAY);

    await resumeApp();

    expect(screen.getByText('Reminders are paused for Third')).toBeVisible();
    expect(screen.getByText('0 of 3 taken')).toBeVisible();
    expect(device.notifier.listReminders()).toHaveLength(2);
  });
});
