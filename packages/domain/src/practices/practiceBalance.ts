import { groupBy, mapValues } from 'es-toolkit';
import type { IsoDate } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import { calculateOutstandingTotal } from '../invoices/debts';
import { listOverdueInvoices, listUnpaidInvoices } from '../invoices/invoiceLists';
import type { AccountData } from '../records/accountData';

interface PracticeBalance {
  /** The practice's share of Outstanding. */
  owedPence: number;
  invoiceCount: number;
  overdueCount: number;
}

const getUnpaidInvoiceIndex = memoizeByReference((invoices: AccountData['invoices']) =>
  mapValues(
    groupBy(listUnpaidInvoices(invoices), invoice => invoice.practiceId),
    practiceInvoices => new Map(practiceInvoices.map(invoice => [invoice.id, invoice])),
  ),
);

export function getPracticeBalance(
  invoices: AccountData['invoices'],
  practiceId: string,
  today: IsoDate,
): PracticeBalance {
  const practiceInvoices = getUnpaidInvoiceIndex(invoices)[practiceId];
  if (!practiceInvoices) return { owedPence: 0, invoiceCount: 0, overdueCount: 0 };
  const { totalPence, invoiceCount } = calculateOutstandingTotal(practiceInvoices);
  return { owedPence: totalPence, invoiceCount, overdueCount: listOverdueInvoices(practiceInvoices, today).length };
}
