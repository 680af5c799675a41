import { Banner } from '~/components/Banner';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';

import { reconcileReminders, requestReminderPermission } from './reconcileReminders';
import type { ReminderProblem } from './reminderProblem';

/** States why reminders may not arrive, with the action that resolves it. */
export function ReminderProblemBanner({ problem }: { problem: ReminderProblem }) {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { linkSource, notifier } = runtime.services;
  const resolvers: Record<ReminderProblem, () => Promise<void>> = {
    denied: () => linkSource.openSystemSettings(),
    undetermined: () => requestReminderPermission(runtime, formatter),
    failed: () => reconcileReminders(runtime, formatter),
    inexact: () => notifier.openExactAlarmSettings(),
  };
  const resolveProblem = () =>
    resolvers[problem]().catch(() =>
      showNotice(runtime, { message: getText('reminders.settingsUnavailable') }),
    );
  return (
    <Banner
      tone={problem === 'undetermined' ? 'primary' : 'warning'}
      icon={problem === 'inexact' ? 'time' : 'notifications-off'}
      title={getText(`reminders.problems.${problem}.title`)}
      message={getText(`reminders.problems.${problem}.message`)}
      actions={[
        { label: getText(`reminders.problems.${problem}.action`), onPress: resolveProblem },
      ]}
    />
  );
}
