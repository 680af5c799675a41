import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DateRange } from '~/domain/calendarDate';
import { useRuntime } from '~/hooks/useRuntime';

import { loadExportRecords, type ExportRecords } from './exportRecords';

/** Returns the records that an export of `range` would hold, or null while they load. */
export function useExportRecords(range: DateRange): ExportRecords | null {
  const runtime = useRuntime();
  const revision = useStore(runtime.diary.changes, (state) => state.revision);
  const [loaded, setLoaded] = useState<{ range: DateRange; records: ExportRecords }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadExportRecords(runtime, { range, shouldIncludeNotes: true }, { signal }).then(
      (records) => signal.aborted || setLoaded({ range, records }),
      // A cancellation needs no handling, and the export itself reports a read failure.
      noop,
    );
    return () => controller.abort();
  }, [runtime, range, revision]);

  return loaded?.range === range ? loaded.records : null;
}
