import { createSyncFunctions } from '../../functions/src/createSyncFunctions';
import { parseFakeReceipt } from './parseFakeReceipt';

export const { verifyPurchase, registerSyncKey, createSyncToken, deleteAccount } =
  createSyncFunctions({ verifyReceipt: async (receipt) => parseFakeReceipt(receipt, Date.now()) });
