import type { OutboxEntry } from '../local/localStore';
import { getPendingRecord, type Tables } from '../local/tables';
import { getRecordKey } from '../syncedRecords';

/** Outbox entries that the server must store together. */
export type OutboxGroup = OutboxEntry[];

/** Entries that share a link belong to one group. An entry's links are its own key, its actions and these keys. */
function listLinkedKeys(tables: Tables, { kind, recordId, base }: OutboxEntry): string[] {
  const invoice = kind === 'invoices' ? tables.invoices.get(recordId) : undefined;
  if (invoice) {
    // A bank credit must not reach the server on one invoice before its removal from another.
    const creditKeys = invoice.payments.flatMap(({ importHash }) => (importHash ? `credits/${importHash}` : []));
    return [...invoice.shiftIds.map(shiftId => getRecordKey('shifts', shiftId)), ...creditKeys];
  }
  // A practice's deletion must not reach the server before the change that takes its last shift away.
  const isLeavingPractice = base !== null && 'practiceId' in base && tables.practices.get(base.practiceId)?.deleted;
  return isLeavingPractice ? [getRecordKey('practices', base.practiceId)] : [];
}

function listLinks(tables: Tables, entry: OutboxEntry): (string | number)[] {
  return [entry.id, ...entry.actionIds, ...listLinkedKeys(tables, entry)];
}

function isPrerequisite(group: OutboxGroup): boolean {
  return group.some(entry => entry.kind === 'profile' || entry.kind === 'practices');
}

/** Returns the connected components of the outbox, with those that others may depend on first. */
export function groupOutbox(tables: Tables): OutboxGroup[] {
  const entriesByLink = new Map<string | number, OutboxEntry[]>();
  for (const entry of tables.outbox.values()) {
    for (const link of listLinks(tables, entry)) {
      const entries = entriesByLink.get(link) ?? [];
      entries.push(entry);
      entriesByLink.set(link, entries);
    }
  }

  const groups: OutboxGroup[] = [];
  const ungroupedEntries = new Set(tables.outbox.values());
  for (const firstEntry of ungroupedEntries) {
    // Iterating a Set visits the entries added meanwhile, which makes this a breadth-first search.
    const group = new Set([firstEntry]);
    for (const entry of group) {
      ungroupedEntries.delete(entry);
      for (const link of listLinks(tables, entry)) {
        entriesByLink.get(link)?.forEach(linkedEntry => group.add(linkedEntry));
        entriesByLink.delete(link);
      }
    }
    groups.push([...group]);
  }
  return [...groups.filter(isPrerequisite), ...groups.filter(group => !isPrerequisite(group))];
}

/** True when `group` refers to a practice that the server lacks because its own push was refused. */
export function dependsOnRefusedPractice(tables: Tables, group: OutboxGroup): boolean {
  return group.some(entry => {
    const { record } = getPendingRecord(tables, entry);
    if (!('practiceId' in record)) return false;
    const practiceEntry = tables.outbox.get(getRecordKey('practices', record.practiceId));
    if (!practiceEntry?.isRefused || (practiceEntry.base && !practiceEntry.base.deleted)) return false;
    return !group.some(({ id }) => id === practiceEntry.id);
  });
}
