import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { deleteAllData } from '~/features/settings/deleteAllData';
import { generateSyncKey, splitSyncKey } from '~/features/sync/syncKey';
import { REQUEST_TIMEOUT_MS } from '~/features/sync/syncTask';

import { buildEpisode } from '../support/builders';
import { createTestDevice, readStoredRecords } from '../support/createTestDevice';
import {
  advanceTime,
  fillField,
  launchApp,
  openTab,
  pressControl,
  renderApp,
  resumeApp,
  runAndFlush,
} from '../support/renderApp';
import {
  createDeviceOnServer,
  createPairedDevices,
  readSyncKey,
  syncInTurn,
} from '../support/syncDevices';

const episode = buildEpisode({ startAt: '2027-03-16T08:00:00+01:00' });
const withEpisode = { records: { episodes: [episode] } };

async function openSync() {
  await openTab('More');
  await pressControl(/^Cloud sync/);
}

async function openSettings() {
  await openTab('More');
  await pressControl('Settings');
}

async function submitSyncKey(text: string) {
  await pressControl(/^Join with a sync key/);
  await fillField('Sync key', text);
  await pressControl('Join');
}

async function launchPairedPhone() {
  const devices = await createPairedDevices(withEpisode);
  await launchApp(devices.phone.services);
  return devices;
}

describe('turning on', () => {
  it('offers Pro and Join, but not Turn on, to a free user', async () => {
    await renderApp();

    await openSync();

    expect(screen.getByRole('button', { name: 'See Stillpoint Pro' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Join with a sync key/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Turn on sync' })).toBeNull();
  });

  it('says in Settings that a build without Firebase cannot sync', async () => {
    await launchApp({ ...createTestDevice(), syncBackend: null! });

    await openSettings();

    expect(screen.getByText('Sync isn’t available')).toBeVisible();
  });

  it('shows the new key for sharing', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const services = await renderApp({ tier: 'pro' });
    await openSync();

    await pressControl('Turn on sync');
    await pressControl('Save or share key');

    const message = splitSyncKey(await readSyncKey({ services })).join('-');
    expect(share).toHaveBeenCalledWith({ message });
  });

  it('notes a refused sign-in in Settings', async () => {
    await renderApp({ tier: 'pro', flags: ['sync-refused'] });
    await openSync();
    await pressControl('Turn on sync');
    await pressControl('Back');

    await pressControl('Settings');

    expect(screen.getByText(/turned down the sign-in/)).toBeVisible();
  });

  it('notes a slow sign-in after the timeout', async () => {
    const device = await renderApp({ tier: 'pro', flags: ['sync-slow'] });
    await openSync();
    await pressControl('Turn on sync');

    await advanceTime(device, REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/didn’t answer in time/)).toBeVisible();
  });

  it('starts over after the user confirms that the old key is lost', async () => {
    const { server } = await createPairedDevices();
    await launchApp(createDeviceOnServer(server, { tier: 'pro' }).services);
    await openSync();
    await pressControl('Turn on sync');

    await pressControl('I’ve lost my key');
    await pressControl('Start over');

    expect(screen.getByRole('heading', { name: 'Sync key' })).toBeVisible();
  });
});

describe('joining', () => {
  it('downloads the diary to a free device', async () => {
    const { server, phone } = await createPairedDevices(withEpisode);
    const { services } = createDeviceOnServer(server);
    await launchApp(services);
    await openSync();

    await submitSyncKey(
      splitSyncKey(await readSyncKey(phone))
        .join(' ')
        .toLowerCase(),
    );

    expect(screen.getByText('Up to date')).toBeVisible();
    expect(readStoredRecords(services, 'episodes')).toEqual([episode]);
  });

  it('reports a mistyped key before any request', async () => {
    const device = await renderApp();
    const getClient = jest.spyOn(device.syncBackend, 'getClient');
    await openSync();

    await submitSyncKey('7'.repeat(32));

    expect(screen.getByText(/That key has a typo/)).toBeVisible();
    expect(getClient).not.toHaveBeenCalled();
  });

  it('reports a key without an account', async () => {
    const device = await renderApp();
    await openSync();

    await submitSyncKey(generateSyncKey(device.secureStorage));

    expect(screen.getByText(/No synced diary has this key/)).toBeVisible();
  });
});

describe('with sync on', () => {
  it('pulls on return to the foreground', async () => {
    const { phone, tablet } = await launchPairedPhone();
    tablet.diary.deleteRecord('episodes', episode.id);
    await syncInTurn(tablet);

    await resumeApp();

    expect(readStoredRecords(phone.services, 'episodes')).toEqual([]);
  });

  it('shows the pending count while offline', async () => {
    const { phone } = await createPairedDevices();
    phone.services.connectivity.setOnline(false);
    phone.diary.saveRecord('episodes', episode);
    await launchApp(phone.services);

    await openSync();

    expect(screen.getByText('1 change is saved here and waiting to sync.')).toBeVisible();
  });

  it('notes an expired subscription', async () => {
    const { user, tablet } = await createPairedDevices();
    user.entitlement = null;
    await launchApp(tablet.services);

    await openSync();

    expect(screen.getByText('Your subscription has ended')).toBeVisible();
  });

  it('turns off with the switch in Settings', async () => {
    await launchPairedPhone();
    await openSettings();

    await pressControl('Sync this device', 'switch');

    expect(screen.getByRole('switch', { name: 'Sync this device' })).not.toBeChecked();
  });

  it('offers to delete the local diary after another device deleted the account', async () => {
    const { tablet } = await launchPairedPhone();
    await deleteAllData(tablet);
    await syncInTurn(tablet);

    await resumeApp();
    await openSync();

    expect(screen.getByText('Your synced copy was deleted')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeVisible();
  });
});

describe('Delete all while offline', () => {
  async function deleteAllOffline() {
    const devices = await launchPairedPhone();
    await runAndFlush(() => devices.phone.services.connectivity.setOnline(false));
    await openSettings();
    await pressControl('Delete all data');
    await pressControl('Delete');
    await pressControl('Delete everything');
    return devices;
  }

  it('says that the synced copy is still to be deleted', async () => {
    await deleteAllOffline();

    expect(
      screen.getByText(/synced copy will be deleted once you’re back online/),
    ).toBeOnTheScreen();
  });

  it('deletes the synced copy on reconnection', async () => {
    const { server, phone } = await deleteAllOffline();

    await runAndFlush(() => phone.services.connectivity.setOnline(true));

    expect(server.users.size).toBe(0);
  });
});
