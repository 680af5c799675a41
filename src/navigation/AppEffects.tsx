import { useEntitlementRefresh } from '~/features/entitlement/useEntitlementRefresh';
import { useEpisodeLinks } from '~/features/episodes/useEpisodeLinks';
import { useLockScreenTimer } from '~/features/episodes/useLockScreenTimer';
import { useExportCleanup } from '~/features/export/useExportCleanup';
import { useHealthImport } from '~/features/health/useHealthImport';
import { useReminders } from '~/features/reminders/useReminders';
import { useSyncScheduler } from '~/features/sync/useSyncScheduler';
import { useWeatherRefresh } from '~/features/weather/useWeatherRefresh';

/** Runs the work that belongs to no screen. It mounts once the navigator can navigate. */
export function AppEffects() {
  useEpisodeLinks();
  useLockScreenTimer();
  useEntitlementRefresh();
  useReminders();
  useWeatherRefresh();
  useHealthImport();
  useExportCleanup();
  useSyncScheduler();
  return null;
}
