import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useRuntime';
import type { Plan } from '~/services/billing/BillingSource';

type PlansState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; plans: Plan[] };

/** Loads the plans on mount, and again after `reloadPlans`. */
export function usePlans() {
  const { billingSource } = useServices();
  const [state, setState] = useState<PlansState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billingSource.listPlans().then(
      (plans) => setState({ status: 'loaded', plans }),
      () => setState({ status: 'failed' }),
    );
  }, [billingSource, isLoading]);

  return { state, reloadPlans: () => setState({ status: 'loading' }) };
}
