import { acceptChanges, rejectAction, rejectInput, type Action } from '../actions/action';
import { formatDate, type IsoDate } from '../core/dates';
import { createInvoiceChanges, rejectClosedInvoice, rejectUnknownInvoice } from './invoiceChanges';
import { isInvoiceUnpaid } from './invoiceStatus';

export const markInvoiceShared: Action<{ invoiceId: string }> = (data, { invoiceId }) => {
  const invoice = data.invoices.get(invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  return acceptChanges(invoice.shared ? {} : { invoices: [{ ...invoice, shared: true }] });
};

export const markInvoiceSent: Action<{ invoiceId: string }> = (data, { invoiceId }, { today }) => {
  const invoice = data.invoices.get(invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  if (invoice.status === 'void') return rejectClosedInvoice(invoice);
  if (invoice.sentDate !== null) return acceptChanges({});
  return acceptChanges(createInvoiceChanges(data, [{ ...invoice, sentDate: today }]));
};

export const setInvoiceDueDate: Action<{ invoiceId: string; dueDate: IsoDate }> = (data, { invoiceId, dueDate }) => {
  const invoice = data.invoices.get(invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  if (!isInvoiceUnpaid(invoice)) return rejectClosedInvoice(invoice);
  if (dueDate < invoice.issueDate) {
    return rejectInput('dueDate', `Choose the invoice date, ${formatDate(invoice.issueDate)}, or later`);
  }
  return acceptChanges({ invoices: [{ ...invoice, dueDate }] });
};

export const recordInvoiceChase: Action<{ invoiceId: string }> = (data, { invoiceId }, { today }) => {
  const invoice = data.invoices.get(invoiceId);
  if (!invoice) return rejectUnknownInvoice();
  if (!isInvoiceUnpaid(invoice)) return rejectClosedInvoice(invoice);
  if (invoice.status === 'draft') return rejectAction(`${invoice.number} hasn’t been sent yet.`);
  return acceptChanges({ invoices: [{ ...invoice, lastChasedDate: today }] });
};
