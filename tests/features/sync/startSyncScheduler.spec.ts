import { MS_PER_HOUR, MS_PER_MINUTE } from '~/domain/calendarDate';
import {
  CHANGE_DELAY_MS,
  computeRetryDelayMs,
  startSyncScheduler,
} from '~/features/sync/startSyncScheduler';
import { requestSync } from '~/features/sync/syncStatus';
import { SyncError } from '~/services/sync/SyncError';

import { buildEpisode } from '../../support/builders';
import { createPairedDevices } from '../../support/syncDevices';

async function startScheduler() {
  const { user, phone } = await createPairedDevices();
  return {
    user,
    phone,
    stopScheduler: startSyncScheduler(phone),
    refreshSession: jest.spyOn(phone.client, 'refreshSession'),
    saveEpisode: () => phone.diary.saveRecord('episodes', buildEpisode()),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('uploads shortly after a change', async () => {
  const { user, saveEpisode } = await startScheduler();

  saveEpisode();
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(user.documentById.size).toBe(1);
});

it('runs once for several changes and then stays idle', async () => {
  const { refreshSession, saveEpisode } = await startScheduler();

  saveEpisode();
  saveEpisode();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('uploads on reconnection', async () => {
  const { user, phone, saveEpisode } = await startScheduler();
  phone.services.connectivity.setOnline(false);
  saveEpisode();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  phone.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(user.documentById.size).toBe(1);
});

it('retries until the server answers', async () => {
  const { user, refreshSession, saveEpisode } = await startScheduler();
  const outage = new SyncError('unavailable');
  refreshSession.mockRejectedValueOnce(outage).mockRejectedValueOnce(outage);

  saveEpisode();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(user.documentById.size).toBe(1);
});

it('runs again when a request arrives during a run', async () => {
  const { phone, refreshSession } = await startScheduler();

  requestSync(phone);
  requestSync(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(refreshSession).toHaveBeenCalledTimes(2);
});

it('does not run after it is stopped', async () => {
  const { refreshSession, saveEpisode, stopScheduler } = await startScheduler();
  saveEpisode();

  stopScheduler();
  await jest.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(refreshSession).not.toHaveBeenCalled();
});

it.each([
  [1, 5000],
  [3, 20_000],
  [2000, 15 * MS_PER_MINUTE],
])('after %i failures waits between half of %i ms and all of it', (failureCount, limitMs) => {
  const delayMs = computeRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(limitMs / 2);
  expect(delayMs).toBeLessThanOrEqual(limitMs);
});
