import { useNavigation } from '@react-navigation/native';

import { Banner } from '~/components/Banner';
import { TIER_LIMITS } from '~/domain/entitlement';
import { useDiarySelector } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { partitionMedicationsByTier } from './reminderPlan';

/** Names the medications that the free tier leaves without reminders. */
export function PausedRemindersBanner() {
  const navigation = useNavigation();
  const names = useDiarySelector((diary) =>
    partitionMedicationsByTier(diary)
      .overLimit.map(({ name }) => name)
      .join(', '),
  );
  if (!names) return null;
  return (
    <Banner
      icon="notifications-off"
      title={getText('reminders.paused.title', { names })}
      message={getText('reminders.paused.message', { max: TIER_LIMITS.free.maxActiveMedications })}
      actions={[{ label: getText('common.seePro'), onPress: () => navigation.navigate('Paywall') }]}
    />
  );
}
