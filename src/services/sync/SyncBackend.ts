export type SyncBackend = object;
