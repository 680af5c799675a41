import { MS_PER_DAY } from '~/domain/calendarDate';
import { FREE_ENTITLEMENT, type Entitlement } from '~/domain/entitlement';
import { describeSubscription } from '~/features/entitlement/describeSubscription';
import { purchasePlan, restorePurchases } from '~/features/entitlement/purchases';
import { refreshEntitlement } from '~/features/entitlement/refreshEntitlement';
import { getTier, serverEntitlementValue } from '~/features/entitlement/tier';
import { createFormatter } from '~/i18n/createFormatter';
import { unavailableBillingSource } from '~/services/billing/unavailableBillingSource';
import { createRuntime } from '~/state/runtime';

import { GB_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestDevice, createTestRuntime } from '../../support/createTestDevice';

const MONTHLY_PRODUCT_ID = 'stillpoint.pro.monthly';

async function createSubscribedRuntime() {
  const runtime = createTestRuntime();
  await purchasePlan(runtime, MONTHLY_PRODUCT_ID);
  return runtime;
}

describe('getTier', () => {
  it.each([
    [30 * MS_PER_DAY - 1, 'pro'],
    [30 * MS_PER_DAY, 'free'],
  ])('%i ms after a 30-day purchase is %s', async (elapsedMs, expectedTier) => {
    const runtime = await createSubscribedRuntime();

    runtime.services.clock.advanceBy(elapsedMs);

    expect(getTier(runtime)).toBe(expectedTier);
  });

  it('is pro with only the server’s entitlement', () => {
    const runtime = createTestRuntime();

    runtime.diary.setDeviceValue(serverEntitlementValue, { ...FREE_ENTITLEMENT, isPro: true });

    expect(getTier(runtime)).toBe('pro');
  });
});

describe('purchasePlan', () => {
  it.each([
    ['purchase-cancelled', 'cancelled'],
    ['purchase-pending', 'pending'],
    ['purchase-failed', 'purchaseFailed'],
  ])('writes nothing after %s', async (flag, expectedOutcome) => {
    const runtime = createTestRuntime({ flags: [flag] });

    expect(await purchasePlan(runtime, MONTHLY_PRODUCT_ID)).toBe(expectedOutcome);
    expect(runtime.diary.changes.getState().revision).toBe(0);
  });

  it('reports a purchase that could not be stored', async () => {
    const runtime = createTestRuntime();
    runtime.services.storage.failWritesAfter(0);

    expect(await purchasePlan(runtime, MONTHLY_PRODUCT_ID)).toBe('unsaved');
  });
});

describe('restorePurchases', () => {
  it('finds nothing in an expired subscription', async () => {
    const runtime = await createSubscribedRuntime();
    runtime.services.clock.advanceBy(31 * MS_PER_DAY);

    expect(await restorePurchases(runtime)).toBe('nothingToRestore');
  });

  it('keeps the entitlement when the store is unreachable', async () => {
    const runtime = createTestRuntime({ tier: 'pro', flags: ['store-unreachable'] });

    expect(await restorePurchases(runtime)).toBe('restoreFailed');
    expect(getTier(runtime)).toBe('pro');
  });
});

describe('refreshEntitlement', () => {
  it('discards an answer that is older than a purchase', async () => {
    const runtime = createTestRuntime();
    let resolveAnswer!: (entitlement: Entitlement) => void;
    jest
      .spyOn(runtime.services.billingSource, 'getEntitlement')
      .mockReturnValue(new Promise((resolve) => (resolveAnswer = resolve)));
    const refresh = refreshEntitlement(runtime);
    await purchasePlan(runtime, MONTHLY_PRODUCT_ID);

    resolveAnswer(FREE_ENTITLEMENT);
    await refresh;

    expect(getTier(runtime)).toBe('pro');
  });

  it('reports a failed write', async () => {
    const runtime = createTestRuntime({ tier: 'pro' });
    runtime.services.billingSource.setEntitlement(FREE_ENTITLEMENT);
    runtime.services.storage.failWritesAfter(0);

    await refreshEntitlement(runtime);

    expect(runtime.notices.getState().notice?.message).toContain('wasn’t saved');
  });
});

describe('describeSubscription', () => {
  it.each([
    [0, 'Active until 16 Apr 2027'],
    [31, 'Renewal not confirmed yet. Reminders continue.'],
  ])('%i days after a 30-day purchase reads "%s"', async (dayCount, expectedText) => {
    const runtime = await createSubscribedRuntime();
    runtime.services.clock.advanceBy(dayCount * MS_PER_DAY);

    expect(describeSubscription(runtime, createFormatter(GB_LOCALE))).toBe(expectedText);
  });
});

describe('unavailableBillingSource', () => {
  it('offers no plans', async () => {
    expect(await unavailableBillingSource.listPlans()).toEqual([]);
  });

  it('grants nothing on a purchase, a restore or a refresh', async () => {
    const runtime = createRuntime({
      ...createTestDevice(),
      billingSource: unavailableBillingSource,
    });

    await purchasePlan(runtime, MONTHLY_PRODUCT_ID);
    await restorePurchases(runtime);
    await refreshEntitlement(runtime);

    expect(getTier(runtime)).toBe('free');
  });
});
