import { withTimeout } from 'es-toolkit/promise';
import { attemptAsync } from 'es-toolkit/util';

import {
  addCalendarDays,
  getTrailingRange,
  type CalendarDate,
  type DateRange,
} from '~/domain/calendarDate';
import { TIER_LIMITS } from '~/domain/entitlement';
import type { HealthType } from '~/domain/records/healthSample';
import { getTierLimits } from '~/features/entitlement/tier';
import { getCurrentDate } from '~/services/clock/Clock';
import type { HealthSource } from '~/services/health/HealthSource';
import type { Runtime } from '~/state/runtime';

import {
  getImportState,
  historyImportDateValue,
  isHealthEnabledValue,
  type ImportStatus,
} from './healthState';
import { sanitizeDailyValues, saveDailyValues } from './saveDailyValues';

export const SOURCE_TIMEOUT_MS = 30_000;

/** Every import reads these days again, because a watch can deliver its values late. */
const RECENT_DAYS = TIER_LIMITS.free.maxHealthHistoryDays;
const HISTORY_BATCH_DAYS = 365;

interface ImportContext {
  runtime: Runtime;
  types: readonly HealthType[];
  /** False once health data was turned off, the diary was deleted or a later import began. */
  isCurrent: () => boolean;
}

type RangeStatus = 'connected' | 'empty' | 'readFailed';

/** Resolves to null when the source rejects or exceeds `SOURCE_TIMEOUT_MS`. */
async function callSource<T>(call: () => Promise<T>): Promise<T | null> {
  const [, result] = await attemptAsync(() => withTimeout(call, SOURCE_TIMEOUT_MS));
  return result;
}

/** Each type is saved as it arrives, so one that fails or hangs does not delay the others. */
async function importRange(context: ImportContext, range: DateRange): Promise<RangeStatus> {
  const { runtime, types, isCurrent } = context;
  const valueCounts = await Promise.all(
    types.map(async (type) => {
      const values = await callSource(async () => {
        const sourceValues = await runtime.services.healthSource.readDailyValues(type, range);
        return sanitizeDailyValues(type, sourceValues, range);
      });
      if (!values || !isCurrent()) return null;
      saveDailyValues(runtime, type, values);
      return values.length;
    }),
  );
  if (valueCounts.includes(null)) return 'readFailed';
  return valueCounts.some((valueCount) => valueCount !== 0) ? 'connected' : 'empty';
}

/**
 * Imports the years before `recentRange`, newest first, until one is empty or the previous history
 * import is reached. It returns whether it finished.
 */
async function importHistory(context: ImportContext, recentRange: DateRange): Promise<boolean> {
  const previousImportDate = context.runtime.diary.getDeviceValue(historyImportDateValue);
  let range = recentRange;
  while (previousImportDate === null || range.from > previousImportDate) {
    range = getTrailingRange(addCalendarDays(range.from, -1), HISTORY_BATCH_DAYS);
    const status = await importRange(context, range);
    if (status === 'readFailed') return false;
    if (status === 'empty') break;
  }
  return true;
}

async function checkAccess(source: HealthSource): Promise<readonly HealthType[] | ImportStatus> {
  if (!(await source.isAvailable())) return 'unavailable';
  const types = await source.listReadableTypes();
  return types.length > 0 ? types : 'denied';
}

function saveHistoryImportDate({ diary }: Runtime, date: CalendarDate): void {
  if (diary.getDeviceValue(historyImportDateValue) === date) return;
  diary.setDeviceValue(historyImportDateValue, date);
}

/** Rejects only when a write fails. */
async function runImport(runtime: Runtime, isCurrent: () => boolean): Promise<ImportStatus> {
  const { healthSource, clock } = runtime.services;
  const access = (await callSource(() => checkAccess(healthSource))) ?? 'readFailed';
  if (typeof access === 'string') return access;

  const context = { runtime, types: access, isCurrent };
  const recentRange = getTrailingRange(getCurrentDate(clock), RECENT_DAYS);
  const status = await importRange(context, recentRange);
  const hasFullHistory = getTierLimits(runtime).maxHealthHistoryDays > RECENT_DAYS;
  if (status === 'readFailed' || !hasFullHistory) return status;
  if (!(await importHistory(context, recentRange))) return 'historyFailed';
  // `empty` can be a hidden denial, and the history must be read once access is granted.
  if (status === 'connected' && isCurrent()) saveHistoryImportDate(runtime, recentRange.to);
  return status;
}

/** Copies daily values from the health store. It never prompts and never rejects. */
export async function importHealthData(runtime: Runtime): Promise<void> {
  const isEnabled = () => runtime.diary.getDeviceValue(isHealthEnabledValue);
  if (!isEnabled()) return;
  const importState = getImportState(runtime);
  const importId = importState.getState().importId + 1;
  importState.setState({ importId });
  const isCurrent = () => isEnabled() && importState.getState().importId === importId;

  const [, status] = await attemptAsync(() => runImport(runtime, isCurrent));
  if (isCurrent()) importState.setState({ status: status ?? 'saveFailed' });
}
