import { TIER_LIMITS } from '~/domain/entitlement';
import { partitionByReminderLimit } from '~/domain/medications';
import { getConfirmedTier } from '~/features/entitlement/tier';
import type { Formatter } from '~/i18n/createFormatter';
import { getText, joinParts } from '~/i18n/getText';
import type { Reminder } from '~/services/notifier/Notifier';
import type { DiaryStore } from '~/state/diaryStore';

import { reminderSettingsValue } from './reminderSettings';

export const EVENING_REMINDER_ID = 'eveningReminder';

/** Uses the confirmed tier, so that a billing error or a lost connection pauses no reminder. */
export function partitionMedicationsByTier(diary: DiaryStore) {
  const { maxActiveMedications } = TIER_LIMITS[getConfirmedTier(diary)];
  return partitionByReminderLimit(diary.listRecords('medications'), maxActiveMedications);
}

function planDoseReminders(diary: DiaryStore, formatter: Formatter): Reminder[] {
  const { areDoseRemindersOn, isMedicationNameShown } = diary.getDeviceValue(reminderSettingsValue);
  if (!areDoseRemindersOn) return [];
  return partitionMedicationsByTier(diary).withinLimit.flatMap(({ name, dose, reminders }) =>
    reminders.map(({ id, time }) => ({
      id,
      kind: 'dose',
      time,
      title: getText('reminders.dose.title', { time: formatter.formatTime(time) }),
      body: isMedicationNameShown ? joinParts(name, dose) : getText('reminders.dose.body'),
    })),
  );
}

function planEveningReminders(diary: DiaryStore): Reminder[] {
  const { isEveningReminderOn, eveningTime } = diary.getDeviceValue(reminderSettingsValue);
  if (!isEveningReminderOn) return [];
  return [
    {
      id: EVENING_REMINDER_ID,
      kind: 'dailyLog',
      time: eveningTime,
      title: getText('reminders.evening.title'),
      body: getText('reminders.evening.body'),
    },
  ];
}

/** Returns every reminder that this device should have scheduled. */
export function planReminders(diary: DiaryStore, formatter: Formatter): Reminder[] {
  return [...planDoseReminders(diary, formatter), ...planEveningReminders(diary)];
}
