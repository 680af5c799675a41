import type { DiaryRecord, RecordType } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';
import { showNotice, type Runtime } from '~/state/runtime';

import { useRuntime } from './useRuntime';
import { useSaveAction } from './useSaveAction';

interface Deletion<T extends RecordType> {
  type: T;
  records: readonly DiaryRecord<T>[];
  message: string;
  /** Replaces the default Undo, which saves the records again. */
  restoreRecords?: (runtime: Runtime) => void;
}

/** Returns a function that deletes records and offers Undo. It throws when the write fails. */
export function useDeleteWithUndo() {
  const runtime = useRuntime();
  const runSave = useSaveAction();
  return <T extends RecordType>({ type, records, message, restoreRecords }: Deletion<T>): void => {
    for (const record of records) runtime.diary.deleteRecord(type, record.id);
    const saveAgain = () => runtime.diary.saveValidatedRecords(type, records);
    showNotice(runtime, {
      message,
      action: {
        label: getText('common.undo'),
        onPress: () => runSave(restoreRecords ?? saveAgain),
      },
    });
  };
}
