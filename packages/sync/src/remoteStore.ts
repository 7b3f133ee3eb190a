import type { RecordKind } from '@locumfolio/domain';
import * as z from 'zod';
import type { KindedRecord } from './syncedRecords';

export const MAX_RECORDS_PER_PUSH = 400;

/** The document `users/{uid}/sync/head`. Not strict, so that a newer schema can still be recognised. */
export const syncHeadSchema = z.object({
  revision: z.int(),
  epoch: z.string(),
  schemaVersion: z.int(),
  deletedAt: z.int().nullable(),
});

export type SyncHead = z.infer<typeof syncHeadSchema>;

/** The server state that a device has merged. */
export type SyncCursor = Pick<SyncHead, 'revision' | 'epoch'>;

export function isSameCursor(left: SyncCursor, right: SyncCursor | null): boolean {
  return left.revision === right?.revision && left.epoch === right.epoch;
}

export interface RemoteDocument {
  id: string;
  revision: number;
  /** Not yet validated. */
  fields: unknown;
}

export interface PageQuery {
  kind: RecordKind;
  afterRevision: number;
  /** The last document of the previous page. */
  afterDocument: Pick<RemoteDocument, 'id' | 'revision'> | null;
  pageSize: number;
}

/** One account on the server. Every method rejects when the server cannot be reached. */
export interface RemoteStore {
  /** Resolves with `unauthenticated` when the server does not accept the auth session as the owner's. */
  readHead(): Promise<SyncHead | 'unauthenticated'>;
  /** Lists the documents with `revision > afterRevision`, ordered by revision and id. */
  readPage(query: PageQuery): Promise<RemoteDocument[]>;
  /**
   * In one transaction: checks that the head equals `cursor`, increments it, and stores `records` with the new
   * revision. `rejected` means that nothing was stored, because the head moved or because a write was refused.
   */
  pushRecords(cursor: SyncCursor, records: readonly KindedRecord[]): Promise<'stored' | 'rejected'>;
}
