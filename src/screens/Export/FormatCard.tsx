import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { TaskState } from '~/features/export/tasks/useTask';
import { getText } from '~/i18n/getText';

import { TaskStatus } from './TaskStatus';

export type ExportFormat = 'pdf' | 'csv';

const ICONS = { pdf: 'document-text', csv: 'grid' } as const;

interface Props {
  format: ExportFormat;
  taskState: TaskState<ExportFormat>;
  isPrimary: boolean;
  isDisabled: boolean;
  onShare: (format: ExportFormat) => void;
  onCancel: () => void;
}

export function FormatCard({ format, taskState, isPrimary, isDisabled, onShare, onCancel }: Props) {
  const textKey = `exporting.formats.${format}` as const;
  return (
    <Card>
      <CardHeader icon={ICONS[format]} title={getText(`${textKey}.title`)} />
      <Caption>{getText(`${textKey}.message`)}</Caption>
      <TaskStatus
        state={taskState.name === format ? taskState : undefined}
        progressLabel={getText(`${textKey}.progress`)}
        failureTitle={getText(`${textKey}.failure`)}
        onCancel={onCancel}
      >
        <Button
          icon="share-outline"
          tone={isPrimary ? 'filled' : 'tonal'}
          label={getText(`${textKey}.action`)}
          isDisabled={isDisabled || taskState.status === 'running'}
          onPress={() => onShare(format)}
        />
      </TaskStatus>
    </Card>
  );
}
