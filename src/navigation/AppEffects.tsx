import { useEntitlementRefresh } from '~/features/entitlement/useEntitlementRefresh';
import { useLockScreenTimer } from '~/features/episodes/useLockScreenTimer';
import { useExportCleanup } from '~/features/export/useExportCleanup';
import { useHealthImport } from '~/features/health/useHealthImport';
import { useReminders } from '~/features/reminders/useReminders';
import { useSyncScheduler } from '~/features/sync/useSyncScheduler';
import { useWeatherRefresh } from '~/features/weather/useWeatherRefresh';

import { useAppLinks } from './useAppLinks';

/** Runs the work that belongs to no screen. It mounts once the navigator can navigate. */
export function AppEffects() {
  useAppLinks();
  useLockScreenTimer();
  useEntitlementRefresh();
  useReminders();
  useWeatherRefresh();
  useHealthImport();
  useExportCleanup();
  useSyncScheduler();
  return null;
}
