import assert from 'node:assert/strict';
import { getInvoicePaidPence, listLivePayments, listReceivedPayments, type AccountData } from '@locumfolio/domain';
import { attachKind, RECORD_KINDS, type Conflict, type KindedRecord, type LocalWrite } from '../src';
import type { MemoryServer } from '../src/testing';
import { ABSENT, listEnteredValues, type Edit, type History } from './History';

function isInConflict(edit: Edit, conflict: Conflict): boolean {
  if (conflict.reason === 'editOverwritten')
    return listEnteredValues(conflict.losing).get(edit.valueKey) === edit.after;
  if (conflict.reason !== 'practiceRevived' || !edit.valueKey.startsWith(`practices/${conflict.practiceId}#`))
    return false;
  return edit.after === ABSENT || edit.valueKey.endsWith('#archived');
}

/** Every saved edit is in the final state, was superseded by an edit made on top of it, or is in a conflict record. */
export function assertNoEditLost({ edits, conflicts }: History, server: MemoryServer): void {
  const finalRecords = RECORD_KINDS.flatMap(kind => server.listRecords(kind).map(record => attachKind(kind, record)));
  const finalValues = new Map(finalRecords.flatMap(record => [...listEnteredValues(record)]));
  edits.forEach((edit, index) => {
    if ((finalValues.get(edit.valueKey) ?? ABSENT) === edit.after) return;
    // An edit that returns to an earlier value, such as Undo, is also superseded by a concurrent edit of that value.
    const isConcurrent = (other: Edit) =>
      other.deviceName !== edit.deviceName && other.pushedRevision > edit.knownRevision;
    const isSuperseded = edits.some(
      (other, otherIndex) =>
        other.valueKey === edit.valueKey && other.before === edit.after && (otherIndex > index || isConcurrent(other)),
    );
    assert(
      isSuperseded || conflicts.some(conflict => isInConflict(edit, conflict)),
      `${edit.actionName} on ${edit.deviceName} at ${edit.updatedAt} was lost from ${edit.valueKey}`,
    );
  });
}

/** Void is final, sent stays sent, and a merge voids or renumbers an invoice only with a conflict record. */
export function assertInvoicesKept({ invoiceVersions, conflicts }: History, data: AccountData): void {
  for (const version of invoiceVersions) {
    const invoice = data.invoices.get(version.id);
    assert(invoice, `Invoice ${version.id} was lost`);
    const hasConflict = (reason: Conflict['reason']) =>
      conflicts.some(
        conflict => conflict.reason === reason && 'invoiceId' in conflict && conflict.invoiceId === invoice.id,
      );
    const wasVoided =
      invoiceVersions.some(({ id, status }) => id === invoice.id && status === 'void') || hasConflict('invoiceVoided');
    assert.equal(invoice.status === 'void', wasVoided, `Invoice ${invoice.id} has the wrong void state`);
    assert(invoice.sentDate !== null || version.sentDate === null, `Invoice ${invoice.id} reverted to unsent`);
    assert(
      invoice.number === version.number || hasConflict('invoiceRenumbered'),
      `Invoice ${invoice.id} was silently renumbered`,
    );
    for (const { id } of version.payments.filter(payment => payment.deleted)) {
      assert(!listLivePayments(invoice).some(payment => payment.id === id), `Deleted payment ${id} came back`);
    }
  }
}

export function assertPaymentsCountedOnce(history: History, data: AccountData): void {
  const receivedIds = new Set(listReceivedPayments(data.invoices).map(({ payment }) => payment.id));
  for (const { id } of history.recordedPayments) {
    const isRecorded = history.conflicts.some(
      conflict => conflict.reason === 'paymentDuplicated' && conflict.payment.id === id,
    );
    assert(receivedIds.has(id) || history.removedPaymentIds.has(id) || isRecorded, `Payment ${id} was lost`);
  }
  for (const invoice of data.invoices.values()) {
    // A payment moves whole, so the user can overpay an invoice that way.
    const hasMovedPayment = listLivePayments(invoice).some(({ id }) => history.movedPaymentIds.has(id));
    assert(
      hasMovedPayment || getInvoicePaidPence(invoice) <= invoice.totalPence,
      `Invoice ${invoice.id} was paid twice`,
    );
  }
}

function listEditsThatSaved(history: History, record: KindedRecord): Edit[] {
  const values = listEnteredValues(record);
  return history.edits.filter(edit => values.get(edit.valueKey) === edit.after);
}

/** Checks a merge's choice between two edits of a manual expense, to which no rule but the first applies. */
export function assertLatestEditWon(history: History, { put }: LocalWrite): void {
  for (const conflict of put?.conflicts ?? []) {
    if (conflict.reason !== 'editOverwritten' || conflict.losing.kind !== 'expenses') continue;
    const { id, importHash } = conflict.losing.record;
    const keptExpense = put?.expenses?.find(expense => expense.id === id);
    if (importHash !== null || !keptExpense) continue;
    const keptEditTimes = listEditsThatSaved(history, attachKind('expenses', keptExpense)).map(edit => edit.updatedAt);
    const discardedEditTimes = listEditsThatSaved(history, conflict.losing).map(edit => edit.updatedAt);
    assert(Math.max(...keptEditTimes) >= Math.min(...discardedEditTimes), `The earlier edit of expense ${id} won`);
  }
}

/** Checks, before a push, that a fresh calendar import does not replace the live copy that the server has. */
export function assertImportsKeepServerCopy(
  history: History,
  server: MemoryServer,
  deviceName: string,
  records: readonly KindedRecord[],
): void {
  for (const record of records) {
    const stored = server.listRecords('shifts').find(shift => shift.id === record.record.id && !shift.deleted);
    if (!stored?.calendarEventId) continue;
    const edits = listEditsThatSaved(history, record);
    if (edits.length === 0 || edits.some(edit => edit.actionName !== 'importCalendar')) continue;
    const [{ valueKey, after }] = edits as [Edit];
    const hasDeletedIt = history.edits.some(
      edit => edit.valueKey === valueKey && edit.deviceName === deviceName && edit.after === ABSENT,
    );
    const isOnInvoice = 'invoiceId' in record.record && record.record.invoiceId !== null;
    const isUnchanged = listEnteredValues(attachKind('shifts', stored)).get(valueKey) === after;
    assert(hasDeletedIt || isOnInvoice || isUnchanged, `A repeated import replaced shift ${stored.id}`);
  }
}
