import type { BillingSource } from './billing/BillingSource';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { FileService } from './files/FileService';
import type { Haptics } from './haptics/Haptics';
import type { HealthSource } from './health/HealthSource';
import type { LinkSource } from './links/LinkSource';
import type { LocaleSource } from './locale/LocaleSource';
import type { LocationSource } from './location/LocationSource';
import type { LockScreenTimer } from './lockScreenTimer/LockScreenTimer';
import type { Notifier } from './notifier/Notifier';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SyncBackend } from './sync/SyncBackend';
import type { WeatherSource } from './weather/WeatherSource';

/** Every capability outside the app. Only an entry point chooses the implementations. */
export interface Services {
  billingSource: BillingSource;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  fileService: FileService;
  haptics: Haptics;
  healthSource: HealthSource;
  linkSource: LinkSource;
  localeSource: LocaleSource;
  locationSource: LocationSource;
  lockScreenTimer: LockScreenTimer;
  notifier: Notifier;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  /** Null when the build has no Firebase configuration. */
  syncBackend: SyncBackend | null;
  weatherSource: WeatherSource;
}
