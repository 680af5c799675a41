import { z } from 'zod';

import { SyncError, type SyncErrorCode } from '../SyncError';

/** A proxy's HTTP 404 also has the code `not-found`, so only the function's own reason counts. */
const reasonSchema = z.object({
  details: z.object({ reason: z.enum(['unknownKey', 'purchaseInUse']) }),
});

const refusalSchema = z.object({
  code: z.enum([
    'permission-denied',
    'unauthenticated',
    'functions/already-exists',
    'functions/failed-precondition',
    'functions/invalid-argument',
    'functions/permission-denied',
    'functions/unauthenticated',
    'auth/admin-restricted-operation',
    'auth/operation-not-allowed',
    'auth/too-many-requests',
    'auth/user-disabled',
  ]),
});

function getSyncErrorCode(error: unknown): SyncErrorCode {
  const reason = reasonSchema.safeParse(error).data?.details.reason;
  return reason ?? (refusalSchema.safeParse(error).success ? 'refused' : 'unavailable');
}

/** Returns `sendRequest` with each Firebase error converted to a `SyncError`. */
export function withSyncErrors<Arguments extends unknown[], Result>(
  sendRequest: (...requestArguments: Arguments) => Promise<Result>,
) {
  return async (...requestArguments: Arguments): Promise<Result> => {
    try {
      return await sendRequest(...requestArguments);
    } catch (error) {
      throw new SyncError(getSyncErrorCode(error), error);
    }
  };
}
