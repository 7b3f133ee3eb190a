import type { RecordByKind, RecordKind } from '@locumfolio/domain';
import type { Conflict } from '../conflicts/conflict';
import type { SyncCursor } from '../remoteStore';
import { RECORD_KINDS } from '../syncedRecords';

/** Marks a record that the server does not have in its local form. Its `id` is the record's key. */
export interface OutboxEntry<Kind extends RecordKind = RecordKind> {
  id: string;
  kind: Kind;
  recordId: string;
  /** The server's version as of the cursor, or null when the server has none. */
  base: RecordByKind[Kind] | null;
  /** Versions pushed without a response, any of which the server may have stored. */
  sentVersions: RecordByKind[Kind][];
  /** The user actions that changed the record. Records that share one are pushed together. */
  actionIds: number[];
  isRefused: boolean;
}

export const METADATA_ID = 'sync';

export interface SyncMetadata {
  id: typeof METADATA_ID;
  schemaVersion: number;
  /** Null until the first pull completes. */
  cursor: SyncCursor | null;
  lastActionId: number;
  lastSyncedAt: number | null;
}

export interface RowByTable extends RecordByKind {
  outbox: OutboxEntry;
  conflicts: Conflict;
  deviceValues: { id: string; value: unknown };
  metadata: SyncMetadata;
}

export type TableName = keyof RowByTable;

export const TABLE_NAMES = [...RECORD_KINDS, 'outbox', 'conflicts', 'deviceValues', 'metadata'] as const;

/** Rows are JSON values, identified within their table by `id`. A missing table is an empty one. */
export type LocalRows = { [Table in TableName]?: RowByTable[Table][] };

/** No row is both put and removed. */
export interface LocalWrite {
  put?: LocalRows;
  remove?: { [Table in TableName]?: string[] };
}

/** Coordinates the browser tabs that have one store open. */
export interface StoreSharing {
  /** Runs `task` while no other tab holds the lock `lockName`. */
  runExclusive<Value>(lockName: 'write' | 'sync', task: () => Promise<Value>): Promise<Value>;
  /**
   * Returns the writes that other tabs made since this tab last read or wrote, in order, or null when some are
   * unknown and the caller must use `readAll`. Call it under the `write` lock.
   */
  takeExternalWrites(): Promise<LocalWrite[] | null>;
  /** Sets the function that is called after another tab writes. */
  setExternalWriteListener(listener: () => void): void;
}

/** One account's durable rows on one device. The engine never makes two calls at once. */
export interface LocalStore {
  readAll(): Promise<LocalRows>;
  /** Stores all of `write` or, if it rejects, none of it. */
  writeRows(write: LocalWrite): Promise<void>;
  /** With `erase`, deletes the database too. */
  close(options?: { erase: boolean }): Promise<void>;
  /** Absent where only one engine can have the store open. */
  sharing?: StoreSharing;
}
