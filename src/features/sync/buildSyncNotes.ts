import { compact, partition } from 'es-toolkit/array';

import { SCHEMA_VERSION } from '~/domain/records/recordTypes';
import { getText } from '~/i18n/getText';

import type { SyncAccount } from './syncAccount';
import type { SyncFailure } from './syncStatus';
import type { SyncState } from './useSyncState';

export type SyncNoteAction = 'join' | 'startOver' | 'renew' | 'dismiss';

export interface SyncNote {
  title?: string;
  message: string;
  actions?: SyncNoteAction[];
}

const NOTE_ACTIONS = {
  accountDeleted: ['dismiss'],
  keyMissing: ['join'],
  expired: ['renew'],
  purchaseMoved: ['join'],
  deletionPending: [],
} satisfies Record<string, SyncNoteAction[]>;

function buildTitledNote(kind: keyof typeof NOTE_ACTIONS): SyncNote {
  return {
    title: getText(`sync.notes.${kind}Title`),
    message: getText(`sync.notes.${kind}`),
    actions: NOTE_ACTIONS[kind],
  };
}

function buildNotesWhenOn(account: SyncAccount, failure: SyncFailure | null): SyncNote[] {
  const { uploadRestriction, skippedDocuments } = account;
  const [newer, unreadable] = partition(
    skippedDocuments,
    ({ schemaVersion }) => schemaVersion > SCHEMA_VERSION,
  );
  const failureKind = failure === 'storage' || failure === 'unavailable' ? failure : 'refused';
  return compact([
    uploadRestriction && buildTitledNote(uploadRestriction),
    failure && !uploadRestriction && { message: getText(`sync.notes.${failureKind}`) },
    newer.length > 0 && { message: getText('sync.notes.newerEntries', { count: newer.length }) },
    unreadable.length > 0 && {
      message: getText('sync.notes.unreadableEntries', { count: unreadable.length }),
    },
  ]);
}

/** Returns what the user must know about sync, most important first. */
export function buildSyncNotes(state: SyncState): SyncNote[] {
  const { account, failure, setupFailure, stopReason, isDeletionPending, isOnline } = state;
  if (account?.isEnabled) return buildNotesWhenOn(account, isOnline ? failure : null);
  return compact([
    setupFailure && {
      title: getText('sync.notes.setupFailedTitle'),
      message: getText(`sync.notes.setupFailures.${setupFailure}`),
      actions: setupFailure === 'purchaseInUse' ? ['join', 'startOver'] : [],
    },
    stopReason && buildTitledNote(stopReason),
    isDeletionPending && buildTitledNote('deletionPending'),
  ]);
}
