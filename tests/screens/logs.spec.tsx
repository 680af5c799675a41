import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES } from '~/domain/records/preferences';

import { buildDailyLog, buildEarCheck } from '../support/builders';
import { readStoredRecords, TEST_NOW } from '../support/createTestDevice';
import { openHistoryDay } from '../support/diarySteps';
import {
  fillField,
  pickDateOrTime,
  pressControl,
  pressTwice,
  renderApp,
  setSlider,
} from '../support/renderApp';

describe('the ear check', () => {
  it('saves the ratings and the ear', async () => {
    const device = await renderApp();
    await pressControl('Ear check');

    await pressControl('Right', 'radio');
    await setSlider('Ringing', 6);
    await pressControl('Increase Fullness');
    await pressControl('Save ear check');

    expect(readStoredRecords(device, 'earChecks')).toMatchObject([
      { takenAt: TEST_NOW, ear: 'right', ringing: 6, fullness: 1, muffled: 0 },
    ]);
  });

  it('makes one ear check from a double tap on Save', async () => {
    const device = await renderApp();
    await pressControl('Ear check');

    await pressTwice('Save ear check');

    expect(readStoredRecords(device, 'earChecks')).toHaveLength(1);
  });

  it('shows the previous rating', async () => {
    const earChecks = [buildEarCheck({ takenAt: '2027-03-16T20:00:00+01:00', ringing: 7 })];
    await renderApp({ records: { earChecks } });

    await pressControl('Check ears');

    expect(screen.getByText('Yesterday: 7')).toBeVisible();
  });

  it('is added to a past day at the chosen time', async () => {
    const device = await renderApp();
    await openHistoryDay('March 10');
    await pressControl('Ear check');

    await pickDateOrTime('March 10 time', '18:30');
    await pressControl('Save ear check');

    expect(readStoredRecords(device, 'earChecks')).toMatchObject([
      { takenAt: '2027-03-10T18:30:00+01:00' },
    ]);
  });
});

describe('the daily log', () => {
  async function renderDailyLog() {
    const device = await renderApp();
    await pressControl('Daily log');
    return device;
  }

  it('stores "None today" as zero and a blank field as null', async () => {
    const device = await renderDailyLog();

    await pressControl('Alcohol: none today');
    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([
      { alcoholDrinks: 0, waterL: null },
    ]);
  });

  it('adds up preset drinks', async () => {
    await renderDailyLog();

    await pressControl('Add Coffee, 95 mg');
    await pressControl('Add Tea, 45 mg');

    expect(screen.getByLabelText('Caffeine (mg)')).toHaveDisplayValue('140');
  });

  it('selects the sodium level of an amount', async () => {
    await renderDailyLog();

    await fillField('Sodium (g sodium)', '4');

    expect(screen.getByRole('radio', { name: 'Moderate' })).toBeChecked();
  });

  it('remembers the sodium unit', async () => {
    await renderDailyLog();
    await pressControl('g salt', 'radio');
    await fillField('Sodium (g salt)', '5');
    await pressControl('Save daily log');

    await pressControl('Finish log');

    expect(screen.getByLabelText('Sodium (g salt)')).toHaveDisplayValue('5');
  });

  it('explains an out-of-range number and keeps it in the field', async () => {
    await renderDailyLog();

    await fillField('Sleep (h)', '30');
    await pressControl('Save daily log');

    expect(screen.getByText('Enter a number from 0 to 24.')).toBeVisible();
    expect(screen.getByLabelText('Sleep (h)')).toHaveDisplayValue('30');
  });

  it('keeps litres exact when saved unchanged in fluid ounces', async () => {
    const dailyLogs = [buildDailyLog({ date: '2027-03-17', waterL: 1.25 })];
    const preferences = [{ ...DEFAULT_PREFERENCES, units: 'imperial' as const }];
    const device = await renderApp({ records: { dailyLogs, preferences } });
    await pressControl('Finish log');

    await pressControl('Save daily log');

    expect(readStoredRecords(device, 'dailyLogs')).toMatchObject([{ waterL: 1.25 }]);
  });

  it('opens the stored log of another date', async () => {
    await renderApp({ records: { dailyLogs: [buildDailyLog({ date: '2027-03-10', waterL: 2 })] } });
    await pressControl('Start log');

    await pickDateOrTime('Log date', '2027-03-10');

    expect(screen.getByLabelText('Water (L)')).toHaveDisplayValue('2');
  });

  it('asks before a change of date discards an edit', async () => {
    await renderDailyLog();
    await fillField('Water (L)', '1');

    await pickDateOrTime('Log date', '2027-03-10');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
