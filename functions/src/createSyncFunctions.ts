import { initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { deleteUserData } from './deleteUserData';
import { grantEntitlement } from './entitlement';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { createOwnerToken, storeSyncKey } from './syncKeys';

const OPTIONS = { maxInstances: 20 };
const DELETION_TIMEOUT_SECONDS = 540;

const purchaseInputSchema = z.object({
  receipt: z.string().min(1).max(100_000),
  shouldMove: z.boolean().default(false),
});

const secretInputSchema = z.object({ authSecret: z.string().regex(/^[0-9a-f]{64}$/) });

/** The error names the invalid fields and never their values, which are secrets. */
function parseInput<T>(schema: z.ZodType<T>, { data }: CallableRequest): T {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

function getCallerUid({ auth }: CallableRequest): string {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  return auth.uid;
}

/** Initializes the Admin SDK and returns the callable functions for an entry point to export. */
export function createSyncFunctions(receiptVerifier: ReceiptVerifier) {
  initializeApp();
  return {
    verifyPurchase: onCall(OPTIONS, async (request) => {
      const uid = getCallerUid(request);
      const { receipt, shouldMove } = parseInput(purchaseInputSchema, request);
      const purchase = await receiptVerifier.verifyReceipt(receipt);
      if (!purchase || purchase.expiresAtMs <= Date.now()) {
        throw new HttpsError('permission-denied', 'receipt is invalid or expired');
      }
      await grantEntitlement(uid, purchase, shouldMove);
    }),
    registerSyncKey: onCall(OPTIONS, async (request) => {
      await storeSyncKey(getCallerUid(request), parseInput(secretInputSchema, request).authSecret);
    }),
    createSyncToken: onCall(OPTIONS, async (request) => ({
      token: await createOwnerToken(parseInput(secretInputSchema, request).authSecret),
    })),
    deleteAccount: onCall({ ...OPTIONS, timeoutSeconds: DELETION_TIMEOUT_SECONDS }, (request) =>
      deleteUserData(getCallerUid(request)),
    ),
  };
}
