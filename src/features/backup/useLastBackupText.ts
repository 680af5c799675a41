import { useCurrentDate } from '~/hooks/useClockValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { lastBackupDateValue } from './backupReminder';

export function useLastBackupText(): string {
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const lastBackupDate = useDeviceValue(lastBackupDateValue);
  if (lastBackupDate === null) return getText('backup.noBackup');
  if (lastBackupDate === currentDate) return getText('backup.lastBackupToday');
  const date = formatter.formatRecentDate(lastBackupDate, currentDate);
  return getText('backup.lastBackup', { date });
}
