import { Platform } from 'react-native';
import { systemSecureStorage } from '~/services/secureStorage/systemSecureStorage';
import type { Services } from '~/services/Services';

import { createEmulatorSyncBackend } from './emulators/createEmulatorSyncBackend';
import { browserSecureStorage } from './preview/browserSecureStorage';
import type { LaunchOptions } from './scenarios/launchOptions';

/**
 * Returns the services that replace the in-memory sync fakes when the emulators are running. Flag
 * `sync-unconfigured` selects a build without a Firebase configuration.
 */
export function createDevSyncServices({ diary, flags }: LaunchOptions): Partial<Services> {
  if (flags.includes('sync-unconfigured')) return { syncBackend: null };
  const host = process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST;
  if (!host) return {};
  const syncBackend = createEmulatorSyncBackend(host);
  // A sample diary must not use the sync key of the stored diary.
  if (diary !== 'stored') return { syncBackend };
  const secureStorage = Platform.OS === 'web' ? browserSecureStorage : systemSecureStorage;
  return { syncBackend, secureStorage };
}
