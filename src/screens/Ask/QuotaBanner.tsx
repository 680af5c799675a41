import { useNavigation } from '@react-navigation/native';

import { Banner } from '~/components/Banner';
import type { QuestionQuota } from '~/features/ask/questionQuota';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

/** Replaces the suggestions once the week's free questions are used. */
export function QuotaBanner({ quota }: { quota: QuestionQuota }) {
  const { navigate } = useNavigation();
  const { formatDate } = useFormatter();
  return (
    <Banner
      tone="primary"
      icon="lock-closed"
      title={getText('ask.quota.usedUp', { ...quota })}
      message={getText('ask.quota.renewal', { date: formatDate(quota.renewalDate, 'full') })}
      actions={[{ label: getText('common.seePro'), onPress: () => navigate('Paywall') }]}
    />
  );
}
