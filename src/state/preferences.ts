import {
  DEFAULT_PREFERENCES,
  PREFERENCES_ID,
  type Preferences,
} from '~/domain/records/preferences';

import type { DiaryStore } from './diaryStore';

export function getPreferences(diary: DiaryStore): Preferences {
  return diary.getRecord('preferences', PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(diary: DiaryStore, changes: Partial<Preferences>): void {
  diary.saveRecord('preferences', { ...getPreferences(diary), ...changes });
}
