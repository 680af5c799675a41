import { attemptAsync } from 'es-toolkit/util';

import type { Runtime } from '~/state/runtime';

import { billingEntitlementValue } from './tier';

/** Stores the store's answer. A failure keeps the previous entitlement. */
export async function refreshEntitlement({ diary, services }: Runtime): Promise<void> {
  await attemptAsync(async () => {
    diary.setDeviceValue(billingEntitlementValue, await services.billingSource.getEntitlement());
  });
}
