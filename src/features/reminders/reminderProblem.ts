import type { NotifierStatus } from './notifierStatus';

export type ReminderProblem = 'denied' | 'undetermined' | 'failed' | 'inexact';

/** Returns the most serious reason why reminders may not arrive on time, or null without one. */
export function findReminderProblem(status: NotifierStatus): ReminderProblem | null {
  if (status.permission === 'denied' || status.permission === 'undetermined') {
    return status.permission;
  }
  if (status.hasFailed) return 'failed';
  return status.canScheduleExactAlarms ? null : 'inexact';
}
