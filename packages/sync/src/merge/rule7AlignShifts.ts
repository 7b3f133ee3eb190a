import { getImpliedShiftFields, type Invoice, type Shift } from '@locumfolio/domain';
import { hasSameContent } from '../syncedRecords';
import { indexLiveInvoicesByShiftId } from './draftInvoices';
import type { MergeDraft } from './MergeDraft';

function alignShift(draft: MergeDraft, shift: Shift, invoice: Invoice | undefined): Shift {
  if (!invoice) return shift.invoiceId === null ? shift : { ...shift, status: 'logged', invoiceId: null };
  // A shift is read-only while it is invoiced, so any version that names the invoice holds the invoiced values.
  const versions = [draft.getServerVersion('shifts', shift.id), draft.getLocal('shifts', shift.id)];
  const invoicedShift = versions.find(version => version?.invoiceId === invoice.id) ?? shift;
  return { ...invoicedShift, ...getImpliedShiftFields(invoice), deleted: false };
}

/** Rule 7: invoices decide a shift's `status` and `invoiceId`, and an invoiced shift keeps its invoiced values. */
export function alignShifts(draft: MergeDraft): void {
  const shiftIds = new Set([
    ...draft.listUnsynced('shifts').map(shift => shift.id),
    ...draft.listUnsynced('invoices').flatMap(invoice => invoice.shiftIds),
  ]);
  if (shiftIds.size === 0) return;
  const invoicesByShiftId = indexLiveInvoicesByShiftId(draft.listAll('invoices'));
  for (const shiftId of shiftIds) {
    const shift = draft.get('shifts', shiftId);
    if (!shift) continue;
    const alignedShift = alignShift(draft, shift, invoicesByShiftId.get(shiftId));
    if (!hasSameContent(alignedShift, shift)) draft.set('shifts', alignedShift);
  }
}
