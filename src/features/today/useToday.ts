import { useStore } from 'zustand';

import { useCurrentDate, useCurrentMinuteMs } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';

import { loadToday, type TodayModel } from './loadToday';

/** Reloads after each change to the diary, each minute, and when travel changes the date. */
export function useToday(): TodayModel {
  const runtime = useRuntime();
  useStore(runtime.diary.changes);
  useCurrentMinuteMs();
  useCurrentDate();
  return loadToday(runtime, useFormatter());
}
