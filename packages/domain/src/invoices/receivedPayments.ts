import { sumBy, uniqBy } from 'es-toolkit';
import { isDateInRange, type DateRange } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import { compareStrings } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Invoice, Payment } from '../records/invoice';
import { listLivePayments } from './invoiceStatus';

export interface ReceivedPayment {
  invoice: Invoice;
  payment: Payment;
}

function compareLiveFirst(left: Invoice, right: Invoice): number {
  return Number(left.status === 'void') - Number(right.status === 'void') || compareStrings(left.id, right.id);
}

/**
 * Lists all money received, oldest first. A moved payment keeps its id, and a merge can leave copies of it on
 * several invoices, so each id counts once: on a live invoice where there is one.
 */
export const listReceivedPayments = memoizeByReference(
  (invoices: AccountData['invoices']): readonly ReceivedPayment[] => {
    const copies = [...invoices.values()]
      .sort(compareLiveFirst)
      .flatMap(invoice => listLivePayments(invoice).map(payment => ({ invoice, payment })));
    return uniqBy(copies, ({ payment }) => payment.id).sort((left, right) =>
      compareStrings(left.payment.date, right.payment.date),
    );
  },
);

/** Lists the payments that a merge left on void invoices, which the user is asked to move or remove. */
export function listPaymentsOnVoidInvoices(invoices: AccountData['invoices']): ReceivedPayment[] {
  return listReceivedPayments(invoices).filter(({ invoice }) => invoice.status === 'void');
}

/** Lists the payments that count as received on one invoice. */
export function listInvoicePayments(invoices: AccountData['invoices'], invoiceId: string): Payment[] {
  return listReceivedPayments(invoices)
    .filter(({ invoice }) => invoice.id === invoiceId)
    .map(({ payment }) => payment);
}

/** Totals the money received within `range`, and counts the invoices that it was for. */
export function calculatePaidTotal(
  invoices: AccountData['invoices'],
  range: DateRange,
): { totalPence: number; invoiceCount: number } {
  const received = listReceivedPayments(invoices).filter(({ payment }) => isDateInRange(payment.date, range));
  return {
    totalPence: sumBy(received, ({ payment }) => payment.amountPence),
    invoiceCount: new Set(received.map(({ invoice }) => invoice.id)).size,
  };
}
