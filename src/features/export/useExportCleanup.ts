import { attempt } from 'es-toolkit/util';
import { useEffect } from 'react';

import { useServices } from '~/hooks/useRuntime';

/**
 * Removes the previous launch's exported files. They cannot be removed when the share sheet closes,
 * since the receiving app may still be reading them. A failure is retried at the next launch.
 */
export function useExportCleanup(): void {
  const { fileService } = useServices();
  useEffect(() => {
    attempt(() => fileService.deleteExportedFiles());
  }, [fileService]);
}
