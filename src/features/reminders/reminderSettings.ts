import { z } from 'zod';

import { timeOfDaySchema } from '~/domain/instant';
import { defineDeviceValue } from '~/state/deviceValue';
import type { DiaryStore } from '~/state/diaryStore';

const reminderSettingsSchema = z.object({
  areDoseRemindersOn: z.boolean(),
  isMedicationNameShown: z.boolean(),
  isEveningReminderOn: z.boolean(),
  eveningTime: timeOfDaySchema,
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const reminderSettingsValue = defineDeviceValue('reminderSettings', reminderSettingsSchema, {
  areDoseRemindersOn: true,
  isMedicationNameShown: false,
  isEveningReminderOn: false,
  eveningTime: '20:30',
});

export function updateReminderSettings(
  diary: DiaryStore,
  changes: Partial<ReminderSettings>,
): void {
  diary.setDeviceValue(reminderSettingsValue, {
    ...diary.getDeviceValue(reminderSettingsValue),
    ...changes,
  });
}
