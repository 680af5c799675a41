import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '~/domain/calendarDate';
import { FREE_ENTITLEMENT } from '~/domain/entitlement';

import { type TestDeviceOptions } from '../support/createTestDevice';
import { openSettings } from '../support/diarySteps';
import { buildMedication, buildMedications } from '../support/medicationBuilders';
import {
  openMedication,
  openNewMedication,
  renderWithMedication,
} from '../support/medicationSteps';
import { openTab, pressControl, renderApp, resumeApp } from '../support/renderApp';

async function openPaywall(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await openTab('More');
  await pressControl(/Stillpoint Pro/);
  return device;
}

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
