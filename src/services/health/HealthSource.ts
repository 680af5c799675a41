import type { DateRange } from '~/domain/calendarDate';
import type { DailyValue } from '~/domain/periods';
import type { HealthStore, HealthType } from '~/domain/records/healthSample';

/** Read-only access to the phone's health store. */
export interface HealthSource {
  store: HealthStore;
  isAvailable(): Promise<boolean>;
  /** Shows the system's permission sheet, and resolves when it closes, whatever the answer. */
  requestPermission(): Promise<void>;
  /**
   * Returns the types that `readDailyValues` accepts. HealthKit hides a read denial, so there this
   * is every type once the sheet was answered, and a denied type reads as empty.
   */
  listReadableTypes(): Promise<readonly HealthType[]>;
  /** Returns each date's total or mean, in the unit of `HEALTH_MEASURES` and not yet validated. */
  readDailyValues(type: HealthType, range: DateRange): Promise<DailyValue[]>;
  /** Opens the app in which the user changes the permissions. */
  openSettings(): Promise<void>;
}
