import { SCHEMA_VERSION } from '@locumfolio/domain';
import { withTimeout } from 'es-toolkit';
import type { PageQuery, RemoteStore, SyncCursor } from './remoteStore';
import type { KindedRecord } from './syncedRecords';
import { SyncStop } from './SyncStop';

/** Short, because the head is one small document and its timeout decides when a slow network shows as offline. */
export const HEAD_TIMEOUT_MS = 8_000;
const TRANSFER_TIMEOUT_MS = 60_000;

async function callServer<Value>(sendRequest: () => Promise<Value>, timeoutMs: number): Promise<Value> {
  try {
    return await withTimeout(sendRequest, timeoutMs);
  } catch (cause) {
    throw new SyncStop('offline', { cause });
  }
}

/** A remote store whose calls time out, and reject only with `SyncStop`. */
export class ServerConnection {
  constructor(private readonly store: RemoteStore) {}

  /** Returns the head's position, provided that the head allows this client to sync. */
  async readCursor(): Promise<SyncCursor> {
    const head = await callServer(() => this.store.readHead(), HEAD_TIMEOUT_MS);
    if (head === 'unauthenticated') throw new SyncStop('unauthenticated');
    if (head.deletedAt !== null) throw new SyncStop('accountDeleted');
    if (head.schemaVersion > SCHEMA_VERSION) throw new SyncStop('updateRequired');
    return { revision: head.revision, epoch: head.epoch };
  }

  readPage(query: PageQuery): ReturnType<RemoteStore['readPage']> {
    return callServer(() => this.store.readPage(query), TRANSFER_TIMEOUT_MS);
  }

  pushRecords(cursor: SyncCursor, records: readonly KindedRecord[]): ReturnType<RemoteStore['pushRecords']> {
    return callServer(() => this.store.pushRecords(cursor, records), TRANSFER_TIMEOUT_MS);
  }
}
