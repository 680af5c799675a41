import { withSyncErrors } from '~/services/sync/firebase/withSyncErrors';

it.each([
  [{ code: 'functions/not-found', details: { reason: 'unknownKey' } }, 'unknownKey'],
  [{ code: 'functions/not-found' }, 'unavailable'],
  [{ code: 'auth/network-request-failed' }, 'unavailable'],
  [{ code: 'auth/operation-not-allowed' }, 'refused'],
  [{ code: 'permission-denied' }, 'refused'],
  [undefined, 'unavailable'],
])('converts %j to code %s', async (error, code) => {
  await expect(withSyncErrors(() => Promise.reject(error))()).rejects.toMatchObject({ code });
});
