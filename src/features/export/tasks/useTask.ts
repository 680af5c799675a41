import { useEffect, useRef, useState } from 'react';

import { getText } from '~/i18n/getText';
import type { TaskOptions } from '~/state/batchRunner';

import { TaskError } from './TaskError';

export type TaskState<Name> =
  | { status: 'idle'; name?: undefined }
  | { status: 'running'; name: Name; fraction: number }
  | { status: 'failed'; name: Name; message: string };

/**
 * Runs one cancellable task at a time. Unmounting cancels it, so that it writes nothing after the
 * user has left the screen, for example to delete all data.
 */
export function useTask<Name extends string>() {
  const [state, setState] = useState<TaskState<Name>>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(name: Name, task: (options: TaskOptions) => Promise<void>) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function updateState(nextState: TaskState<Name>) {
      if (!signal.aborted) setState(nextState);
    }
    const onProgress = (fraction: number) => updateState({ status: 'running', name, fraction });

    onProgress(0);
    try {
      await task({ signal, onProgress });
      updateState({ status: 'idle' });
    } catch (error) {
      const message =
        error instanceof TaskError ? error.userMessage : getText('exporting.errors.unexpected');
      updateState({ status: 'failed', name, message });
    }
  }

  /** Cancels a running task, or clears a failure. */
  function resetTask() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, runTask, resetTask };
}
