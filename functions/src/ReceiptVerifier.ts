export interface VerifiedPurchase {
  /** Identifies the subscription. It must stay the same across renewals. */
  purchaseId: string;
  productId: string;
  expiresAtMs: number;
}

export interface ReceiptVerifier {
  /** Returns null for a receipt that the store does not confirm, and rejects when it is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
