import { allocateInvoiceNumber } from '@locumfolio/domain';
import { isDelivered, partitionInvoices } from './draftInvoices';
import type { MergeDraft } from './MergeDraft';

/** Rule 5: an unsynced invoice whose number another invoice already has takes the next free number. */
export function renumberInvoices(draft: MergeDraft): void {
  const { serverInvoices, newInvoices } = partitionInvoices(draft);
  const serverNumbers = new Set(serverInvoices.map(invoice => invoice.number.toUpperCase()));
  const numberedInvoices: { number: string }[] = [...serverInvoices, ...newInvoices];
  for (const invoice of newInvoices) {
    const profile = draft.get('profile', invoice.userId);
    if (!profile || !serverNumbers.has(invoice.number.toUpperCase())) continue;
    const { number, nextInvoiceNumber } = allocateInvoiceNumber(profile, numberedInvoices);
    numberedInvoices.push({ number });
    draft.set('invoices', { ...invoice, number });
    draft.set('profile', { ...profile, nextInvoiceNumber });
    draft.conflicts.push({
      reason: 'invoiceRenumbered',
      invoiceId: invoice.id,
      previousNumber: invoice.number,
      wasDelivered: isDelivered(invoice),
    });
  }
}
