import { useStore } from 'zustand';

import type { Formatter } from '~/i18n/createFormatter';
import type { Runtime } from '~/state/runtime';

import { useCurrentDate, useCurrentMinuteMs } from './useClockValue';
import { useFormatter } from './useFormatter';
import { useRuntime } from './useRuntime';

/** Calls `load` again after each change to the diary and each minute, so it must be cheap. */
export function useViewModel<T>(load: (runtime: Runtime, formatter: Formatter) => T): T {
  const runtime = useRuntime();
  useStore(runtime.diary.changes);
  useCurrentMinuteMs();
  // Travel can change the date within a minute.
  useCurrentDate();
  return load(runtime, useFormatter());
}
