import type { RecordByKind, RecordKind } from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import type { LocalWrite, OutboxEntry } from '../local/localStore';
import { getMetadata, getPendingRecord, type Tables } from '../local/tables';
import type { RemoteChanges } from '../pullChanges';
import type { SyncedRecord } from '../syncedRecords';
import { findConcurrentEdit, type ConcurrentEdit } from './concurrentEdit';
import { MergeDraft } from './MergeDraft';
import { recordLostEdits } from './recordLostEdits';
import { requeueRecords } from './requeueRecords';
import { chooseLatestEdit, mergePrefs, mergeProfile } from './rule1LatestEditWins';
import { isRepeatedImport } from './rule2KeepServerImport';
import { mergeInvoice } from './rule3MergeInvoice';
import { voidDoubleBilling } from './rule4VoidDoubleBilling';
import { renumberInvoices } from './rule5RenumberInvoices';
import { countPaymentsOnce } from './rule6CountPaymentsOnce';
import { alignShifts } from './rule7AlignShifts';
import { revivePractices } from './rule8RevivePractices';

type Merger<Item extends SyncedRecord> = (draft: MergeDraft, edit: ConcurrentEdit<Item>) => Item;

function mergeWholeRecord<Item extends SyncedRecord>(_draft: MergeDraft, edit: ConcurrentEdit<Item>): Item {
  return isRepeatedImport(edit) ? edit.remote : chooseLatestEdit(edit);
}

const MERGERS: { [Kind in RecordKind]: Merger<RecordByKind[Kind]> } = {
  profile: mergeProfile,
  prefs: mergePrefs,
  practices: mergeWholeRecord,
  shifts: mergeWholeRecord,
  invoices: mergeInvoice,
  expenses: mergeWholeRecord,
  pensionSubmissions: mergeWholeRecord,
};

function mergePendingRecord<Kind extends RecordKind>(
  draft: MergeDraft,
  tables: Tables,
  entry: OutboxEntry<Kind>,
): void {
  const edit = findConcurrentEdit(draft, entry.kind, entry.recordId);
  draft.set(entry.kind, edit ? MERGERS[entry.kind](draft, edit) : getPendingRecord(tables, entry).record);
}

/**
 * Returns the write that brings `remote` into `localTables` and advances the cursor. The server's records are
 * consistent among themselves, so the rules examine only what this device has not yet pushed.
 */
export function mergeRemoteChanges(localTables: Tables, remote: RemoteChanges, now: number): LocalWrite {
  const metadata = getMetadata(localTables);
  const { cursor } = remote;
  const requeuedEntries = metadata.cursor?.epoch === cursor.epoch ? [] : requeueRecords(localTables);
  const outbox = new Map([...localTables.outbox, ...requeuedEntries.map(entry => [entry.id, entry] as const)]);
  const tables = { ...localTables, outbox };

  const draft = new MergeDraft(tables, remote.records);
  for (const entry of outbox.values()) mergePendingRecord(draft, tables, entry);
  if (draft.listUnsynced('invoices').length > 0) {
    voidDoubleBilling(draft);
    renumberInvoices(draft);
    countPaymentsOnce(draft);
  }
  alignShifts(draft);
  revivePractices(draft);
  recordLostEdits(draft);

  const { put, remove } = draft.createWrite();
  const clearedEntryIds = new Set(remove.outbox);
  const entries = [...(put.outbox ?? []), ...requeuedEntries.filter(({ id }) => !clearedEntryIds.has(id))];
  const details = [
    ...draft.conflicts,
    ...remote.unreadable.map(document => ({ ...document, reason: 'recordUnreadable' as const })),
  ];
  const conflicts = details.map((detail, index) => ({
    ...detail,
    id: `${cursor.epoch}/${cursor.revision}/${index}`,
    createdAt: now,
  }));
  return {
    put: { ...put, outbox: uniqBy(entries, ({ id }) => id), conflicts, metadata: [{ ...metadata, cursor }] },
    remove,
  };
}
