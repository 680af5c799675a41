import { Banner } from '~/components/Banner';
import { countActiveReminders } from '~/domain/medications';
import { findReminderProblem } from '~/features/reminders/reminderProblem';
import { ReminderProblemBanner } from '~/features/reminders/ReminderProblemBanner';
import {
  reminderSettingsValue,
  updateReminderSettings,
} from '~/features/reminders/reminderSettings';
import { useNotifierStatus } from '~/features/reminders/useNotifierStatus';
import { useDeviceValue, useRecords } from '~/hooks/useDiary';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

/** Appears when a medication has reminder times, but its reminders may not arrive. */
export function ReminderStatusBanner() {
  const runSave = useSaveAction();
  const hasReminders = countActiveReminders(useRecords('medications')) > 0;
  const { areDoseRemindersOn } = useDeviceValue(reminderSettingsValue);
  const problem = findReminderProblem(useNotifierStatus());
  if (!hasReminders) return null;
  if (areDoseRemindersOn) return problem && <ReminderProblemBanner problem={problem} />;
  return (
    <Banner
      tone="neutral"
      icon="notifications-off"
      message={getText('reminders.turnedOff.message')}
      actions={[
        {
          label: getText('reminders.turnedOff.action'),
          onPress: () =>
            runSave(({ diary }) => updateReminderSettings(diary, { areDoseRemindersOn: true })),
        },
      ]}
    />
  );
}
