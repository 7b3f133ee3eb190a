import type { IsoDate } from '../core/dates';
import { memoizeByReference } from '../core/memoizeByReference';
import { formatPence, formatPenceAsDecimal } from '../core/money';
import { compareStrings, createSearchMatcher } from '../core/text';
import type { AccountData } from '../records/accountData';
import type { Invoice } from '../records/invoice';
import { isInvoiceOverdue, isInvoiceUnpaid, type InvoiceDisplayStatus } from './invoiceStatus';

export type InvoiceFilter = InvoiceDisplayStatus | 'all';

/** Orders by issue date, then by number, with INV-9999 before INV-10000. */
export function compareInvoices(left: Invoice, right: Invoice): number {
  return (
    compareStrings(left.issueDate, right.issueDate) ||
    left.number.length - right.number.length ||
    compareStrings(left.number, right.number)
  );
}

/** Lists every invoice, newest first. */
export const listInvoices = memoizeByReference((invoices: AccountData['invoices']): readonly Invoice[] =>
  [...invoices.values()].sort((left, right) => compareInvoices(right, left)),
);

/** Lists the draft and sent invoices, earliest due date first. */
export const listUnpaidInvoices = memoizeByReference((invoices: AccountData['invoices']): readonly Invoice[] =>
  [...invoices.values()]
    .filter(isInvoiceUnpaid)
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate) || compareInvoices(left, right)),
);

/** Returns the invoice that a payment most likely settles. `unpaidInvoices` is in due-date order. */
export function findNextInvoiceToPay(unpaidInvoices: readonly Invoice[]): Invoice | undefined {
  return unpaidInvoices.find(invoice => invoice.status === 'sent') ?? unpaidInvoices[0];
}

export function listUnsentInvoices(invoices: AccountData['invoices']): Invoice[] {
  return listUnpaidInvoices(invoices).filter(invoice => invoice.status === 'draft');
}

export function listOverdueInvoices(invoices: AccountData['invoices'], today: IsoDate): Invoice[] {
  return listUnpaidInvoices(invoices).filter(invoice => isInvoiceOverdue(invoice, today));
}

/** Returns the practice's current name, which may differ from the one printed on `invoice`. */
export function getInvoicePracticeName(practices: AccountData['practices'], invoice: Invoice): string {
  return practices.get(invoice.practiceId)?.name ?? invoice.snapshot.practice.name;
}

function matchesFilter(invoice: Invoice, filter: InvoiceFilter, today: IsoDate): boolean {
  if (filter === 'all') return true;
  return filter === 'overdue' ? isInvoiceOverdue(invoice, today) : invoice.status === filter;
}

/** Lists the matching invoices, newest first. `sent` includes overdue ones; `query` reads number, practice and total. */
export function searchInvoices(
  { invoices, practices }: Pick<AccountData, 'invoices' | 'practices'>,
  { filter, query, today }: { filter: InvoiceFilter; query: string; today: IsoDate },
): Invoice[] {
  const filteredInvoices = listInvoices(invoices).filter(invoice => matchesFilter(invoice, filter, today));
  if (query.trim() === '') return filteredInvoices;
  const matchesQuery = createSearchMatcher(query);
  return filteredInvoices.filter(invoice => {
    const amounts = `${formatPence(invoice.totalPence)} ${formatPenceAsDecimal(invoice.totalPence)}`;
    return matchesQuery(`${invoice.number} ${getInvoicePracticeName(practices, invoice)} ${amounts}`);
  });
}

/** Follows `replacedByInvoiceId` to the latest reissue of `invoice`. */
export function findLatestReissue(invoices: AccountData['invoices'], invoice: Invoice): Invoice {
  const replacement = invoice.replacedByInvoiceId === null ? undefined : invoices.get(invoice.replacedByInvoiceId);
  return replacement ? findLatestReissue(invoices, replacement) : invoice;
}

/** Returns the void invoice that `invoice` was reissued from, if any. */
export function findReplacedInvoice(invoices: AccountData['invoices'], invoice: Invoice): Invoice | undefined {
  return listInvoices(invoices).find(candidate => candidate.replacedByInvoiceId === invoice.id);
}
