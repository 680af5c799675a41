import { Platform } from 'react-native';
import { systemClock } from '~/services/clock/systemClock';
import { systemDateTimePicker } from '~/services/dateTimePicker/systemDateTimePicker';
import { createSystemLinkSource } from '~/services/links/createSystemLinkSource';
import { systemLocaleSource } from '~/services/locale/systemLocaleSource';
import type { Services } from '~/services/Services';
import { createMmkvStorage } from '~/services/storage/createMmkvStorage';

import { createDevSyncServices } from './createDevSyncServices';
import { createFakeServices } from './fakes/createFakeServices';
import { browserDateTimePicker } from './preview/browserDateTimePicker';
import { applyStorageFaults } from './scenarios/applyStorageFaults';
import { buildScenarioRecords } from './scenarios/buildScenarioRecords';
import type { LaunchOptions } from './scenarios/launchOptions';
import { prepareDevice } from './scenarios/prepareDevice';

/** A sample diary lives in memory, so it never overwrites the diary stored in MMKV. */
export function createDevServices(launchOptions: LaunchOptions): Services {
  const { diary, tier, flags } = launchOptions;
  const options = { ...launchOptions, clock: systemClock };
  const fakes = createFakeServices(options);
  const services: Services = {
    ...fakes,
    ...createDevSyncServices(options),
    localeSource: systemLocaleSource,
    ...(Platform.OS === 'web'
      ? { dateTimePicker: browserDateTimePicker }
      : { dateTimePicker: systemDateTimePicker, linkSource: createSystemLinkSource() }),
  };
  if (diary === 'stored') return { ...services, storage: createMmkvStorage() };

  const records = buildScenarioRecords(diary, options);
  prepareDevice(services, {
    tier,
    records,
    isOnboarded: !flags.includes('first-run'),
    isHealthConnected: launchOptions.permission === 'granted',
  });
  applyStorageFaults(fakes.storage, flags);
  if (launchOptions.link) fakes.linkSource.receiveLink(launchOptions.link);
  return services;
}
