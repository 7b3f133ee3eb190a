import { partition, sortBy } from 'es-toolkit';
import type { OutboxEntry } from '../local/localStore';
import type { Tables } from '../local/tables';
import { MAX_RECORDS_PER_PUSH } from '../remoteStore';
import type { OutboxGroup } from './groupOutbox';

/** Fills batches with whole `parts`, in order. A part above the push limit gets a batch to itself. */
export function packBatches<Item>(parts: readonly Item[][]): Item[][][] {
  const batches: Item[][][] = [];
  let itemCount = Infinity;
  for (const part of parts) {
    if (itemCount + part.length > MAX_RECORDS_PER_PUSH) {
      batches.push([]);
      itemCount = 0;
    }
    batches.at(-1)?.push(part);
    itemCount += part.length;
  }
  return batches;
}

/**
 * Splits a group that exceeds the push limit. After each push the server still has every invoice together with
 * its shifts, and no shift on two live invoices, because void invoices go before live ones. Practices go
 * first, or last if they are deleted.
 */
export function splitGroup(tables: Tables, group: OutboxGroup): OutboxEntry[][] {
  if (group.length <= MAX_RECORDS_PER_PUSH) return [group];
  const parts = new Map<string, OutboxEntry[]>();
  const isDeletedPractice = ({ kind, recordId }: OutboxEntry) =>
    kind === 'practices' && tables.practices.get(recordId)?.deleted === true;
  const [invoiceEntries, otherEntries] = partition(group, entry => entry.kind === 'invoices');
  const [practiceEntries, remainingEntries] = partition(
    otherEntries,
    entry => entry.kind === 'practices' && !isDeletedPractice(entry),
  );
  const getOrder = (entry: OutboxEntry) => Number(tables.invoices.get(entry.recordId)?.status !== 'void');

  for (const entry of practiceEntries) parts.set(entry.id, [entry]);
  for (const entry of sortBy(invoiceEntries, [getOrder])) parts.set(entry.recordId, [entry]);
  for (const entry of sortBy(remainingEntries, [isDeletedPractice])) {
    const invoiceId = entry.kind === 'shifts' ? tables.shifts.get(entry.recordId)?.invoiceId : null;
    const invoicePart = invoiceId ? parts.get(invoiceId) : undefined;
    if (invoicePart) invoicePart.push(entry);
    else parts.set(entry.id, [entry]);
  }
  return packBatches([...parts.values()]).map(batch => batch.flat());
}
