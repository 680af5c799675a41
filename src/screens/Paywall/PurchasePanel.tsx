import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Row } from '~/components/Row';
import {
  purchasePlan,
  restorePurchases,
  type BillingOutcome,
} from '~/features/entitlement/purchases';
import { useBillingAction } from '~/features/entitlement/useBillingAction';
import { useTier } from '~/features/entitlement/useTier';
import { getText } from '~/i18n/getText';

import { PlanOffer } from './PlanOffer';

const FAILED_OUTCOMES: BillingOutcome[] = ['purchaseFailed', 'restoreFailed', 'unsaved'];

export function PurchasePanel() {
  const navigation = useNavigation();
  const isPro = useTier() === 'pro';
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const { isBusy, runAction } = useBillingAction(setOutcome);
  return (
    <>
      {isPro ? (
        <>
          <Banner
            tone="success"
            title={getText('paywall.subscribed.title')}
            message={getText(
              outcome === 'purchased' ? 'paywall.outcomes.purchased' : 'paywall.subscribed.message',
            )}
          />
          <Button label={getText('common.continue')} onPress={navigation.goBack} />
        </>
      ) : (
        <>
          {outcome && !isBusy && (
            <Banner
              tone={FAILED_OUTCOMES.includes(outcome) ? 'warning' : 'primary'}
              message={getText(`paywall.outcomes.${outcome}`)}
            />
          )}
          <PlanOffer
            isBusy={isBusy}
            onPurchase={({ productId }) => runAction((runtime) => purchasePlan(runtime, productId))}
          />
        </>
      )}
      <Row isWrapping gap="xxs" style={styles.links}>
        {!isPro && (
          <Button
            tone="text"
            shape="compact"
            label={getText('paywall.restore')}
            isDisabled={isBusy}
            onPress={() => runAction(restorePurchases)}
            style={styles.link}
          />
        )}
        <Button
          tone="text"
          shape="compact"
          label={getText('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          tone="text"
          shape="compact"
          label={getText('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-evenly' },
  link: { flexShrink: 1 },
});
