import { sumBy } from 'es-toolkit';
import { isDateInRange, type DateRange } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import { compareStrings } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Invoice, Payment } from '../records/invoice';

export interface ReceivedPayment {
  invoice: Invoice;
  payment: Payment;
}

function compareLiveFirst(left: Invoice, right: Invoice): number {
  return Number(left.status === 'void') - Number(right.status === 'void') || compareStrings(left.id, right.id);
}

/**
 * Lists all money received, in no particular order. A moved payment keeps its id, and a merge can leave copies of it
 * on several invoices, so each id counts once: on a live invoice where there is one.
 */
const listCountedPayments = memoizeByReference((invoices: AccountData['invoices']): readonly ReceivedPayment[] => {
  const copyById = new Map<string, ReceivedPayment>();
  for (const invoice of invoices.values()) {
    for (const payment of invoice.payments) {
      if (payment.deleted) continue;
      const otherCopy = copyById.get(payment.id);
      if (!otherCopy || compareLiveFirst(invoice, otherCopy.invoice) < 0)
        copyById.set(payment.id, { invoice, payment });
    }
  }
  return [...copyById.values()];
});

function compareOldestFirst(left: ReceivedPayment, right: ReceivedPayment): number {
  return (
    compareStrings(left.payment.date, right.payment.date) ||
    compareLiveFirst(left.invoice, right.invoice) ||
    left.invoice.payments.indexOf(left.payment) - right.invoice.payments.indexOf(right.payment)
  );
}

/** Lists all money received, oldest first. */
export const listReceivedPayments = memoizeByReference(
  (invoices: AccountData['invoices']): readonly ReceivedPayment[] =>
    [...listCountedPayments(invoices)].sort(compareOldestFirst),
);

/** Lists the payments that a merge left on void invoices, which the user is asked to move or remove. */
export function listPaymentsOnVoidInvoices(invoices: AccountData['invoices']): ReceivedPayment[] {
  return listCountedPayments(invoices)
    .filter(({ invoice }) => invoice.status === 'void')
    .sort(compareOldestFirst);
}

/** Lists the payments that count as received on one invoice, oldest first. */
export function listInvoicePayments(invoices: AccountData['invoices'], invoiceId: string): Payment[] {
  return listCountedPayments(invoices)
    .filter(({ invoice }) => invoice.id === invoiceId)
    .sort(compareOldestFirst)
    .map(({ payment }) => payment);
}

/** Totals the money received within `range`, and counts the invoices that it was for. */
export function calculatePaidTotal(
  invoices: AccountData['invoices'],
  range: DateRange,
): { totalPence: number; invoiceCount: number } {
  const received = listCountedPayments(invoices).filter(({ payment }) => isDateInRange(payment.date, range));
  return {
    totalPence: sumBy(received, ({ payment }) => payment.amountPence),
    invoiceCount: new Set(received.map(({ invoice }) => invoice.id)).size,
  };
}
