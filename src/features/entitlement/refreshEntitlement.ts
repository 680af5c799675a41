import { attemptAsync } from 'es-toolkit/util';

import { getText } from '~/i18n/getText';
import { showNotice, type Runtime } from '~/state/runtime';

import { storeEntitlement } from './storeEntitlement';
import { billingEntitlementValue } from './tier';

/** Stores the store's answer. A failure keeps the previous entitlement. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const { diary, services } = runtime;
  const previousEntitlement = diary.getDeviceValue(billingEntitlementValue);
  const [, answer] = await attemptAsync(() => services.billingSource.getEntitlement());
  // A purchase that completed during the request is newer than this answer.
  const isStale = diary.getDeviceValue(billingEntitlementValue) !== previousEntitlement;
  if (!answer || isStale) return;
  try {
    storeEntitlement(runtime, billingEntitlementValue, answer);
  } catch {
    showNotice(runtime, { message: getText('paywall.outcomes.unsaved') });
  }
}
