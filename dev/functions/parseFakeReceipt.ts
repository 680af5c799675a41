import type { VerifiedPurchase } from '../../functions/src/ReceiptVerifier';

const MS_PER_DAY = 86_400_000;

/**
 * Accepts `fake-receipt:<purchaseId>:<productId>`. The purchase lasts a year when `productId` ends
 * in `yearly`, has already ended when it ends in `expired`, and otherwise lasts a month.
 */
export function parseFakeReceipt(receipt: string, nowMs: number): VerifiedPurchase | null {
  const [prefix, purchaseId, productId] = receipt.split(':');
  if (prefix !== 'fake-receipt' || !purchaseId || !productId) return null;
  const dayCount = productId.endsWith('yearly') ? 366 : productId.endsWith('expired') ? -1 : 31;
  return { purchaseId, productId, expiresAtMs: nowMs + dayCount * MS_PER_DAY };
}
