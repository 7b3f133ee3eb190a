import { sumBy } from 'es-toolkit';
import { addDays, countDaysBetween, type IsoDate } from '../core/dates';
import { compareStrings } from '../core/text';
import type { Invoice, InvoiceStatus, Payment } from '../records/invoice';
import type { Practice } from '../records/practice';
import type { Shift } from '../records/shift';

export const DEFAULT_PAYMENT_TERMS_DAYS = 30;

export type InvoiceDisplayStatus = InvoiceStatus | 'overdue';

export function calculateDueDate(issueDate: IsoDate, practice: Practice): IsoDate {
  return addDays(issueDate, practice.paymentTermsDays ?? DEFAULT_PAYMENT_TERMS_DAYS);
}

/** Returns the payments that are not deleted, oldest first. */
export function listLivePayments(invoice: Invoice): Payment[] {
  return invoice.payments
    .filter(payment => !payment.deleted)
    .sort((left, right) => compareStrings(left.date, right.date));
}

export function getInvoicePaidPence(invoice: Invoice): number {
  return sumBy(listLivePayments(invoice), payment => payment.amountPence);
}

/** Returns the amount still owed: 0 for a void or overpaid invoice. */
export function getInvoiceBalancePence(invoice: Invoice): number {
  return invoice.status === 'void' ? 0 : Math.max(0, invoice.totalPence - getInvoicePaidPence(invoice));
}

export function sumInvoiceBalancesPence(invoices: readonly Invoice[]): number {
  return sumBy(invoices, getInvoiceBalancePence);
}

/** Returns the amount received above the total, which arises when payments move to an invoice with a lower total. */
export function getInvoiceOverpaidPence(invoice: Invoice): number {
  return invoice.status === 'void' ? 0 : Math.max(0, getInvoicePaidPence(invoice) - invoice.totalPence);
}

export function isInvoiceUnpaid(invoice: Invoice): boolean {
  return invoice.status === 'draft' || invoice.status === 'sent';
}

export function isInvoicePartPaid(invoice: Invoice): boolean {
  return isInvoiceUnpaid(invoice) && getInvoicePaidPence(invoice) > 0;
}

/** Only an invoice that the practice has received and not yet settled can be chased. */
export function canChaseInvoice(invoice: Invoice): boolean {
  return invoice.status === 'sent';
}

export function isInvoiceOverdue(invoice: Invoice, today: IsoDate): boolean {
  return invoice.status === 'sent' && invoice.dueDate < today;
}

/** Negative before the due date. */
export function countDaysOverdue(invoice: Invoice, today: IsoDate): number {
  return countDaysBetween(invoice.dueDate, today);
}

export function getInvoiceDisplayStatus(invoice: Invoice, today: IsoDate): InvoiceDisplayStatus {
  return isInvoiceOverdue(invoice, today) ? 'overdue' : invoice.status;
}

function findPaidDate(invoice: Invoice): IsoDate | null {
  let paidPence = 0;
  for (const payment of listLivePayments(invoice)) {
    paidPence += payment.amountPence;
    if (paidPence >= invoice.totalPence) return payment.date;
  }
  return null;
}

/** Returns `invoice` with the `status` and `paidDate` that follow from its payments and `sentDate`. Void is final. */
export function deriveInvoiceStatus(invoice: Invoice): Invoice {
  if (invoice.status === 'void') return { ...invoice, paidDate: null };
  const paidDate = findPaidDate(invoice);
  const unpaidStatus = invoice.sentDate === null ? 'draft' : 'sent';
  return { ...invoice, paidDate, status: paidDate === null ? unpaidStatus : 'paid' };
}

/** Returns the fields that `invoice` implies for each of its shifts. */
export function getImpliedShiftFields(invoice: Invoice): Pick<Shift, 'status' | 'invoiceId'> {
  if (invoice.status === 'void') return { status: 'logged', invoiceId: null };
  return { status: invoice.status === 'paid' ? 'paid' : 'invoiced', invoiceId: invoice.id };
}
