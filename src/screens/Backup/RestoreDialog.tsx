import { AppDialog } from '~/components/AppDialog';
import { AppText } from '~/components/AppText';
import { getWallTime } from '~/domain/instant';
import { RECORD_TYPES } from '~/domain/records/recordTypes';
import type { Backup } from '~/features/backup/backupFormat';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { RecordCounts } from '../Export/RecordCounts';

interface Props {
  backup: Backup;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Previews a validated backup before anything is written. */
export function RestoreDialog({ backup: { createdAt, records }, onConfirm, onDismiss }: Props) {
  const { formatDate, formatTime } = useFormatter();
  const { date, time } = getWallTime(createdAt);
  const presentTypes = RECORD_TYPES.filter((type) => records[type].length > 0);
  return (
    <AppDialog
      title={getText('backup.preview.title')}
      message={getText('backup.preview.message', {
        date: formatDate(date, 'shortWithYear'),
        time: formatTime(time),
      })}
      actions={[
        { label: getText('backup.preview.confirm'), onPress: onConfirm },
        { label: getText('common.cancel'), tone: 'text', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      {presentTypes.length > 0 ? (
        <RecordCounts types={presentTypes} records={records} />
      ) : (
        <AppText>{getText('backup.preview.empty')}</AppText>
      )}
    </AppDialog>
  );
}
