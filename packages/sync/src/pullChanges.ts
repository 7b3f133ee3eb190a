import { RECORD_SCHEMAS, type RecordKind } from '@locumfolio/domain';
import { isSameCursor, type RemoteDocument, type SyncCursor } from './remoteStore';
import type { ServerConnection } from './ServerConnection';
import { attachKind, getRecordKey, RECORD_KINDS, type KindedRecord } from './syncedRecords';

export const PULL_PAGE_SIZE = 1000;

/** Everything that changed on the server between a device's cursor and `cursor`. */
export interface RemoteChanges {
  cursor: SyncCursor;
  records: KindedRecord[];
  /** Documents that failed validation. */
  unreadable: { kind: RecordKind; recordId: string }[];
}

interface PullOptions {
  server: ServerConnection;
  localCursor: SyncCursor | null;
  head: SyncCursor;
  onProgress: (pulledCount: number) => void;
}

/** Reads until the head is the same before and after, so the result is one consistent state of the server. */
export async function pullChanges({ server, localCursor, head, onProgress }: PullOptions): Promise<RemoteChanges> {
  const records = new Map<string, KindedRecord>();
  const unreadable = new Map<string, RemoteChanges['unreadable'][number]>();

  function addDocument(kind: RecordKind, { id, fields }: RemoteDocument): void {
    const key = getRecordKey(kind, id);
    const record = RECORD_SCHEMAS[kind].safeParse(fields).data;
    records.delete(key);
    unreadable.delete(key);
    if (record?.id === id) records.set(key, attachKind(kind, record));
    else unreadable.set(key, { kind, recordId: id });
  }

  async function readCollection(kind: RecordKind, afterRevision: number): Promise<void> {
    let page: RemoteDocument[] = [];
    do {
      page = await server.readPage({
        kind,
        afterRevision,
        afterDocument: page.at(-1) ?? null,
        pageSize: PULL_PAGE_SIZE,
      });
      for (const document of page) addDocument(kind, document);
      onProgress(records.size);
    } while (page.length === PULL_PAGE_SIZE);
  }

  let cursor = localCursor;
  let target = head;
  while (!isSameCursor(target, cursor)) {
    const afterRevision = cursor?.epoch === target.epoch ? cursor.revision : 0;
    if (afterRevision === 0) {
      records.clear();
      unreadable.clear();
    }
    await Promise.all(RECORD_KINDS.map(kind => readCollection(kind, afterRevision)));
    cursor = target;
    target = await server.readCursor();
  }
  return { cursor: target, records: [...records.values()], unreadable: [...unreadable.values()] };
}
