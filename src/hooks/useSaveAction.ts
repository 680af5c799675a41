import { useCallback } from 'react';

import { getText } from '~/i18n/getText';
import { showNotice, type Runtime } from '~/state/runtime';

import { useRuntime } from './useRuntime';

/** Returns a function that runs a write and reports its failure. It returns whether it succeeded. */
export function useSaveAction(): (write: (runtime: Runtime) => void) => boolean {
  const runtime = useRuntime();
  return useCallback(
    (write) => {
      try {
        write(runtime);
        return true;
      } catch {
        showNotice(runtime, { message: getText('common.saveFailed') });
        return false;
      }
    },
    [runtime],
  );
}
