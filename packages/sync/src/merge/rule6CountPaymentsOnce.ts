import { deriveInvoiceStatus, listLivePayments, type Invoice, type Payment } from '@locumfolio/domain';
import { differenceBy } from 'es-toolkit';
import type { MergeDraft } from './MergeDraft';

/** Lists the live payments that the server has and that this device had not seen on their invoice. */
function listArrivedPayments(draft: MergeDraft): { invoice: Invoice; payment: Payment }[] {
  return draft.listPulled('invoices').flatMap(invoice => {
    const knownPayments = draft.getLocal('invoices', invoice.id)?.payments ?? [];
    return differenceBy(listLivePayments(invoice), knownPayments, ({ id }) => id).map(payment => ({
      invoice,
      payment,
    }));
  });
}

/**
 * Rule 6: money counts once. A payment stays on an invoice that a merge voids, but an unsynced payment is removed
 * when another device has put the same payment on a live invoice, or has recorded the same bank credit.
 */
export function countPaymentsOnce(draft: MergeDraft): void {
  const arrivals = listArrivedPayments(draft);
  const knownIds = new Set(
    draft
      .listAll('invoices')
      .flatMap(({ id }) => draft.getLocal('invoices', id)?.payments.map(payment => payment.id) ?? []),
  );
  const movedIds = new Set(
    arrivals.filter(({ invoice }) => invoice.status !== 'void').map(({ payment }) => payment.id),
  );
  // One credit can pay several invoices, so only a payment that is new here shows that it was recorded again.
  const importHashes = new Set(
    arrivals.flatMap(({ payment }) => (knownIds.has(payment.id) ? [] : (payment.importHash ?? []))),
  );
  const isDuplicate = (payment: Payment) =>
    movedIds.has(payment.id) || (payment.importHash !== null && importHashes.has(payment.importHash));

  for (const invoice of draft.listUnsynced('invoices')) {
    const serverPayments = draft.getServerVersion('invoices', invoice.id)?.payments ?? [];
    const duplicates = differenceBy(listLivePayments(invoice), serverPayments, ({ id }) => id).filter(isDuplicate);
    if (duplicates.length === 0) continue;
    const payments = invoice.payments.filter(payment => !duplicates.includes(payment));
    draft.set('invoices', deriveInvoiceStatus({ ...invoice, payments }));
    for (const payment of duplicates)
      draft.conflicts.push({ reason: 'paymentDuplicated', invoiceId: invoice.id, payment });
  }
}
