export type * from './conflicts/conflict';
export * from './conflicts/refusedImport';
export * from './conflicts/restoreConflict';
export * from './createSyncEngine';
export type * from './engineTypes';
export * from './local/localStore';
export * from './remoteStore';
export { attachKind, RECORD_KINDS, type KindedRecord } from './syncedRecords';
export { calculateRetryDelayMs } from './SyncScheduler';
