import type { useTask } from '~/features/export/tasks/useTask';

export type BackupTaskName = 'create' | 'read' | 'restore';

export type BackupTask = ReturnType<typeof useTask<BackupTaskName>>;
