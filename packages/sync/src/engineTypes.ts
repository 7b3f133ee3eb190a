import type { AccountData, ActionResult } from '@locumfolio/domain';
import type { Conflict } from './conflicts/conflict';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export type SyncPhase =
  /** No attempt has finished since the engine started, so no offline banner is due yet. */
  | 'connecting'
  | 'syncing'
  | 'idle'
  /** The last attempt failed or timed out; a retry is scheduled. */
  | 'offline'
  /** The last attempt could not be stored on this device; a retry is scheduled. */
  | 'failed'
  /** The server no longer accepts the auth session. Local records are kept. */
  | 'unauthenticated'
  | 'updateRequired'
  | 'accountDeleted';

export interface SyncStatus {
  phase: SyncPhase;
  lastSyncedAt: number | null;
  /** The number of records in the outbox. */
  pendingCount: number;
  /** The number of records received so far by the pull in progress. */
  pulledCount: number;
}

export interface EngineSnapshot {
  /** Null on a new device until its first pull completes. */
  data: AccountData | null;
  status: SyncStatus;
  /** Ids of the records in refused pushes. */
  flaggedIds: ReadonlySet<string>;
  /** What merges on this device discarded or altered, newest first. */
  conflicts: readonly Conflict[];
  /** JSON values that stay on this device, such as remembered statement layouts. */
  deviceValues: Readonly<Record<string, unknown>>;
}

/** Owns one account's records on one device. A snapshot's parts keep their identity until they change. */
export interface SyncEngine {
  getSnapshot(): EngineSnapshot;
  subscribe(listener: () => void): () => void;
  /**
   * Runs `computeChanges` on the latest records, writes its changes and their outbox entries in one local
   * transaction, then publishes them. A failed write resolves with a `storageFailed` error.
   */
  commitAction<Value>(computeChanges: (data: AccountData) => ActionResult<Value>): Promise<ActionResult<Value>>;
  dismissConflicts(conflictIds: readonly string[]): Promise<ActionResult>;
  /** Stores `value` under `key` in `deviceValues`. */
  setDeviceValue(key: string, value: unknown): Promise<void>;
  /** Pulls and pushes once, refused records included. Never rejects: the outcome is in `status`. */
  syncNow(): Promise<void>;
  /** Starts or stops polling, retries and the sync after each edit. The app polls only in the foreground. */
  setPolling(isPolling: boolean): void;
  /** Stops all work and closes the local store. With `erase`, deletes the local store too. */
  close(options?: { erase: boolean }): Promise<void>;
}
