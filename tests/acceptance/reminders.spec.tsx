import { screen } from '@testing-library/react-native';

import { EVENING_REMINDER_ID } from '~/features/reminders/reminderPlan';

import { buildEpisode } from '../support/builders';
import { createTestDevice, TEST_NOW } from '../support/createTestDevice';
import { openSettings } from '../support/diarySteps';
import { buildMedication, getFirstReminderId } from '../support/medicationBuilders';
import {
  medication,
  openNewMedication,
  renderWithMedication,
  takenDose,
} from '../support/medicationSteps';
import {
  fillField,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
  runAndFlush,
  terminateApp,
} from '../support/renderApp';

const takenResponse = {
  reminderId: getFirstReminderId(medication),
  action: 'taken',
  deliveredAtMs: Date.parse(takenDose.scheduledAt),
} as const;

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
