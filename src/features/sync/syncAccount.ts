import { z } from 'zod';

import { FREE_ENTITLEMENT } from '~/domain/entitlement';
import { RECORD_TYPES } from '~/domain/records/recordTypes';
import { serverEntitlementValue } from '~/features/entitlement/tier';
import { defineDeviceValue } from '~/state/deviceValue';
import type { DiaryStore } from '~/state/diaryStore';

const recordTypeSchema = z.enum(RECORD_TYPES);

const syncAccountSchema = z.object({
  isEnabled: z.boolean(),
  /** Whether the records that predate the account have been queued. */
  isQueueBuilt: z.boolean(),
  isFirstPullDone: z.boolean(),
  /** For each type, the server time before which every document has been pulled. */
  cursors: z.partialRecord(recordTypeSchema, z.int()),
  /** Documents that were pulled and could not be read. */
  skippedDocuments: z.array(
    z.object({ type: recordTypeSchema, documentId: z.string(), schemaVersion: z.int() }),
  ),
  /** Why the server accepts no upload. */
  uploadRestriction: z.enum(['expired', 'purchaseMoved']).nullable(),
  lastSyncedAtMs: z.int().nullable(),
});

/** This device's progress in syncing with one account. */
export type SyncAccount = z.infer<typeof syncAccountSchema>;

export const NEW_SYNC_ACCOUNT: SyncAccount = {
  isEnabled: true,
  isQueueBuilt: false,
  isFirstPullDone: false,
  cursors: {},
  skippedDocuments: [],
  uploadRestriction: null,
  lastSyncedAtMs: null,
};

/** Null on a device that is linked to no account. */
export const syncAccountValue = defineDeviceValue(
  'syncAccount',
  syncAccountSchema.nullable(),
  null,
);

const stopReasonSchema = z.enum(['accountDeleted', 'keyMissing']);

export type StopReason = z.infer<typeof stopReasonSchema>;

/** Why sync turned itself off. Null once the user has dismissed the note. */
export const stopReasonValue = defineDeviceValue(
  'syncStopReason',
  stopReasonSchema.nullable(),
  null,
);

export function isSyncEnabled(diary: DiaryStore): boolean {
  return diary.getDeviceValue(syncAccountValue)?.isEnabled ?? false;
}

export function getSyncAccount(diary: DiaryStore): SyncAccount {
  const account = diary.getDeviceValue(syncAccountValue);
  if (!account) throw new Error('syncAccount is null: the device is linked to no account');
  return account;
}

export function updateSyncAccount(diary: DiaryStore, changes: Partial<SyncAccount>): void {
  diary.setDeviceValue(syncAccountValue, { ...getSyncAccount(diary), ...changes });
}

/** Forgets the account and its entitlement, and keeps the records. */
export function unlinkAccount(diary: DiaryStore): void {
  if (diary.getDeviceValue(syncAccountValue) === null) return;
  diary.setDeviceValue(serverEntitlementValue, FREE_ENTITLEMENT);
  diary.setDeviceValue(syncAccountValue, null);
  diary.syncQueue.setEnabled(false);
}
