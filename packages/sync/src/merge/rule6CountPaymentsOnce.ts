import { deriveInvoiceStatus, listLivePayments, type Invoice, type Payment } from '@locumfolio/domain';
import { differenceBy, intersectionBy } from 'es-toolkit';
import type { MergeDraft } from './MergeDraft';

function getId(payment: Payment): string {
  return payment.id;
}

function listServerPayments(draft: MergeDraft, invoice: Invoice): Payment[] {
  return draft.getServerVersion('invoices', invoice.id)?.payments ?? [];
}

/** Lists the payments that this device had pulled or pushed before this merge. */
function listKnownPayments(draft: MergeDraft, invoice: Invoice): Payment[] {
  const entry = draft.getEntry('invoices', invoice.id);
  if (!entry) return draft.getLocal('invoices', invoice.id)?.payments ?? [];
  const sentPayments = entry.sentVersions.flatMap(version => version.payments);
  const storedPayments = listServerPayments(draft, invoice);
  const isStored = (sent: Payment) =>
    storedPayments.some(({ id, amountPence }) => id === sent.id && amountPence === sent.amountPence);
  return [...(entry.base?.payments ?? []), ...sentPayments.filter(isStored)];
}

function createDuplicateTest(draft: MergeDraft): (payment: Payment) => boolean {
  const invoices = draft.listAll('invoices');
  const listSynced = (invoice: Invoice) =>
    intersectionBy(listLivePayments(invoice), listServerPayments(draft, invoice), getId);
  const knownIds = new Set(invoices.flatMap(invoice => listKnownPayments(draft, invoice)).map(getId));
  const idsOnLiveInvoices = new Set(
    invoices
      .filter(({ status }) => status !== 'void')
      .flatMap(listSynced)
      .map(getId),
  );
  const arrivedPayments = draft
    .listPulled('invoices')
    .flatMap(invoice =>
      differenceBy(listSynced(invoice), draft.getEntry('invoices', invoice.id)?.base?.payments ?? [], getId),
    );
  // One credit can pay several invoices, so two payments that were both known are parts of one record of it.
  const isSameCredit = (left: Payment, right: Payment) =>
    left.importHash !== null &&
    left.importHash === right.importHash &&
    !(knownIds.has(left.id) && knownIds.has(right.id));
  return payment =>
    idsOnLiveInvoices.has(payment.id) || arrivedPayments.some(arrived => isSameCredit(payment, arrived));
}

/**
 * Rule 6: money counts once. A payment stays on an invoice that a merge voids, but an unsynced payment is removed
 * when another device has put the same payment on a live invoice, or has recorded the same bank credit.
 */
export function countPaymentsOnce(draft: MergeDraft): void {
  const isDuplicate = createDuplicateTest(draft);
  for (const invoice of draft.listUnsynced('invoices')) {
    const unsyncedPayments = differenceBy(listLivePayments(invoice), listServerPayments(draft, invoice), getId);
    const duplicates = unsyncedPayments.filter(isDuplicate);
    if (duplicates.length === 0) continue;
    draft.set(
      'invoices',
      deriveInvoiceStatus({ ...invoice, payments: differenceBy(invoice.payments, duplicates, getId) }),
    );
    for (const payment of duplicates)
      draft.conflicts.push({ reason: 'paymentDuplicated', invoiceId: invoice.id, payment });
  }
}
