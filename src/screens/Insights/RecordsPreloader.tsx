import { memoize } from 'es-toolkit/function';
import { attemptAsync } from 'es-toolkit/util';
import { useEffect, useState, type ReactNode } from 'react';

import { Banner } from '~/components/Banner';
import type { DatedRecordType } from '~/domain/records/recordTypes';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import type { DiaryStore } from '~/state/diaryStore';
import { preloadRecords } from '~/state/readRecords';

const getPreloadedTypes = memoize((_diary: DiaryStore) => new Set<DatedRecordType>());

interface Props {
  /** Must be a constant. */
  types: readonly DatedRecordType[];
  children: ReactNode;
}

/** Mounts `children` once every record of `types` is cached, so that loading blocks no touch. */
export function RecordsPreloader({ types, children }: Props) {
  const { diary } = useRuntime();
  const [isFinished, setIsFinished] = useState(() =>
    types.every((type) => getPreloadedTypes(diary).has(type)),
  );
  useEffect(() => {
    if (isFinished) return;
    // A storage error recurs when `children` read the records, and reaches the error boundary.
    void attemptAsync(() => preloadRecords(diary, types, undefined, {})).then(() => {
      for (const type of types) getPreloadedTypes(diary).add(type);
      setIsFinished(true);
    });
  }, [diary, types, isFinished]);

  if (isFinished) return children;
  return <Banner tone="neutral" icon="time" message={getText('triggers.loading')} />;
}
