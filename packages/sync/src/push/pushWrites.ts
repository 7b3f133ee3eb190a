import type { LocalWrite, OutboxEntry } from '../local/localStore';
import { findOutboxEntry, getMetadata, getPendingRecord, groupRecordsByKind, type Tables } from '../local/tables';
import type { SyncCursor } from '../remoteStore';
import { attachKind, getPendingRevision, isSameVersion, type KindedRecord } from '../syncedRecords';

// The local writes before and after a push.

/** Stored before the request leaves, so that a later pull recognises these versions if the response is lost. */
export function createSendWrite(tables: Tables, entries: readonly OutboxEntry[]): LocalWrite {
  const outbox = entries.flatMap(entry => {
    const { record } = getPendingRecord(tables, entry);
    if (entry.sentVersions.some(version => isSameVersion(version, record))) return [];
    return { ...entry, sentVersions: [...entry.sentVersions, record] };
  });
  return { put: { outbox } };
}

/** Advances the cursor to `cursor`, and clears each entry whose record is unchanged since it was sent. */
export function createAcknowledgementWrite(
  tables: Tables,
  sentRecords: readonly KindedRecord[],
  cursor: SyncCursor,
): LocalWrite {
  const records: KindedRecord[] = [];
  const outbox: OutboxEntry[] = [];
  const clearedEntryIds: string[] = [];
  const { revision } = cursor;
  for (const { kind, record: sentRecord } of sentRecords) {
    const entry = findOutboxEntry(tables, kind, sentRecord.id);
    if (!entry) continue;
    const { record } = getPendingRecord(tables, entry);
    const base = { ...sentRecord, revision };
    if (record.updatedAt === sentRecord.updatedAt) {
      records.push(attachKind(kind, base));
      clearedEntryIds.push(entry.id);
    } else {
      records.push(attachKind(kind, { ...record, revision: getPendingRevision(record, base) }));
      outbox.push({ ...entry, base, sentVersions: [], isRefused: false });
    }
  }
  return {
    put: { ...groupRecordsByKind(records), outbox, metadata: [{ ...getMetadata(tables), cursor }] },
    remove: { outbox: clearedEntryIds },
  };
}

/** Records that the server stored none of `sentRecords`. */
export function createRejectionWrite(tables: Tables, sentRecords: readonly KindedRecord[]): LocalWrite {
  const outbox = sentRecords.flatMap(({ kind, record }) => {
    const entry = findOutboxEntry(tables, kind, record.id);
    if (!entry) return [];
    return { ...entry, sentVersions: entry.sentVersions.filter(version => !isSameVersion(version, record)) };
  });
  return { put: { outbox } };
}

export function createFlagWrite(tables: Tables, entries: readonly OutboxEntry[]): LocalWrite {
  const outbox = entries.flatMap(({ id }) => {
    const entry = tables.outbox.get(id);
    return entry && !entry.isRefused ? { ...entry, isRefused: true } : [];
  });
  return { put: { outbox } };
}
