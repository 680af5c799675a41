import { useState } from 'react';

import { AppDialog } from '~/components/AppDialog';
import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { lastBackupDateValue } from '~/features/backup/backupReminder';
import { createBackup } from '~/features/backup/createBackup';
import { useLastBackupText } from '~/features/backup/useLastBackupText';
import { shareDocument } from '~/features/export/shareDocument';
import { useRuntime } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';
import { getCurrentDate } from '~/services/clock/Clock';

import type { BackupTask } from './BackupTask';
import { TaskStatus } from '../Export/TaskStatus';

export function CreateBackupCard({ task: { state, runTask, resetTask } }: { task: BackupTask }) {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  const lastBackupText = useLastBackupText();
  // The share sheet does not report a cancellation, so only the user knows that a backup exists.
  const [isAwaitingConfirmation, setIsAwaitingConfirmation] = useState(false);
  const closeDialog = () => setIsAwaitingConfirmation(false);

  function shareBackup() {
    void runTask('create', async (options) => {
      const document = await createBackup(runtime, options);
      await shareDocument(runtime.services.fileService, document, options);
      setIsAwaitingConfirmation(true);
    });
  }

  function recordBackup() {
    closeDialog();
    runSave(({ diary, services }) =>
      diary.setDeviceValue(lastBackupDateValue, getCurrentDate(services.clock)),
    );
  }

  return (
    <Card>
      <CardHeader icon="shield-checkmark" title={getText('backup.create.title')} />
      <AppText variant="title2">{lastBackupText}</AppText>
      <Caption>{getText('backup.create.message')}</Caption>
      <TaskStatus
        state={state.name === 'create' ? state : undefined}
        progressLabel={getText('backup.create.progress')}
        failureTitle={getText('backup.create.failure')}
        onCancel={resetTask}
      >
        <Button
          label={getText('backup.create.action')}
          isDisabled={state.status === 'running'}
          onPress={shareBackup}
        />
      </TaskStatus>
      {isAwaitingConfirmation && (
        <AppDialog
          title={getText('backup.confirmSaved.title')}
          message={getText('backup.confirmSaved.message')}
          actions={[
            { label: getText('backup.confirmSaved.confirm'), onPress: recordBackup },
            { label: getText('backup.confirmSaved.cancel'), tone: 'text', onPress: closeDialog },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </Card>
  );
}
