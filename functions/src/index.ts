import { createSyncFunctions } from './createSyncFunctions';
import type { ReceiptVerifier } from './ReceiptVerifier';

/** The project is connected to no app store, so no receipt can be confirmed. See docs/sync.md. */
const rejectingReceiptVerifier: ReceiptVerifier = { verifyReceipt: async () => null };

export const { verifyPurchase, registerSyncKey, createSyncToken, deleteAccount } =
  createSyncFunctions(rejectingReceiptVerifier);
