import { screen } from '@testing-library/react-native';

import { adjustChart, getChart } from '../support/charts';
import { readStoredRecords, type TestDeviceOptions } from '../support/createTestDevice';
import { buildFlatThresholds, buildHearingTest, buildTreatment } from '../support/hearingBuilders';
import { fillField, openTab, pickDateOrTime, pressControl, renderApp } from '../support/renderApp';

const CURRENT_DATE = '2027-03-17';

async function openFromTab(tab: string, control: RegExp, records?: TestDeviceOptions['records']) {
  const device = await renderApp({ records });
  await openTab(tab);
  await pressControl(control);
  return device;
}

describe('hearing tests', () => {
  it('adds both ears from History, which then lists the visit', async () => {
    await openFromTab('History', /^Hearing test/);
    for (const hz of [500, 1000, 2000, 4000]) await fillField(`Left ear, ${hz} Hz`, '40');
    await pressControl('Right ear, 500 Hz, no response', 'checkbox');

    await pressControl('Save hearing test');

    expect(screen.getByText('Left 40 dB, Right (no average)')).toBeVisible();
  });

  it('shows a message for a threshold above 120 dB, and stores nothing', async () => {
    const device = await openFromTab('History', /^Hearing test/);
    await fillField('Left ear, 500 Hz', '130');

    await pressControl('Save hearing test');

    expect(screen.getByText('Enter a whole number from −10 to 120 dB.')).toBeVisible();
    expect(readStoredRecords(device, 'hearingTests')).toEqual([]);
  });

  it('clears the message for an empty form once a level is typed', async () => {
    await openFromTab('History', /^Hearing test/);
    await pressControl('Save hearing test');
    expect(screen.getByText(/^Enter at least one result/)).toBeVisible();

    await fillField('Right ear, 500 Hz', '20');

    expect(screen.queryByText(/^Enter at least one result/)).toBeNull();
  });

  it('restores both ears of a deleted visit with Undo', async () => {
    const hearingTests = (['left', 'right'] as const).map((ear) =>
      buildHearingTest({ date: CURRENT_DATE, ear }),
    );
    const device = await openFromTab('History', /^Hearing test/, { hearingTests });
    await pressControl('Delete hearing test');
    expect(readStoredRecords(device, 'hearingTests')).toEqual([]);

    await pressControl('Undo');

    expect(readStoredRecords(device, 'hearingTests')).toHaveLength(2);
  });

  describe('with an earlier test', () => {
    const hearingTests = [
      buildHearingTest({ date: '2027-01-05', thresholds: buildFlatThresholds(25) }),
      buildHearingTest({ date: '2027-03-10', thresholds: buildFlatThresholds(40) }),
    ];

    it('overlays it on the audiogram', async () => {
      await openFromTab('More', /^Hearing tests/, { hearingTests });

      await pressControl('Compare with an earlier test', 'checkbox');

      expect(await adjustChart(/^Audiogram/, 'increment')).toBe(
        'Left ear 40 dB, 500 Hz · Jan 5 · Left ear 25 dB',
      );
    });

    it('steps back to its audiogram', async () => {
      await openFromTab('More', /^Hearing tests/, { hearingTests });

      await pressControl('Test shown: earlier test');

      expect(getChart(/^Audiogram/)).toHaveAccessibleName(
        'Audiogram, Jan 5: on average Left 25 dB.',
      );
    });

    it('states a change of 10 dB or more', async () => {
      await openFromTab('More', /^Hearing tests/, { hearingTests });

      expect(screen.getByText('Left ear 15 dB worse since Jan 5')).toBeVisible();
    });
  });
});

describe('treatments', () => {
  it('adds a treatment, and marks it on the chart of episodes by month', async () => {
    await openFromTab('More', /^Treatments/);
    await pressControl('Add treatment');
    await pressControl('Diet change', 'radio');
    await fillField('Description', ' Less salt ');
    await pickDateOrTime('Date', '2027-03-02');

    await pressControl('Save treatment');

    expect(screen.getByText('Diet change · Mar 2, 2027')).toBeVisible();
    expect(await adjustChart(/^Episodes by month/, 'decrement')).toMatch(/Mar 2 · Less salt$/);
  });

  it('asks for a description', async () => {
    await openFromTab('More', /^Treatments/);
    await pressControl('Add treatment');

    await pressControl('Save treatment');

    expect(screen.getByText('Describe the treatment in a few words.')).toBeVisible();
  });

  it('edits a treatment from History', async () => {
    const treatments = [buildTreatment({ date: CURRENT_DATE })];
    const device = await openFromTab('History', /^Steroid injection/, { treatments });
    await fillField('Description', 'Second injection');

    await pressControl('Save treatment');

    expect(readStoredRecords(device, 'treatments')).toMatchObject([{ label: 'Second injection' }]);
  });
});
