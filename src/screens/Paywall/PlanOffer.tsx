import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { EqualRow } from '~/components/EqualRow';
import { usePlans } from '~/features/entitlement/usePlans';
import { getText } from '~/i18n/getText';
import type { Plan } from '~/services/billing/BillingSource';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';

import { PlanCard } from './PlanCard';

/** The height of the plan cards and the button, so that the links do not move when they load. */
const LOADING_HEIGHT = 168;

interface Props {
  isBusy: boolean;
  onPurchase: (plan: Plan) => void;
}

/** The store's plans with the purchase button, or the reason why there are none. */
export function PlanOffer({ isBusy, onPurchase }: Props) {
  const styles = useStyles();
  const { state, reloadPlans } = usePlans();
  const [selectedIndex, setSelectedIndex] = useState(0);

  if (state.status === 'loading') {
    return (
      <View aria-busy style={styles.loading}>
        <Caption>{getText('paywall.loading')}</Caption>
      </View>
    );
  }
  if (state.status === 'failed') {
    return (
      <Banner
        icon="cloud-offline"
        title={getText('paywall.loadFailed.title')}
        message={getText('paywall.loadFailed.message')}
        actions={[{ label: getText('common.tryAgain'), onPress: reloadPlans }]}
      />
    );
  }
  const selectedPlan = state.plans[selectedIndex];
  if (!selectedPlan) {
    return (
      <Banner
        tone="primary"
        title={getText('paywall.unavailable.title')}
        message={getText('paywall.unavailable.message')}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={getText('paywall.plans')}>
        <EqualRow gap="sm">
          {state.plans.map((plan, index) => (
            <PlanCard
              key={plan.productId}
              plan={plan}
              isSelected={plan === selectedPlan}
              isDisabled={isBusy}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </EqualRow>
      </View>
      <Button
        label={
          isBusy
            ? getText('paywall.waiting')
            : getText(`paywall.subscribe.${selectedPlan.period}`, { price: selectedPlan.priceText })
        }
        isDisabled={isBusy}
        onPress={() => onPurchase(selectedPlan)}
      />
      <Caption variant="footnote" align="center">
        {getText('paywall.renewal')}
      </Caption>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: LOADING_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: palette.surfaceVariant,
  },
}));
