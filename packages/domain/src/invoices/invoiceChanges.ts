import { rejectAction, type ActionFailure } from '../actions/action';
import type { AccountData, ChangeSet } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import type { Shift } from '../records/shift';
import { deriveInvoiceStatus, getImpliedShiftFields } from './invoiceStatus';

// Steps that the invoice actions share.

export function rejectUnknownInvoice(): ActionFailure {
  return rejectAction('This invoice is no longer on this account.');
}

export function rejectClosedInvoice(invoice: Invoice): ActionFailure {
  return rejectAction(`${invoice.number} is ${invoice.status === 'void' ? 'void' : 'already paid'}.`);
}

function listShiftUpdates(data: AccountData, invoice: Invoice): Shift[] {
  const impliedFields = getImpliedShiftFields(invoice);
  return invoice.shiftIds.flatMap(shiftId => {
    const shift = data.shifts.get(shiftId);
    // The shifts of a void invoice may have moved to another invoice since.
    if (shift?.invoiceId !== invoice.id || shift.status === impliedFields.status) return [];
    return { ...shift, ...impliedFields };
  });
}

/** Returns the changes that store `editedInvoices` with their derived status and keep their shifts in step. */
export function createInvoiceChanges(
  data: AccountData,
  editedInvoices: readonly Invoice[],
): Required<Pick<ChangeSet, 'invoices' | 'shifts'>> {
  const invoices = editedInvoices.map(deriveInvoiceStatus);
  return { invoices, shifts: invoices.flatMap(invoice => listShiftUpdates(data, invoice)) };
}

/** Returns each invoice that holds a live copy of one of `paymentIds`, with those copies deleted. */
export function deletePaymentCopies(data: AccountData, paymentIds: readonly string[]): Invoice[] {
  const idSet = new Set(paymentIds);
  return [...data.invoices.values()]
    .filter(invoice => invoice.payments.some(payment => !payment.deleted && idSet.has(payment.id)))
    .map(invoice => ({
      ...invoice,
      payments: invoice.payments.map(payment => (idSet.has(payment.id) ? { ...payment, deleted: true } : payment)),
    }));
}
