import type { IconName } from '~/components/Icon';
import { createInstant, getWallTime } from '~/domain/instant';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import { getCurrentDate, type Clock } from '~/services/clock/Clock';
import type { ColorRole } from '~/theme/palettes';

import { BATCH_SIZE } from './pushChanges';
import type { SyncState } from './useSyncState';

export interface SyncSummary {
  icon: IconName;
  color: ColorRole;
  title: string;
  detail: string;
  /** A further sentence about the transfer or the queue. */
  message: string | null;
  /** From 0 to 1, during an upload of several batches. */
  fraction: number | null;
}

function formatLastSync(lastSyncedAtMs: number | null, formatter: Formatter, clock: Clock): string {
  if (lastSyncedAtMs === null) return getText('sync.status.neverSynced');
  const { date, time } = getWallTime(createInstant(lastSyncedAtMs, clock));
  const currentDate = getCurrentDate(clock);
  return getText(
    date === currentDate ? 'sync.status.lastSyncedToday' : 'sync.status.lastSyncedOn',
    {
      date: formatter.formatRecentDate(date, currentDate),
      time: formatter.formatTime(time),
    },
  );
}

function buildHeadline(state: SyncState): Pick<SyncSummary, 'icon' | 'color' | 'title'> {
  const { account, activity, failure, isOnline, pendingCount } = state;
  if (activity) return { icon: 'sync', color: 'primary', title: getText('sync.status.syncing') };
  if (!isOnline) {
    return { icon: 'cloud-offline', color: 'primary', title: getText('sync.status.offline') };
  }
  if (account?.uploadRestriction) {
    return { icon: 'pause-circle', color: 'warning', title: getText('sync.status.uploadsPaused') };
  }
  if (failure) {
    return { icon: 'alert-circle', color: 'warning', title: getText('sync.status.failed') };
  }
  if (pendingCount > 0 || !account?.lastSyncedAtMs) {
    return { icon: 'time', color: 'primary', title: getText('sync.status.waiting') };
  }
  return { icon: 'cloud-done', color: 'success', title: getText('sync.status.upToDate') };
}

/** Describes a device on which sync is on. */
export function buildSyncSummary(
  state: SyncState,
  formatter: Formatter,
  clock: Clock,
): SyncSummary {
  const { account, activity, pendingCount } = state;
  const formatCount = (key: 'sync.entryCount' | 'sync.status.pendingCount', count: number) =>
    getText(key, { count, formattedCount: formatter.formatInteger(count) });
  const transfer = { color: 'primary', message: getText('sync.status.keepUsing') } as const;
  if (activity?.kind === 'downloading') {
    return {
      ...transfer,
      icon: 'cloud-download',
      title: getText('sync.status.downloading'),
      detail: getText('sync.status.downloadedSoFar', {
        entries: formatCount('sync.entryCount', activity.completedCount),
      }),
      fraction: null,
    };
  }
  if (activity?.kind === 'uploading' && activity.totalCount > BATCH_SIZE) {
    return {
      ...transfer,
      icon: 'cloud-upload',
      title: getText('sync.status.uploading'),
      detail: getText('sync.status.uploadedOf', {
        completedCount: formatter.formatInteger(activity.completedCount),
        entries: formatCount('sync.entryCount', activity.totalCount),
      }),
      fraction: activity.completedCount / activity.totalCount,
    };
  }
  return {
    ...buildHeadline(state),
    detail: formatLastSync(account?.lastSyncedAtMs ?? null, formatter, clock),
    message: pendingCount > 0 ? formatCount('sync.status.pendingCount', pendingCount) : null,
    fraction: null,
  };
}
