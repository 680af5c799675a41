import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { attemptAsync } from 'es-toolkit/util';

import type { Formatter } from '~/i18n/createFormatter';
import type { Reminder } from '~/services/notifier/Notifier';
import type { Runtime } from '~/state/runtime';

import { getNotifierStatusStore } from './notifierStatus';
import { planReminders } from './reminderPlan';

/** Returns whether every call succeeded. One failure does not stop the other calls. */
async function settleCalls(calls: Promise<void>[]): Promise<boolean> {
  const results = await Promise.allSettled(calls);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Returns whether the system accepted the whole `plan`. */
async function applyPlan(runtime: Runtime, plan: readonly Reminder[]): Promise<boolean> {
  const { notifier } = runtime.services;
  const [permission, canScheduleExactAlarms, scheduledIds] = await Promise.all([
    notifier.getPermission(),
    notifier.canScheduleExactAlarms(),
    notifier.listReminderIds(),
  ]);
  getNotifierStatusStore(runtime).setState({ permission, canScheduleExactAlarms });

  const plannedIds = plan.map(({ id }) => id);
  const isCancelled = await settleCalls(
    difference(scheduledIds, plannedIds).map((id) => notifier.cancelReminder(id)),
  );
  // Unchanged reminders are scheduled again, because Android fixes the next alarm in the old zone.
  const remindersToSchedule = permission === 'granted' ? plan : [];
  const isScheduled = await settleCalls(
    remindersToSchedule.map((reminder) => notifier.scheduleReminder(reminder)),
  );
  return isCancelled && isScheduled;
}

/**
 * Makes the system's schedule match the diary, and records a failure in the notifier status. It
 * repeats if the diary changed meanwhile, so an overlapping call leaves no outdated reminder.
 */
export async function reconcileReminders(runtime: Runtime, formatter: Formatter): Promise<void> {
  const plan = planReminders(runtime.diary, formatter);
  const [, isApplied] = await attemptAsync(() => applyPlan(runtime, plan));
  getNotifierStatusStore(runtime).setState({ hasFailed: !isApplied });
  if (!isEqual(plan, planReminders(runtime.diary, formatter))) {
    await reconcileReminders(runtime, formatter);
  }
}

/** Shows the system's prompt if the user has not answered it yet, then schedules the reminders. */
export async function requestReminderPermission(
  runtime: Runtime,
  formatter: Formatter,
): Promise<void> {
  // After a failed request, reconciliation reports the permission that is still missing.
  await attemptAsync(() => runtime.services.notifier.requestPermission());
  await reconcileReminders(runtime, formatter);
}
