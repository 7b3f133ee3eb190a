import { deriveInvoiceStatus } from '@locumfolio/domain';
import { indexLiveInvoicesByShiftId, isDelivered, partitionInvoices } from './draftInvoices';
import type { MergeDraft } from './MergeDraft';

/** Rule 4: an unsynced invoice that contains a shift already on another live invoice becomes void. */
export function voidDoubleBilling(draft: MergeDraft): void {
  const { serverInvoices, newInvoices } = partitionInvoices(draft);
  const invoicesByShiftId = indexLiveInvoicesByShiftId(serverInvoices);
  for (const invoice of newInvoices) {
    const otherInvoice = invoice.shiftIds.map(shiftId => invoicesByShiftId.get(shiftId)).find(Boolean);
    if (invoice.status === 'void' || !otherInvoice) continue;
    draft.set('invoices', deriveInvoiceStatus({ ...invoice, status: 'void' }));
    draft.conflicts.push({
      reason: 'invoiceVoided',
      invoiceId: invoice.id,
      otherInvoiceId: otherInvoice.id,
      previousNumber: invoice.number,
      wasDelivered: isDelivered(invoice),
    });
  }
}
