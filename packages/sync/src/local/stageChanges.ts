import type { ActionSuccess } from '@locumfolio/domain';
import { attachKind, hasSameContent, listChangedRecords, type KindedRecord } from '../syncedRecords';
import type { LocalWrite, OutboxEntry } from './localStore';
import { createOutboxEntry, findOutboxEntry, findRecord, getMetadata, groupRecordsByKind, type Tables } from './tables';

/** Returns the write that stores one action's records, stamped, together with their outbox entries. */
export function stageChanges(tables: Tables, result: ActionSuccess<unknown>, now: number): LocalWrite {
  const metadata = getMetadata(tables);
  const actionId = metadata.lastActionId + 1;
  const records: KindedRecord[] = [];
  const entries: OutboxEntry[] = [];
  const cancelledEntryIds: string[] = [];

  for (const { kind, record } of listChangedRecords(result.changes)) {
    const previous = findRecord(tables, kind, record.id);
    const pendingEntry = findOutboxEntry(tables, kind, record.id);
    // Saving an unchanged form must not outrank a real edit on another device, but it does retry a refused record.
    if (previous && hasSameContent(previous, record) && !pendingEntry?.isRefused) continue;
    // A slow clock must not make an edit older than the version that it replaces.
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    // An import over a tombstone counts as a new record, which merge rule 2 recognises by revision 0.
    const isNew = !previous || (previous.deleted && !result.isRestoration);
    records.push(attachKind(kind, { ...record, updatedAt, revision: isNew ? 0 : previous.revision }));

    const base = previous && previous.revision > 0 ? previous : null;
    const entry = pendingEntry ?? createOutboxEntry(kind, record.id, base);
    if (record.deleted && entry.isRefused && previous?.revision === 0 && entry.sentVersions.length === 0) {
      // The server never had this record, and might refuse its tombstone too.
      cancelledEntryIds.push(entry.id);
    } else {
      // Every invoice changes the profile's counter. Linking through it would let one refused invoice block all others.
      const actionIds = kind === 'profile' ? [] : [...entry.actionIds, actionId];
      entries.push({ ...entry, actionIds, isRefused: false });
    }
  }

  return {
    put: { ...groupRecordsByKind(records), outbox: entries, metadata: [{ ...metadata, lastActionId: actionId }] },
    remove: { outbox: cancelledEntryIds },
  };
}
