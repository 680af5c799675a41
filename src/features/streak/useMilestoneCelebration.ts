import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { listDueMilestones } from '~/domain/streak';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getCurrentInstant } from '~/services/clock/Clock';
import { getPreferences } from '~/state/preferences';

import type { Streak } from './buildStreak';

/** While its screen is focused, records each due milestone and celebrates the highest. */
export function useMilestoneCelebration(streak: Streak): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runSave = useSaveAction();
  const streakDays = streak.status === 'running' ? streak.days : undefined;
  const sinceDate = streak.status === 'running' ? streak.sinceDate : undefined;

  useEffect(() => {
    if (!isFocused || streakDays === undefined || sinceDate === undefined) return;
    runSave(({ diary, services }) => {
      const dueMilestones = listDueMilestones(streakDays, diary.listRecords('milestones'));
      const reachedAt = getCurrentInstant(services.clock);
      for (const days of dueMilestones) {
        diary.saveRecord('milestones', { id: String(days), days, reachedAt });
      }
      const milestoneDays = dueMilestones.at(-1);
      if (milestoneDays && !getPreferences(diary).isStreakHidden) {
        navigation.navigate('Milestone', { milestoneDays, streakDays, sinceDate });
      }
    });
  }, [isFocused, navigation, runSave, sinceDate, streakDays]);
}
