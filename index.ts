import { noop } from 'es-toolkit/function';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '~/App';
import { START_EPISODE_URL } from '~/domain/appLinks';
import { getText } from '~/i18n/getText';
import { unavailableBillingSource } from '~/services/billing/unavailableBillingSource';
import { systemClock } from '~/services/clock/systemClock';
import { createNetInfoConnectivity } from '~/services/connectivity/createNetInfoConnectivity';
import { systemDateTimePicker } from '~/services/dateTimePicker/systemDateTimePicker';
import { systemFileService } from '~/services/files/systemFileService';
import { systemHaptics } from '~/services/haptics/systemHaptics';
import { createSystemHealthSource } from '~/services/health/createSystemHealthSource';
import { createSystemLinkSource } from '~/services/links/createSystemLinkSource';
import { systemLocaleSource } from '~/services/locale/systemLocaleSource';
import { systemLocationSource } from '~/services/location/systemLocationSource';
import {
  systemLockScreenTimer,
  timerLinkFeeds,
} from '~/services/lockScreenTimer/systemLockScreenTimer';
import { createSystemNotifier } from '~/services/notifier/createSystemNotifier';
import { systemSecureStorage } from '~/services/secureStorage/systemSecureStorage';
import type { Services } from '~/services/Services';
import { publishStartShortcuts } from '~/services/shortcuts/publishStartShortcuts';
import { quickActionFeed } from '~/services/shortcuts/quickActions';
import { createMmkvStorage } from '~/services/storage/createMmkvStorage';
import { createFirebaseSyncBackend } from '~/services/sync/createFirebaseSyncBackend';
import { barometerWeatherSource } from '~/services/weather/barometerWeatherSource';

const services: Services = {
  billingSource: unavailableBillingSource,
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  dateTimePicker: systemDateTimePicker,
  fileService: systemFileService,
  haptics: systemHaptics,
  healthSource: createSystemHealthSource(systemClock),
  linkSource: createSystemLinkSource([quickActionFeed, ...timerLinkFeeds]),
  localeSource: systemLocaleSource,
  locationSource: systemLocationSource,
  lockScreenTimer: systemLockScreenTimer,
  notifier: createSystemNotifier(),
  secureStorage: systemSecureStorage,
  storage: createMmkvStorage(),
  syncBackend: createFirebaseSyncBackend(systemSecureStorage),
  weatherSource: barometerWeatherSource,
};

registerRootComponent(() => createElement(App, { services }));

// A launcher may not support shortcuts. The app works without them.
publishStartShortcuts({ title: getText('episodes.start'), url: START_EPISODE_URL }).catch(noop);
