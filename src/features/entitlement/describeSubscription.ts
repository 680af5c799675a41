import { createInstant, getInstantDate, toEpochMs } from '~/domain/instant';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';
import type { Runtime } from '~/state/runtime';

import { getConfirmedTier, getTier, listEntitlements } from './tier';

export function describeSubscription(runtime: Runtime, formatter: Formatter): string {
  const { diary, services } = runtime;
  if (getConfirmedTier(diary) === 'free') return getText('paywall.status.free');
  if (getTier(runtime) === 'free') return getText('paywall.status.unconfirmed');
  const expiryMs = Math.max(
    ...listEntitlements(diary)
      .filter(({ isPro }) => isPro)
      .map(({ expiresAt }) => (expiresAt === null ? Infinity : toEpochMs(expiresAt))),
  );
  if (expiryMs === Infinity) return getText('paywall.status.active');
  const expiryDate = getInstantDate(createInstant(expiryMs, services.clock));
  return getText('paywall.status.activeUntil', {
    date: formatter.formatDate(expiryDate, 'shortWithYear'),
  });
}
