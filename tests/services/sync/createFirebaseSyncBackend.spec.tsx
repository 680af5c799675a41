import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { createFirebaseSyncBackend } from '~/services/sync/createFirebaseSyncBackend';

import { createTestDevice } from '../../support/createTestDevice';
import { advanceTime, launchApp, openTab, pressControl, resumeApp } from '../../support/renderApp';

const mockLoadedModules: string[] = [];

function mockRecordLoad(moduleName: string) {
  mockLoadedModules.push(moduleName);
  return {};
}

jest.mock('firebase/app', () => mockRecordLoad('firebase/app'));
jest.mock('firebase/auth', () => mockRecordLoad('firebase/auth'));
jest.mock('firebase/firestore/lite', () => mockRecordLoad('firebase/firestore/lite'));
jest.mock('firebase/functions', () => mockRecordLoad('firebase/functions'));

function stubConfiguration(value: string) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: value,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: value,
    EXPO_PUBLIC_FIREBASE_APP_ID: value,
  });
}

afterEach(() => stubConfiguration(''));

it('has no backend without a Firebase configuration', () => {
  stubConfiguration('');

  expect(createFirebaseSyncBackend(createTestDevice().secureStorage)).toBeNull();
});

it('loads Firebase only when sync is turned on, and makes no request before', async () => {
  stubConfiguration('configured');
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  const device = createTestDevice({ tier: 'pro' });
  await launchApp({ ...device, syncBackend: createFirebaseSyncBackend(device.secureStorage)! });

  await resumeApp();
  await advanceTime(device, MS_PER_MINUTE);
  await openTab('More');
  await pressControl(/^Cloud sync/);

  expect(mockLoadedModules).toEqual([]);
  expect(fetchSpy).not.toHaveBeenCalled();

  await pressControl('Turn on sync');

  expect(mockLoadedModules).toContain('firebase/app');
});
