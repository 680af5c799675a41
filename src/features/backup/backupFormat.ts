import type { Instant } from '~/domain/instant';
import type { DiaryRecords } from '~/domain/records/recordTypes';

/** The value of `format`, which identifies a backup file. */
export const BACKUP_FORMAT = 'stillpoint-backup';

/** The content of a backup file after validation. */
export interface Backup {
  createdAt: Instant;
  records: DiaryRecords;
  sizeBytes: number;
}
