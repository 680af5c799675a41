import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readStoredRecords, TEST_NOW } from '../support/createTestDevice';
import {
  openMedication,
  openNewMedication,
  renderWithMedication,
  takenDose,
} from '../support/medicationSteps';
import {
  fillField,
  openTab,
  pickDateOrTime,
  pressControl,
  renderApp,
  resumeApp,
  runAndFlush,
} from '../support/renderApp';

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
