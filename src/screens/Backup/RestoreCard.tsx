import { useState } from 'react';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { Backup } from '~/features/backup/backupFormat';
import { readBackup } from '~/features/backup/readBackup';
import { restoreBackup } from '~/features/backup/restoreBackup';
import { explainFailure } from '~/features/export/tasks/TaskError';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import type { BackupTask } from './BackupTask';
import { RestoreDialog } from './RestoreDialog';
import { TaskStatus } from '../Export/TaskStatus';

export function RestoreCard({ task: { state, runTask, resetTask } }: { task: BackupTask }) {
  const runtime = useRuntime();
  const { formatInteger } = useFormatter();
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);
  const [writtenCount, setWrittenCount] = useState<number | null>(null);
  const phase = state.name === 'restore' ? 'restore' : 'read';

  function chooseBackup() {
    setWrittenCount(null);
    void runTask('read', async (options) => {
      const file = await explainFailure('backup.errors.unreadable', () =>
        runtime.services.fileService.pickFile(),
      );
      if (file) setPendingBackup(await readBackup(file, options));
    });
  }

  function startRestore(backup: Backup) {
    setPendingBackup(null);
    void runTask('restore', async (options) => {
      setWrittenCount(await restoreBackup(runtime, backup, options));
    });
  }

  function describeResult(count: number): string {
    if (count === 0) return getText('backup.restore.unchanged');
    return getText('backup.restore.writtenCount', { count, formattedCount: formatInteger(count) });
  }

  return (
    <Card>
      <CardHeader icon="arrow-undo" title={getText('backup.restore.title')} />
      <Caption>{getText('backup.restore.message')}</Caption>
      {writtenCount !== null && (
        <Banner
          tone="success"
          title={getText('backup.restore.done')}
          message={describeResult(writtenCount)}
        />
      )}
      <TaskStatus
        state={state.name === phase ? state : undefined}
        progressLabel={getText(`backup.${phase}.progress`)}
        failureTitle={getText(`backup.${phase}.failure`)}
        onCancel={resetTask}
      >
        <Button
          tone="tonal"
          label={getText('backup.restore.action')}
          isDisabled={state.status === 'running'}
          onPress={chooseBackup}
        />
      </TaskStatus>
      {pendingBackup && (
        <RestoreDialog
          backup={pendingBackup}
          onConfirm={() => startRestore(pendingBackup)}
          onDismiss={() => setPendingBackup(null)}
        />
      )}
    </Card>
  );
}
