import { parseFakeReceipt } from './parseFakeReceipt';
import { createSyncFunctions } from '../../functions/src/createSyncFunctions';

export const { verifyPurchase, registerSyncKey, createSyncToken, deleteAccount } =
  createSyncFunctions({ verifyReceipt: async (receipt) => parseFakeReceipt(receipt, Date.now()) });
