import { useNavigation } from '@react-navigation/native';

import { Banner } from '~/components/Banner';
import {
  backupReminderDismissalDateValue,
  isBackupReminderDue,
} from '~/features/backup/backupReminder';
import { useHasOpenEpisode } from '~/features/episodes/useOpenEpisode';
import { isSyncEnabled } from '~/features/sync/syncAccount';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDiarySelector } from '~/hooks/useDiary';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

export function BackupRow() {
  const { navigate } = useNavigation();
  const runSave = useSaveAction();
  const currentDate = useCurrentDate();
  const hasOpenEpisode = useHasOpenEpisode();
  const isVisible = useDiarySelector(
    (diary) => !hasOpenEpisode && !isSyncEnabled(diary) && isBackupReminderDue(diary, currentDate),
  );
  if (!isVisible) return null;
  return (
    <Banner
      tone="primary"
      icon="shield-checkmark"
      title={getText('backup.reminder.title')}
      message={getText('backup.reminder.message')}
      actions={[
        { label: getText('backup.reminder.action'), onPress: () => navigate('Backup') },
        {
          label: getText('common.notNow'),
          accessibilityLabel: getText('backup.reminder.dismiss'),
          onPress: () =>
            runSave(({ diary }) =>
              diary.setDeviceValue(backupReminderDismissalDateValue, currentDate),
            ),
        },
      ]}
    />
  );
}
