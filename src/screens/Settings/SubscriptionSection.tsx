import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { describeSubscription } from '~/features/entitlement/describeSubscription';
import { restorePurchases } from '~/features/entitlement/purchases';
import { useBillingAction } from '~/features/entitlement/useBillingAction';
import { useRuntime } from '~/hooks/useRuntime';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';
import { showNotice } from '~/state/runtime';

export function SubscriptionSection() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const statusText = useViewModel(describeSubscription);
  const { isBusy, runAction } = useBillingAction((outcome) =>
    showNotice(runtime, { message: getText(`paywall.outcomes.${outcome}`) }),
  );
  return (
    <>
      <SectionHeader title={getText('paywall.settingsTitle')} />
      <ListGroup>
        <ListRow
          icon="sunny"
          title={getText('paywall.title')}
          subtitle={statusText}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="refresh"
          title={getText('paywall.restore')}
          subtitle={isBusy ? getText('paywall.waiting') : undefined}
          onPress={() => runAction(restorePurchases)}
        />
        <ListRow
          icon="document-text"
          title={getText('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="shield-checkmark"
          title={getText('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </>
  );
}
