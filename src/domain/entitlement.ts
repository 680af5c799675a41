import { z } from 'zod';

import { instantSchema, toEpochMs } from './instant';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  /** Null for an entitlement that does not expire. */
  expiresAt: instantSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, productId: null, expiresAt: null };

export type Tier = 'free' | 'pro';

export interface TierLimits {
  maxActiveMedications: number;
  maxQuestionsPerWeek: number;
  maxHealthHistoryDays: number;
  maxInsightsRangeDays: number;
  canViewTriggers: boolean;
  canExportPdf: boolean;
  canSync: boolean;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    maxActiveMedications: 2,
    maxQuestionsPerWeek: 3,
    maxHealthHistoryDays: 30,
    maxInsightsRangeDays: 90,
    canViewTriggers: false,
    canExportPdf: false,
    canSync: false,
  },
  pro: {
    maxActiveMedications: Infinity,
    maxQuestionsPerWeek: Infinity,
    maxHealthHistoryDays: Infinity,
    maxInsightsRangeDays: Infinity,
    canViewTriggers: true,
    canExportPdf: true,
    canSync: true,
  },
};

export function isEntitlementActive({ isPro, expiresAt }: Entitlement, nowMs: number): boolean {
  return isPro && (expiresAt === null || toEpochMs(expiresAt) > nowMs);
}

/**
 * Clears `isPro` of an answer that had already expired when it arrived. A stored `isPro` past its
 * `expiresAt` therefore means that no lapse is confirmed: the subscription may have renewed.
 */
export function confirmEntitlement(answer: Entitlement, nowMs: number): Entitlement {
  return { ...answer, isPro: isEntitlementActive(answer, nowMs) };
}
