import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { useTask } from '~/features/export/tasks/useTask';
import { getText } from '~/i18n/getText';

import type { BackupTaskName } from './BackupTask';
import { CreateBackupCard } from './CreateBackupCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen() {
  // One task serves both cards, so that a backup never captures half of a restore.
  const task = useTask<BackupTaskName>();
  return (
    <Screen
      isWide
      title={getText('backup.title')}
      subtitle={getText('backup.subtitle')}
      back={{ label: getText('common.back') }}
    >
      <TwoColumns first={<CreateBackupCard task={task} />} second={<RestoreCard task={task} />} />
    </Screen>
  );
}
