import { noop } from 'es-toolkit/function';
import type { LocaleSettings } from '~/i18n/createFormatter';
import type { Services } from '~/services/Services';

import { createFakeBillingSource } from './createFakeBillingSource';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeFileService } from './createFakeFileService';
import { createFakeHealthSource } from './createFakeHealthSource';
import { createFakeLinkSource } from './createFakeLinkSource';
import { createFakeLocationSource } from './createFakeLocationSource';
import { createFakeLockScreenTimer } from './createFakeLockScreenTimer';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakeSecureStorage } from './createFakeSecureStorage';
import { createFakeSyncBackend } from './createFakeSyncBackend';
import { createFakeWeatherSource } from './createFakeWeatherSource';
import { createMemoryStorage } from './createMemoryStorage';
import type { FakeOptions } from './FakeOptions';

export const US_LOCALE: LocaleSettings = {
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
  weekStartsOn: 0,
};

export const GB_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
  weekStartsOn: 1,
};

/** Returns in-memory services that run under Node, in the browser and on a phone. */
export function createFakeServices(options: FakeOptions, locale = US_LOCALE) {
  return {
    billingSource: createFakeBillingSource(options),
    clock: options.clock,
    connectivity: createFakeConnectivity(options),
    dateTimePicker: { presentation: 'inline', Component: () => null },
    fileService: createFakeFileService(options),
    haptics: { playSelection: noop, playSuccess: noop },
    healthSource: createFakeHealthSource(options),
    linkSource: createFakeLinkSource(),
    localeSource: { getLocaleSettings: () => locale },
    locationSource: createFakeLocationSource(options),
    lockScreenTimer: createFakeLockScreenTimer(),
    notifier: createFakeNotifier(options),
    secureStorage: createFakeSecureStorage(options),
    storage: createMemoryStorage(),
    syncBackend: createFakeSyncBackend(options),
    weatherSource: createFakeWeatherSource(options),
  } satisfies Services;
}
