import { acceptChanges, type Action } from '../actions/action';
import type { AccountData } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import { createInvoiceChanges, deletePaymentCopies, rejectClosedInvoice, rejectUnknownInvoice } from './invoiceChanges';
import { listInvoicePayments } from './receivedPayments';

/** Returns the changes that void `invoice`, delete its payments and return its shifts to logged. */
export function createVoidChanges(data: AccountData, invoice: Invoice): ReturnType<typeof createInvoiceChanges> {
  const paymentIds = listInvoicePayments(data.invoices, invoice.id).map(payment => payment.id);
  const otherInvoices = deletePaymentCopies(data, paymentIds).filter(({ id }) => id !== invoice.id);
  const payments = invoice.payments.map(payment => ({ ...payment, deleted: true }));
  return createInvoiceChanges(data, [{ ...invoice, status: 'void', payments }, ...otherInvoices]);
}

export const voidInvoice: Action<{ invoiceId: string }> = (data, { invoiceId }) => {
  const invoice = data.invoices.get(invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  if (invoice.status === 'void') return rejectClosedInvoice(invoice);
  return acceptChanges(createVoidChanges(data, invoice));
};
