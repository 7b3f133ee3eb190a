import { isDateInRange, type DateRange } from '../core/dates';
import { compareStrings } from '../core/text';
import { listRecordsInRange } from '../finance/recordsInRange';
import { compareInvoices } from '../invoices/invoiceLists';
import { listReceivedPayments, type ReceivedPayment } from '../invoices/receivedPayments';
import type { AccountData } from '../records/accountData';
import type { Expense } from '../records/expense';
import type { Invoice } from '../records/invoice';
import type { Shift } from '../records/shift';
import { compareShifts } from '../shifts/indexes';

// Each function lists the records that an export of `range` contains, oldest first.

export function listExportShifts(data: AccountData, range: DateRange): Shift[] {
  return listRecordsInRange(data.shifts, range).sort(compareShifts);
}

export function listExportExpenses(data: AccountData, range: DateRange): Expense[] {
  return listRecordsInRange(data.expenses, range).sort(
    (left, right) => compareStrings(left.date, right.date) || compareStrings(left.id, right.id),
  );
}

export function listExportPayments(data: AccountData, range: DateRange): ReceivedPayment[] {
  return listReceivedPayments(data.invoices).filter(({ payment }) => isDateInRange(payment.date, range));
}

/** Includes invoices issued earlier but paid in `range`, because on the cash basis they are its income. */
export function listExportInvoices(data: AccountData, range: DateRange): Invoice[] {
  const paidInvoiceIds = new Set(listExportPayments(data, range).map(({ invoice }) => invoice.id));
  return [...data.invoices.values()]
    .filter(invoice => isDateInRange(invoice.issueDate, range) || paidInvoiceIds.has(invoice.id))
    .sort(compareInvoices);
}
