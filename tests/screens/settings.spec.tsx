import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES } from '~/domain/records/preferences';

import { buildEpisode } from '../support/builders';
import { createTestDevice, readStoredRecords } from '../support/createTestDevice';
import { openSettings } from '../support/diarySteps';
import {
  fillField,
  launchApp,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

describe('onboarding', () => {
  async function skipToNotifications() {
    const device = await renderApp({ isOnboarded: false });
    await pressControl('I understand');
    await pressControl('Not now');
    await pressControl('Not now');
    return device;
  }

  it('begins with the disclaimer', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByText('Stillpoint does not diagnose')).toBeVisible();
  });

  it('requests the notification permission', async () => {
    const device = await skipToNotifications();

    await pressControl('Turn on notifications');

    expect(await device.notifier.getPermission()).toBe('granted');
  });

  it('is not shown again after every step was skipped', async () => {
    const device = await skipToNotifications();
    await pressControl('Not now');

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: 'Start episode' })).toBeVisible();
  });
});

describe('milestones', () => {
  const episodes = [buildEpisode({ startAt: '2027-02-10T08:00:00+01:00' })];

  it('records every due milestone and celebrates the highest', async () => {
    const device = await renderApp({ records: { episodes } });

    expect(readStoredRecords(device, 'milestones')).toHaveLength(3);
    expect(screen.getByText('One month episode-free')).toBeVisible();
  });

  it('shows neither streak nor celebration when the streak is hidden', async () => {
    const preferences = [{ ...DEFAULT_PREFERENCES, isStreakHidden: true }];

    await renderApp({ records: { episodes, preferences } });

    expect(screen.queryByText(/episode-free/i)).toBeNull();
  });
});

describe('the emergency contact', () => {
  async function saveContact(phoneNumber: string) {
    const device = await renderApp();
    await openSettings();
    await pressControl('Emergency contact');
    await fillField('Name', 'Home');
    await fillField('Phone number', phoneNumber);
    await pressControl('Save contact');
    return device;
  }

  it('is called from the help card', async () => {
    const device = await saveContact('+44 (0)20 7946-0000');
    await pressControl('Back');
    await openTab('Today');
    await pressControl('Help card');

    await pressControl('Call Home');

    expect(device.linkSource.openedUrls).toEqual(['tel:+442079460000']);
  });

  it('needs a number in digits', async () => {
    await saveContact('call me');

    expect(screen.getByText(/Enter a phone number in digits/)).toBeVisible();
  });
});

it('shows the sodium target in the daily log', async () => {
  await renderApp();
  await openSettings();
  await pressControl('Sodium target');
  await pressControl('mg sodium', 'radio');
  await fillField('Sodium (mg sodium)', '1,500');
  await pressControl('Save target');
  await pressControl('Back');
  await openTab('Today');

  await pressControl('Daily log');

  expect(screen.getByText('Your target: 1500 mg sodium')).toBeVisible();
});

it('reports a corrupt record', async () => {
  const device = createTestDevice();
  device.storage.setString('episodes', 'corrupt', '{"updatedAt":');
  await launchApp(device);

  await openSettings();

  expect(screen.getByText('1 entry couldn’t be read')).toBeVisible();
});

describe('delete all', () => {
  async function confirmOnce() {
    const episodes = [buildEpisode({ startAt: '2027-03-17T08:00:00+01:00', endAt: null })];
    const device = await renderApp({ records: { episodes } });
    await openSettings();
    await pressControl('Delete all data');
    await pressControl('Delete');
    return device;
  }

  it('deletes nothing after the first confirmation', async () => {
    const device = await confirmOnce();

    expect(readStoredRecords(device, 'episodes')).toHaveLength(1);
  });

  it('leaves no record or tombstone after the second', async () => {
    const device = await confirmOnce();

    await pressControl('Delete everything');

    expect(device.storage.listPartitions().filter((name) => name !== 'device')).toEqual([]);
  });

  it('returns to onboarding', async () => {
    await confirmOnce();

    await pressControl('Delete everything');

    expect(screen.getByText('Stillpoint does not diagnose')).toBeVisible();
  });
});
