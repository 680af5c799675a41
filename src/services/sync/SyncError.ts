export type SyncErrorCode =
  /** No answer, or a fault of the server. A timed-out write may still be applied. */
  | 'unavailable'
  | 'refused'
  /** No account has the sync key. */
  | 'unknownKey'
  /** The purchase entitles another account. */
  | 'purchaseInUse';

export class SyncError extends Error {
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, cause?: unknown) {
    super(`Sync request failed with code ${code}`, { cause });
    this.code = code;
  }
}

export function hasSyncErrorCode(error: unknown, ...codes: SyncErrorCode[]): error is SyncError {
  return error instanceof SyncError && codes.includes(error.code);
}
