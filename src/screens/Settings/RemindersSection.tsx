import { PickerButton } from '~/components/forms/PickerButton';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { SwitchRow } from '~/components/SwitchRow';
import { requestReminderPermission } from '~/features/reminders/reconcileReminders';
import { findReminderProblem } from '~/features/reminders/reminderProblem';
import { ReminderProblemBanner } from '~/features/reminders/ReminderProblemBanner';
import {
  reminderSettingsValue,
  updateReminderSettings,
  type ReminderSettings,
} from '~/features/reminders/reminderSettings';
import { useNotifierStatus } from '~/features/reminders/useNotifierStatus';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useDeviceValue } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

export function RemindersSection() {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const runSave = useSaveAction();
  const settings = useDeviceValue(reminderSettingsValue);
  const problem = findReminderProblem(useNotifierStatus());
  const isDenied = problem === 'denied';
  const areDoseRemindersOn = settings.areDoseRemindersOn && !isDenied;
  const isEveningReminderOn = settings.isEveningReminderOn && !isDenied;

  function saveSettings(changes: Partial<ReminderSettings>) {
    const isSaved = runSave(({ diary }) => updateReminderSettings(diary, changes));
    const isTurnedOn = changes.areDoseRemindersOn || changes.isEveningReminderOn;
    if (isSaved && isTurnedOn) void requestReminderPermission(runtime, formatter);
  }

  return (
    <>
      <SectionHeader title={getText('reminders.settings.title')} />
      {problem && (isDenied || areDoseRemindersOn || isEveningReminderOn) && (
        <ReminderProblemBanner problem={problem} />
      )}
      <ListGroup>
        <SwitchRow
          icon="notifications"
          title={getText('reminders.settings.doses')}
          subtitle={getText('reminders.settings.dosesNote')}
          value={areDoseRemindersOn}
          isDisabled={isDenied}
          onChange={(isOn) => saveSettings({ areDoseRemindersOn: isOn })}
        />
        {areDoseRemindersOn && (
          <SwitchRow
            icon="eye"
            title={getText('reminders.settings.showName')}
            subtitle={getText('reminders.settings.showNameNote')}
            value={settings.isMedicationNameShown}
            onChange={(isShown) => saveSettings({ isMedicationNameShown: isShown })}
          />
        )}
        <SwitchRow
          icon="moon"
          title={getText('reminders.settings.evening')}
          subtitle={getText('reminders.settings.eveningNote')}
          value={isEveningReminderOn}
          isDisabled={isDenied}
          onChange={(isOn) => saveSettings({ isEveningReminderOn: isOn })}
        />
        {isEveningReminderOn && (
          <ListRow
            icon="time"
            title={getText('reminders.settings.eveningTime')}
            accessory={
              <PickerButton
                label={getText('reminders.settings.eveningTime')}
                mode="time"
                value={{ date: currentDate, time: settings.eveningTime }}
                onChange={({ time }) => saveSettings({ eveningTime: time })}
              />
            }
          />
        )}
      </ListGroup>
    </>
  );
}
