import type { CalendarDate } from '~/domain/calendarDate';
import {
  analyzeTriggers,
  loadTriggerRecords,
  type TriggerAnalysis,
} from '~/features/triggers/analyzeTriggers';
import { getCurrentDate } from '~/services/clock/Clock';
import type { TaskOptions } from '~/state/batchRunner';
import { preloadRecords } from '~/state/readRecords';
import type { Runtime } from '~/state/runtime';

/** Analyzes the diary from its start through `lastDate`, loading it without blocking the UI. */
export async function loadTriggerAnalysis(
  { diary, services }: Runtime,
  lastDate: CalendarDate,
  options: TaskOptions,
): Promise<TriggerAnalysis> {
  await preloadRecords(diary, ['dailyLogs', 'earChecks', 'weatherSamples'], undefined, options);
  return analyzeTriggers(loadTriggerRecords(diary), getCurrentDate(services.clock), lastDate);
}
